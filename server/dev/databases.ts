import { randomBytes } from 'node:crypto';
import { sql, type QueryResult, type RawBuilder } from 'kysely';
import { connectDatabase } from '../src/db/connection.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { createLogger } from '../src/logger.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/teamhall_dev';

const logger = createLogger('silent');

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(query: RawBuilder<unknown>): Promise<QueryResult<unknown>> {
  const db = await connectDatabase(buildDatabaseUrl('postgres'), logger);
  try {
    return await query.execute(db.withoutPlugins());
  } finally {
    await db.destroy();
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(sql`drop database if exists ${sql.id(name)} with (force)`);
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runMaintenanceQuery(
    sql`create database ${sql.id(name)} template ${sql.id(templateName)} encoding 'UTF8'`,
  );
}

export async function prepareDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const { rows } = await runMaintenanceQuery(
    sql`select 1 from pg_database where datname = ${name}`,
  );
  if (rows.length === 0) await createDatabase(name);
  await migrateDatabase(DEV_DATABASE_URL, logger);
}

/** Creates a migrated database, or a copy of `templateName`, on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `teamhall_temporary_${randomBytes(6).toString('hex')}`;
  const url = buildDatabaseUrl(name);

  await createDatabase(name, templateName);
  if (!templateName) {
    await migrateDatabase(url, logger).catch(async (error: unknown) => {
      await dropDatabase(name);
      throw error;
    });
  }
  return { name, url, drop: () => dropDatabase(name) };
}
