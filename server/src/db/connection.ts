import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config.js';
import type { DB } from './generated.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

function createTypeParsers(): pg.TypeOverrides {
  const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(INT8, 'text', Number);
  typeParsers.setTypeParser(NUMERIC, 'text', Number);
  typeParsers.setTypeParser(DATE, 'text', String);
  typeParsers.setTypeParser(TIMESTAMPTZ, 'text', (value) => new Date(value).toISOString());
  return typeParsers;
}

export function createPool(databaseUrl: string, logger: Logger, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation costs more than it saves on short queries with many subqueries.
    // The default random_page_cost, meant for spinning disks, makes small joins scan whole tables.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
    types: createTypeParsers(),
  });

  function logConnectionError(error: Error): void {
    logger.warn({ error }, 'PostgreSQL connection failed');
  }
  // The pool reports errors of idle clients only. An unhandled one would end the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Kysely<DB>> {
  const pool = createPool(databaseUrl, logger, POOL_SIZE);
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
    );
  });

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    // Keys inside JSON values may be user data, so they are not converted.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
