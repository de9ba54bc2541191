import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createOrgWithGroup } from '../support/chat.js';
import { connectSocket, createUser } from '../support/clients.js';
import { listFieldValues, postRecord } from '../support/hr.js';
import { uploadFile, uploadPhoto } from '../support/media.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let org, admin, member;

beforeEach(async () => {
  ({ org, admin, member } = await createOrgWithGroup(server));
});

it('changes only the given settings', async () => {
  const { body } = await admin.patch(org.path, { name: 'Apex', currencyCode: 'EUR' });

  expect(body).toMatchObject({ name: 'Apex', currencyCode: 'EUR', timeZone: 'UTC' });
});

it.each([
  ['EUR', 409],
  ['USD', 200],
])(
  'answers currencyCode %s with %i once an amount is recorded',
  async (currencyCode, expectedStatus) => {
    server.context.modules.push({ routes: [], hasRecordedAmounts: () => Promise.resolve(true) });
    onTestFinished(() => void server.context.modules.pop());

    expect((await admin.patch(org.path, { currencyCode })).status).toBe(expectedStatus);
  },
);

it('lets a member download the logo', async () => {
  const { url } = await uploadPhoto(admin, org);

  await admin.patch(org.path, { logoUrl: url }).expect(200);

  expect((await member.get(url)).status).toBe(200);
});

it('refuses a logo that is not a photo', async () => {
  const { url } = await uploadFile(admin, org);

  expect((await admin.patch(org.path, { logoUrl: url })).body.code).toBe('image_required');
});

it('invalidates a replaced invite code', async () => {
  const user = await createUser(server);

  await admin.post(`${org.path}/invite-code`).expect(200);

  expect((await user.post('/orgs/join', { inviteCode: org.inviteCode })).status).toBe(404);
});

it('refuses deletion with a wrong name', async () => {
  expect((await admin.delete(`${org.path}?name=Other`)).body.code).toBe('org_name_mismatch');
});

it('deletes an org whose departments and memberships reference each other', async () => {
  const parent = await postRecord({ admin, org }, 'departments', {
    name: 'Design',
    headId: member.id,
  });
  const child = await postRecord({ admin, org }, 'departments', {
    name: 'Brand',
    parentId: parent.id,
  });
  await admin.patch(`${org.path}/members/${member.id}`, { departmentId: child.id }).expect(200);

  await admin.delete(`${org.path}?name=Acme`).expect(204);

  expect(await listFieldValues(member, '/orgs', 'id')).toEqual([]);
});

it('publishes the deletion to connected members', async () => {
  const socket = await connectSocket(member);

  await admin.delete(`${org.path}?name=Acme`).expect(204);

  await expect
    .poll(() => socket.listEvents('resource:changed'))
    .toContainEqual({
      orgId: org.id,
      resource: 'orgs',
      id: org.id,
    });
});
