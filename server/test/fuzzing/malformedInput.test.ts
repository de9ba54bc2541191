import { beforeAll, expect, it } from 'vitest';
import { getDemoId } from '../../dev/demo/demoContext.js';
import { addDevice, connectSocket } from '../support/clients.js';
import { updateMembership } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  DEMO_ORG_ID,
  fuzzRoute,
  fuzzSocketEvent,
  ROUTES,
  seedRecordIds,
  SOCKET_EVENT_NAMES,
} from './fuzzer.js';

const server = setUpTestServer();
let idsByTable;

beforeAll(async () => {
  idsByTable = await seedRecordIds(server);
});

/** An earlier route may have transferred the org or signed the owner out. */
async function restoreOwner() {
  const owner = { id: getDemoId('maya') };
  await updateMembership(server, { id: DEMO_ORG_ID }, owner, { role: 'admin', status: 'active' });
  await server.db
    .updateTable('orgs')
    .set({ ownerId: owner.id })
    .where('id', '=', DEMO_ORG_ID)
    .execute();
  return addDevice(server, owner);
}

it.each(SOCKET_EVENT_NAMES)('%s acknowledges no 5xx', async (name) => {
  const socket = await connectSocket(await restoreOwner());

  const exchanges = await fuzzSocketEvent(name, { server, socket, idsByTable });

  expect(exchanges.find(({ status }) => status >= 500)).toBeUndefined();
});

it.each(ROUTES)('$method $path returns no 5xx', async (route) => {
  const client = await restoreOwner();

  const exchanges = await fuzzRoute(route, { client, orgId: DEMO_ORG_ID, idsByTable });

  expect(exchanges.find(({ status }) => status >= 500)).toBeUndefined();
});
