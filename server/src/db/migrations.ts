import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import type { Kysely } from 'kysely';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { StartupError } from '../config.js';
import { createJobLogger } from '../jobs/jobLogger.js';
import type { DB } from './generated.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
const MIGRATIONS_TABLE = 'pgmigrations';

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    singleTransaction: true,
    logger,
  });
  await migrateJobQueue({ connectionString: databaseUrl, logger: createJobLogger(logger) });
}

async function listAppliedMigrations(db: Kysely<DB>): Promise<string[]> {
  const tables = await db.introspection.getTables();
  if (!tables.some((table) => table.name === MIGRATIONS_TABLE)) return [];

  const rows = await db.selectFrom(MIGRATIONS_TABLE).select('name').execute();
  return rows.map((row) => `${row.name}.sql`);
}

export async function requireCurrentSchema(db: Kysely<DB>): Promise<void> {
  const appliedNames = await listAppliedMigrations(db);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingName = fileNames.find((fileName) => !appliedNames.includes(fileName));

  if (pendingName) {
    throw new StartupError(`Migration ${pendingName} is not applied. Run "npm run migrate".`);
  }
}
