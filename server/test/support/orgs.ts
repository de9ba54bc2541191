import { createUser } from './clients.js';

export async function addMember(server, org, displayName, role = 'member') {
  const user = await createUser(server, displayName);
  await user.post('/orgs/join', { inviteCode: org.inviteCode }).expect(200);
  await updateMembership(server, org, user, { role });
  return user;
}

export async function updateMembership(server, org, user, changes) {
  await server.db
    .updateTable('memberships')
    .set(changes)
    .where('orgId', '=', org.id)
    .where('userId', '=', user.id)
    .execute();
}

/** An org with its owner (`admin`) and two members. `org.path` is its URL prefix. */
export async function createOrgWithMembers(server, orgFields = {}) {
  const admin = await createUser(server, 'Ada Admin');
  const { body } = await admin
    .post('/orgs', { name: 'Acme', type: 'company', ...orgFields })
    .expect(201);
  const org = { ...body, path: `/orgs/${body.id}` };

  const member = await addMember(server, org, 'Ben Member');
  const otherMember = await addMember(server, org, 'Cleo Member');
  return { org, admin, member, otherMember };
}
