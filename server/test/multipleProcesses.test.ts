import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createOrgWithGroup } from './support/chat.js';
import { connectSocket, createClient, generateEmail } from './support/clients.js';
import { setUpTestServer, startSecondServer } from './support/testServer.js';
import { createPacket, getBalance } from './support/wallet.js';

const server = setUpTestServer({ generateSignInCode: () => '123456' });

function terminateListenConnections() {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen%'
  `.execute(server.db);
}

it('delivers resource:changed to a socket on another process', async () => {
  const { org, admin, member } = await createOrgWithGroup(server);
  const socket = await connectSocket({ ...member, server: await startSecondServer(server) });

  await admin.post(`${org.path}/circle-posts`, { text: 'Hello' }).expect(201);

  await expect
    .poll(() => socket.listEvents('resource:changed'))
    .toContainEqual(expect.objectContaining({ resource: 'circle-posts' }));
});

it('counts wrong sign-in codes across processes', async () => {
  const [first, second] = [server, await startSecondServer(server)].map((each) =>
    createClient(each),
  );
  const identifier = generateEmail();
  await first.post('/auth/code', { identifier }).expect(204);
  for (const client of [first, second, first, second, first]) {
    await client.post('/auth/verify', { identifier, code: '000000' });
  }

  const response = await second.post('/auth/verify', { identifier, code: '123456' });

  expect(response.body.code).toBe('identifier_locked');
});

it('refunds once when both processes run the same job', async () => {
  const { org, admin, group } = await createOrgWithGroup(server);
  const servers = [server, await startSecondServer(server)];
  await createPacket(admin, group);
  server.clock.setTime('2027-01-06T00:00:00Z');

  await Promise.all(servers.map((each) => each.runScheduledJob('refund_expired_packets')));

  expect(await getBalance(org, admin)).toBe(0);
});

it('closes sockets when LISTEN returns, so that clients resynchronize', async () => {
  const socket = await connectSocket((await createOrgWithGroup(server)).member);

  await terminateListenConnections();

  await expect.poll(socket.isConnected).toBe(false);
});

it('delivers across processes again after LISTEN returns', async () => {
  const { admin, member, group } = await createOrgWithGroup(server);
  const remoteMember = { ...member, server: await startSecondServer(server) };
  const previousSocket = await connectSocket(remoteMember);
  await terminateListenConnections();
  await expect.poll(previousSocket.isConnected).toBe(false);
  const socket = await connectSocket(remoteMember);

  await admin.patch(group.path, { title: 'Renamed' }).expect(200);

  await expect.poll(() => socket.listEvents('message:new')).toHaveLength(1);
});
