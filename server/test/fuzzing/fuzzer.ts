import fc from 'fast-check';
import { sql } from 'kysely';
import { getDemoId } from '../../dev/demo/demoContext.js';
import { seedDemoData } from '../../dev/demo/index.js';
import { serverModules } from '../../src/modules/index.js';
import { createInputArbitrary } from './arbitraries.js';

const METHOD_ORDER = ['get', 'patch', 'put', 'post', 'delete'];
const SAMPLE_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 10),
  unbiased: true,
};

export const DEMO_ORG_ID = getDemoId('company');
export const SOCKET_EVENT_NAMES = ['message:send', 'read:mark', 'typing:start'];

/** Deletions come last, so that the other routes still find records. */
export const ROUTES = serverModules
  .flatMap((module) => module.routes)
  .toSorted(
    (first, second) => METHOD_ORDER.indexOf(first.method) - METHOD_ORDER.indexOf(second.method),
  );

/** Maps each table that has an `org_id` column to the demo company's rows. */
export async function readDemoRows({ db }) {
  const { rows: tables } = await sql`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'org_id' order by 1
  `.execute(db);

  const rowsByTable = {};
  for (const { name } of tables) {
    const query = sql`select * from ${sql.table(name)} as record where org_id = ${DEMO_ORG_ID} order by record::text`;
    rowsByTable[name] = (await query.execute(db)).rows;
  }
  return rowsByTable;
}

/** Seeds the demo data and returns the ids of the company's records by table. */
export async function seedRecordIds(server) {
  await seedDemoData(server.context);
  const rowsByTable = await readDemoRows(server);
  const entries = Object.entries(rowsByTable).map(([table, rows]) => [
    table,
    rows
      .map(({ id }) => id)
      .filter((id) => typeof id === 'string')
      .slice(0, 20),
  ]);
  return {
    ...Object.fromEntries(entries),
    users: rowsByTable.memberships.map(({ userId }) => userId),
  };
}

function encodeValue(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

/** Sends generated requests to `route` in the org `orgId`. Returns each with its response. */
export async function fuzzRoute(route, { client, orgId, idsByTable }) {
  const inputs = fc.record({
    params: createInputArbitrary(route.params, idsByTable),
    query: createInputArbitrary(route.query, idsByTable),
    body: createInputArbitrary(route.body, idsByTable),
  });

  const exchanges = [];
  for (const { params, query = {}, body } of fc.sample(inputs, SAMPLE_OPTIONS)) {
    const path = route.path.replace(/\{(\w+)\}/g, (_, name) =>
      encodeValue({ ...params, orgId }[name]),
    );
    const queryString = Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${encodeValue(value)}`)
      .join('&');
    const url = `${path}?${queryString}`;
    const { status, text = '' } = await client[route.method](url, body);
    exchanges.push({ request: JSON.stringify({ url, body }), status, response: text });
  }
  return exchanges;
}

export async function fuzzSocketEvent(name, { server, socket, idsByTable }) {
  const { payloadSchema } = serverModules
    .flatMap((module) => module.createSocketEvents?.(server.context) ?? [])
    .find((event) => event.name === name);
  const payloads = fc.oneof(
    { weight: 5, arbitrary: createInputArbitrary(payloadSchema, idsByTable) },
    { weight: 1, arbitrary: fc.jsonValue() },
  );

  const exchanges = [];
  for (const payload of fc.sample(payloads, {
    ...SAMPLE_OPTIONS,
    numRuns: SAMPLE_OPTIONS.numRuns * 4,
  })) {
    const acknowledgement = await socket.emitEvent(name, payload);
    exchanges.push({
      request: JSON.stringify(payload),
      status: acknowledgement.error?.status ?? 200,
      response: JSON.stringify(acknowledgement),
    });
  }
  return exchanges;
}
