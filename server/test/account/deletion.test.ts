import { expect, it } from 'vitest';
import { addDevice, connectSocket, createClient, createUser } from '../support/clients.js';
import { postRecord } from '../support/hr.js';
import { uploadPhoto } from '../support/media.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import { createConfirmedPayment, createTransfer, listBalances } from '../support/wallet.js';

const CODE = '123456';
const server = setUpTestServer({ generateSignInCode: () => CODE });

async function deleteAccount(user, code = CODE) {
  await user.post('/auth/code', { identifier: user.email }).expect(204);
  return user.delete('/me', { code });
}

function listRows(table, column, value) {
  return server.db.selectFrom(table).selectAll().where(column, '=', value).execute();
}

it('erases the identifiers and the profile', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  expect(await listRows('users', 'id', user.id)).toMatchObject([
    { displayName: 'Deleted user', email: null, phone: null, avatarUrl: null },
  ]);
});

it('erases the notes', async () => {
  const user = await createUser(server);
  await user.post('/notes', { title: 'Diary', body: 'Private' }).expect(201);

  await deleteAccount(user);

  expect(await listRows('notes', 'userId', user.id)).toEqual([]);
});

it('deletes the avatar at the next media clean-up', async () => {
  const user = await createUser(server);
  const { url } = await uploadPhoto(user);
  await user.patch('/me', { avatarUrl: url }).expect(200);
  await deleteAccount(user);

  await server.runScheduledJob('delete_unreferenced_media');

  expect(await listRows('media', 'uploaderId', user.id)).toEqual([]);
});

it('revokes the token of every device', async () => {
  const user = await createUser(server);
  const otherDevice = await addDevice(server, user);

  await deleteAccount(user);

  expect([(await user.get('/me')).status, (await otherDevice.get('/me')).status]).toEqual([
    401, 401,
  ]);
});

it('closes open sockets', async () => {
  const user = await createUser(server);
  const socket = await connectSocket(await addDevice(server, user));

  await deleteAccount(user);

  await expect.poll(socket.isConnected).toBe(false);
});

it('gives a later sign-in with the same email a new account', async () => {
  const user = await createUser(server);
  await deleteAccount(user);
  const client = createClient(server);
  await client.post('/auth/code', { identifier: user.email });

  const response = await client.post('/auth/verify', { identifier: user.email, code: CODE });

  expect(response.body.user.id).not.toBe(user.id);
});

it('keeps the account after a wrong code', async () => {
  const user = await createUser(server);

  const response = await deleteAccount(user, '000000');

  expect(response.body.code).toBe('code_invalid');
  await user.get('/me').expect(200);
});

it('returns 409 for the owner of an org with other members', async () => {
  const { admin } = await createOrgWithMembers(server);

  expect((await deleteAccount(admin)).body.code).toBe('ownership_transfer_required');
});

it('deletes an org that has no other member', async () => {
  const user = await createUser(server);
  const { body: org } = await user.post('/orgs', { name: 'Solo', type: 'company' });

  await deleteAccount(user);

  expect(await listRows('orgs', 'id', org.id)).toEqual([]);
});

it('lists the owned orgs by what must happen to them', async () => {
  const { admin } = await createOrgWithMembers(server);
  await admin.post('/orgs', { name: 'Solo', type: 'family' });

  expect((await admin.get('/me/deletion-plan')).body).toMatchObject({
    orgsToTransfer: [{ name: 'Acme' }],
    orgsToDelete: [{ name: 'Solo' }],
  });
});

it('shows a remaining record under "Deleted user"', async () => {
  const { org, admin, member } = await createOrgWithMembers(server);
  await member.post(`${org.path}/circle-posts`, { text: 'Goodbye' }).expect(201);

  await deleteAccount(member);

  expect((await admin.get(`${org.path}/circle-posts`)).body.items).toMatchObject([
    { text: 'Goodbye', author: { displayName: 'Deleted user' } },
  ]);
});

it("changes nobody else's balance", async () => {
  const { org, admin, member, otherMember } = await createOrgWithMembers(server);
  await createConfirmedPayment(org, member, admin, 500);
  await createTransfer(org, otherMember, member);

  await deleteAccount(member);

  expect(await listBalances(org, [admin, otherMember])).toEqual([500, 0]);
});

it("gives the user's holdings to the owner", async () => {
  const { org, admin, member } = await createOrgWithMembers(server);
  const item = await postRecord({ org, admin }, 'equipment', { name: 'Key', holderId: member.id });

  await deleteAccount(member);

  expect((await admin.get(item.path)).body.holderId).toBe(admin.id);
});

it('refuses to reinstate the membership of a deleted account', async () => {
  const { org, admin, member } = await createOrgWithMembers(server);
  await deleteAccount(member);

  const response = await admin.post(`${org.path}/members/${member.id}/reinstatement`);

  expect(response.body.code).toBe('account_deleted');
});
