import { expect, it } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { createOrgWithGroup, sendMessage } from './support/chat.js';
import { addDevice, connectSocket, createUser } from './support/clients.js';
import { listPushes, registerPushToken } from './support/push.js';
import { setUpTestServer, startSecondServer } from './support/testServer.js';

const server = setUpTestServer();

async function listDevices(user) {
  return (await user.get('/me/devices').expect(200)).body.items;
}

it("lists the caller's device first", async () => {
  const user = await createUser(server);
  server.clock.advanceTime(1000);
  await addDevice(server, user);

  expect(await listDevices(user)).toMatchObject([
    { isCurrent: true, name: 'Test phone', platform: 'ios' },
    { isCurrent: false },
  ]);
});

it('omits a device whose token has expired', async () => {
  const expiredDevice = await createUser(server);
  server.clock.advanceTime(90 * DAY_MS);

  expect(await listDevices(await addDevice(server, expiredDevice))).toHaveLength(1);
  expect((await expiredDevice.get('/me')).body.code).toBe('token_expired');
});

it('revokes the token and closes the socket of a device on another server process', async () => {
  const user = await createUser(server);
  const otherDevice = await addDevice(await startSecondServer(server), user);
  const socket = await connectSocket(otherDevice);
  const [, { id }] = await listDevices(user);

  await user.delete(`/me/devices/${id}`).expect(204);

  await expect.poll(socket.isConnected).toBe(false);
  expect((await otherDevice.get('/me')).body.code).toBe('unauthorized');
});

it("signs out all other devices and keeps the caller's", async () => {
  const user = await createUser(server);
  await addDevice(server, user);
  await addDevice(server, user);

  await user.delete('/me/devices').expect(204);

  expect(await listDevices(user)).toMatchObject([{ isCurrent: true }]);
});

it('stops pushes to a device that was signed out', async () => {
  const { group, admin, member } = await createOrgWithGroup(server);
  await registerPushToken(await addDevice(server, member));
  await member.delete('/me/devices').expect(204);

  await sendMessage(admin, group);

  expect(await listPushes(server, member)).toEqual([]);
});

it("returns 404 for another user's device", async () => {
  const [{ id }] = await listDevices(await createUser(server));
  const user = await createUser(server);

  expect((await user.delete(`/me/devices/${id}`)).status).toBe(404);
});
