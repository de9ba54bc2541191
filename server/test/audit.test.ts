import { expect, it } from 'vitest';
import { createOrgWithMembers } from './support/orgs.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

/** The owner makes `member` an admin, who then renames the org. */
async function createOrgWithEntries() {
  const { org, admin, member } = await createOrgWithMembers(server);
  await admin.patch(`${org.path}/members/${member.id}`, { role: 'admin' }).expect(200);
  server.clock.advanceTime(1000);
  await member.patch(org.path, { name: 'Acme 2' }).expect(200);

  async function listEntries(query = {}) {
    return (await admin.get(`${org.path}/audit-entries`).query(query)).body.items;
  }
  return { admin, member, listEntries };
}

it('lists who changed what, newest first', async () => {
  const { listEntries } = await createOrgWithEntries();

  expect(await listEntries()).toMatchObject([
    { actor: { displayName: 'Ben Member' }, action: 'settings_changed' },
    { actor: { displayName: 'Ada Admin' }, summary: { en: 'Made Ben Member an admin' } },
  ]);
});

it('filters by category', async () => {
  const { listEntries } = await createOrgWithEntries();

  expect(await listEntries({ category: 'membership' })).toMatchObject([{ action: 'role_changed' }]);
});

it('filters by actor', async () => {
  const { member, listEntries } = await createOrgWithEntries();

  expect(await listEntries({ actorId: member.id })).toMatchObject([{ action: 'settings_changed' }]);
});

it('rejects an update of an entry in the database', async () => {
  await createOrgWithEntries();

  const update = server.db.updateTable('auditEntries').set({ action: 'edited' }).execute();

  await expect(update).rejects.toThrow(/is immutable/);
});

it.each([
  ['company', 'Added the department North'],
  ['family', 'Added the household North'],
])('words an entry for an org of type %s', async (type, expectedSummary) => {
  const { org, admin } = await createOrgWithMembers(server, { type });
  await admin.post(`${org.path}/departments`, { name: 'North' }).expect(201);

  const { body } = await admin.get(`${org.path}/audit-entries`).query({ category: 'organization' });

  expect(body.items).toMatchObject([{ summary: { en: expectedSummary } }]);
});
