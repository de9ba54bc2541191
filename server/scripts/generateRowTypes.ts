import { Cli } from 'kysely-codegen';
import { createTemporaryDatabase } from '../dev/databases.js';
import { runEntryPoint } from '../src/process.js';

await runEntryPoint(async () => {
  const database = await createTemporaryDatabase();
  try {
    await new Cli().generate({
      url: database.url,
      dialect: 'postgres',
      outFile: 'src/db/generated.ts',
      includePattern: 'public.*',
      camelCase: true,
      dateParser: 'string',
      numericParser: 'number',
      // Mirrors the type parsers in src/db/connection.ts.
      typeMapping: { int8: 'number', timestamptz: 'IsoTimestamp' },
      customImports: { IsoTimestamp: './columnTypes.js' },
    });
  } finally {
    await database.drop();
  }
});
