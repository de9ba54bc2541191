import { expect, it } from 'vitest';
import { createOrgWithMembers, updateMembership } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function downloadExport(user) {
  return (await user.get('/me/export').expect(200)).body;
}

it('holds the profile, the notes and the memberships', async () => {
  const { member } = await createOrgWithMembers(server);
  await member.post('/notes', { title: 'Ideas', body: '想法' });

  expect(await downloadExport(member)).toMatchObject({
    profile: { displayName: 'Ben Member', email: member.email },
    notes: [{ title: 'Ideas', body: '想法' }],
    organizations: [{ name: 'Acme', role: 'member' }],
  });
});

it("omits another member's records", async () => {
  const { org, admin, member } = await createOrgWithMembers(server);
  await member.post(`${org.path}/circle-posts`, { text: 'By Ben' });
  await admin.post(`${org.path}/circle-posts`, { text: 'By Ada' });

  const { organizations } = await downloadExport(admin);

  expect(organizations[0].circlePosts).toMatchObject([{ text: 'By Ada' }]);
});

it('omits an org that the user has left', async () => {
  const { org, member } = await createOrgWithMembers(server);
  await updateMembership(server, org, member, { status: 'left' });

  expect((await downloadExport(member)).organizations).toEqual([]);
});

it('omits the token hash of a device', async () => {
  const { member } = await createOrgWithMembers(server);

  const { devices } = await downloadExport(member);

  expect(Object.keys(devices[0])).toEqual(['name', 'platform', 'createdAt', 'lastSeenAt']);
});

it('holds every row of a section that spans several pages', async () => {
  const { member } = await createOrgWithMembers(server);
  const note = { userId: member.id, title: '', body: '', tags: [], updatedAt: new Date() };
  await server.db.insertInto('notes').values(Array(2100).fill(note)).execute();

  expect((await downloadExport(member)).notes).toHaveLength(2100);
});
