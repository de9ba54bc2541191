import { readFile, writeFile } from 'node:fs/promises';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import generateTypeNodes, { astToString, type OpenAPI3 } from 'openapi-typescript';

const SCHEMA_FILE = 'server/openapi.json';

await generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: 'src/services/api/generated.ts',
  exportName: 'api',
  hooks: true,
  tag: true,
  useUnknown: true,
});

// The endpoint generator omits components that no route uses, which the socket payloads are.
const { openapi, info, components } = JSON.parse(await readFile(SCHEMA_FILE, 'utf8')) as OpenAPI3;
const typeNodes = await generateTypeNodes(
  { openapi, info, components: { schemas: components?.schemas } },
  { defaultNonNullable: false },
);
await writeFile('src/services/realtime/generated.ts', astToString(typeNodes));
