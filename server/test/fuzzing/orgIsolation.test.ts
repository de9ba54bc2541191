import { beforeAll, expect, it } from 'vitest';
import { DEMO_NAMES } from '../../dev/demo/people.js';
import { connectSocket, createUser } from '../support/clients.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  DEMO_ORG_ID,
  fuzzRoute,
  fuzzSocketEvent,
  readDemoRows,
  ROUTES,
  seedRecordIds,
  SOCKET_EVENT_NAMES,
} from './fuzzer.js';

const server = setUpTestServer();
let idsByTable;
let initialRows;

beforeAll(async () => {
  idsByTable = await seedRecordIds(server);
  initialRows = await readDemoRows(server);
});

/** The owner of another org, who sends the demo company's ids. */
async function createOutsider() {
  const client = await createUser(server);
  const { body: org } = await client.post('/orgs', { name: 'Other', type: 'company' }).expect(201);
  return { client, orgId: org.id };
}

function isEchoed(text, { request, status, response }) {
  return status < 300 && request.includes(text) && response.includes(text);
}

/**
 * True for a 5xx, and for a response with an id or name of the company that the caller did not
 * supply. A record may hold an id that the caller stored in it with an earlier request.
 */
function isFailureOrLeak({ request, status, response }, index, exchanges) {
  const secrets = [DEMO_ORG_ID, ...Object.values(DEMO_NAMES), ...Object.values(idsByTable).flat()];
  const leakedSecrets = secrets
    .filter((text) => response.includes(text) && !request.includes(text))
    .filter((text) => !exchanges.slice(0, index).some((exchange) => isEchoed(text, exchange)));
  return status >= 500 || leakedSecrets.length > 0;
}

it.each(ROUTES)('$method $path discloses nothing of another org', async (route) => {
  const exchanges = await fuzzRoute(route, { ...(await createOutsider()), idsByTable });

  expect(exchanges.find(isFailureOrLeak)).toBeUndefined();
});

it.each(SOCKET_EVENT_NAMES)('%s discloses nothing of another org', async (name) => {
  const socket = await connectSocket((await createOutsider()).client);

  const exchanges = await fuzzSocketEvent(name, { server, socket, idsByTable });

  expect(exchanges.find(isFailureOrLeak)).toBeUndefined();
});

it('leaves every row of the other org unchanged after the requests above', async () => {
  expect(await readDemoRows(server)).toEqual(initialRows);
});
