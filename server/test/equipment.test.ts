import { expect, it } from 'vitest';
import { connectSocket } from './support/clients.js';
import { uploadPhoto } from './support/media.js';
import { createOrgWithMembers } from './support/orgs.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createOrgWithItem() {
  const fixture = await createOrgWithMembers(server);
  const listPath = `${fixture.org.path}/equipment`;
  const { body } = await fixture.admin
    .post(listPath, { name: 'Laptop', tagNumber: 'EQ-1', category: '电脑' })
    .expect(201);
  return { ...fixture, listPath, itemPath: `${listPath}/${body.id}` };
}

it('marks an item as issued when it gets a holder', async () => {
  const { admin, member, itemPath } = await createOrgWithItem();

  const { body } = await admin.patch(itemPath, { holderId: member.id });

  expect(body).toMatchObject({ status: 'issued', holder: { displayName: 'Ben Member' } });
});

it.each([
  [{ holderId: null }, 'available'],
  [{ status: 'repair' }, 'repair'],
])('takes an item back with %j', async (changes, status) => {
  const { admin, member, itemPath } = await createOrgWithItem();
  await admin.patch(itemPath, { holderId: member.id });

  expect((await admin.patch(itemPath, changes)).body).toMatchObject({ status, holder: null });
});

it('lists the history, newest first, without repeated states', async () => {
  const { admin, member, itemPath } = await createOrgWithItem();
  for (const holderId of [member.id, member.id, null]) await admin.patch(itemPath, { holderId });

  expect((await member.get(`${itemPath}/events`)).body.items).toMatchObject([
    { status: 'available', holder: null, actor: { id: admin.id } },
    { status: 'issued', holder: { id: member.id } },
  ]);
});

it('notifies the new holder', async () => {
  const { admin, member, itemPath } = await createOrgWithItem();

  await admin.patch(itemPath, { holderId: member.id });

  expect((await member.get('/me/notifications')).body.items).toMatchObject([{ link: itemPath }]);
});

it('publishes a change to members', async () => {
  const { admin, member, itemPath } = await createOrgWithItem();
  const socket = await connectSocket(member);

  await admin.delete(itemPath);

  expect(await socket.listEvents('resource:changed')).toMatchObject([{ resource: 'equipment' }]);
});

it('lists what one member holds', async () => {
  const { admin, member, listPath } = await createOrgWithItem();
  await admin.post(listPath, { name: 'Camera', holderId: member.id });

  const { body } = await member.get(listPath).query({ holderId: member.id });

  expect(body).toMatchObject({ totalCount: 1, items: [{ name: 'Camera' }] });
});

it.each(['LAP', 'eq-1', '电脑'])('finds an item by "%s"', async (searchText) => {
  const { admin, listPath } = await createOrgWithItem();
  await admin.post(listPath, { name: 'Camera' });

  const { body } = await admin.get(listPath).query({ searchText });

  expect(body.items).toMatchObject([{ name: 'Laptop' }]);
});

it('refuses a tag number that another item has', async () => {
  const { admin, listPath } = await createOrgWithItem();

  const { body } = await admin.post(listPath, { name: 'Camera', tagNumber: 'EQ-1' });

  expect(body.errors).toMatchObject([{ field: 'tagNumber', code: 'tag_number_taken' }]);
});

it('returns 400 for status "issued" without a holder', async () => {
  const { admin, itemPath } = await createOrgWithItem();

  expect((await admin.patch(itemPath, { status: 'issued' })).status).toBe(400);
});

it('returns 404 for a holder from another org', async () => {
  const { admin, itemPath } = await createOrgWithItem();
  const { member } = await createOrgWithMembers(server);

  expect((await admin.patch(itemPath, { holderId: member.id })).status).toBe(404);
});

it("lets a member download an item's photo", async () => {
  const { org, admin, member, itemPath } = await createOrgWithItem();
  const { url } = await uploadPhoto(admin, org);

  await admin.patch(itemPath, { photoUrl: url });

  expect((await member.get(url)).status).toBe(200);
});
