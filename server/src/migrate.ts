import { parseDatabaseUrl } from './config.js';
import { connectDatabase } from './db/connection.js';
import { migrateDatabase } from './db/migrations.js';
import { createLogger } from './logger.js';
import { runEntryPoint } from './process.js';

await runEntryPoint(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const logger = createLogger('info');
  const db = await connectDatabase(databaseUrl, logger);
  await db.destroy();
  await migrateDatabase(databaseUrl, logger);
});
