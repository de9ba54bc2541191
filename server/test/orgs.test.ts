import { describe, expect, it } from 'vitest';
import { connectSocket, createUser } from './support/clients.js';
import { addMember, createOrgWithMembers, updateMembership } from './support/orgs.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function listMemberNames(user, org, query = {}) {
  const { body } = await user.get(`${org.path}/members`).query(query).expect(200);
  return body.items.map((member) => member.displayName);
}

describe('orgs', () => {
  it('makes the creator the owner and an admin', async () => {
    const user = await createUser(server);

    const { body } = await user.post('/orgs', { name: 'Acme', type: 'company' });

    expect(body).toMatchObject({ ownerId: user.id, role: 'admin' });
  });

  it('issues an 8-character invite code without look-alike characters', async () => {
    const { org } = await createOrgWithMembers(server);

    expect(org.inviteCode).toMatch(/^[^01OIL]{8}$/);
  });

  it.each([{ timeZone: 'Mars/Olympus' }, { currencyCode: 'ABC' }, { regionCode: 'ZZ' }])(
    'returns 400 for %o',
    async (fields) => {
      const user = await createUser(server);

      const response = await user.post('/orgs', { name: 'Acme', type: 'company', ...fields });

      expect(response.body.errors.map((error) => error.field)).toEqual(Object.keys(fields));
    },
  );

  it('hides the invite code from a member', async () => {
    const { org, member } = await createOrgWithMembers(server);

    expect((await member.get(org.path)).body.inviteCode).toBeNull();
  });
});

describe('POST /orgs/join', () => {
  it('accepts a lower-case code with spaces and a dash', async () => {
    const { org } = await createOrgWithMembers(server);
    const user = await createUser(server);
    const inviteCode = ` ${org.inviteCode.slice(0, 4)}-${org.inviteCode.slice(4)} `.toLowerCase();

    const { body } = await user.post('/orgs/join', { inviteCode });

    expect(body).toMatchObject({ id: org.id, role: 'member' });
  });

  it('keeps the role of someone who joins again', async () => {
    const { org, admin } = await createOrgWithMembers(server);

    const { body } = await admin.post('/orgs/join', { inviteCode: org.inviteCode });

    expect(body.role).toBe('admin');
  });

  it('checks at most 10 wrong codes of one user', async () => {
    const user = await createUser(server);

    const responses = await Promise.all(
      Array.from({ length: 30 }, () => user.post('/orgs/join', { inviteCode: '00000000' })),
    );

    expect(responses.filter((response) => response.status === 404)).toHaveLength(10);
    expect(responses.filter((response) => response.status === 429)).toHaveLength(20);
  });

  it('tells connected members about the new member', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const socket = await connectSocket(admin);

    const newMember = await addMember(server, org, 'Dora');

    await expect
      .poll(() => socket.listEvents('resource:changed'))
      .toContainEqual({
        orgId: org.id,
        resource: 'members',
        id: newMember.id,
      });
  });
});

describe('GET /orgs/{orgId}/members', () => {
  it('pages by name', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const { body: firstPage } = await admin.get(`${org.path}/members?limit=2`);

    const names = await listMemberNames(admin, org, { cursor: firstPage.nextCursor });

    expect(names).toEqual(['Cleo Member']);
  });

  it.each([
    ['ZOE', 'Zoë Müller'],
    ['mül', 'Zoe Muller'],
    ['美华', '陈美华'],
    ['%', '100% Dora'],
    ['＿', 'dora_d'],
  ])('matches the search text %s to %s only', async (searchText, displayName) => {
    const { org, admin } = await createOrgWithMembers(server);
    await addMember(server, org, displayName);

    expect(await listMemberNames(admin, org, { searchText })).toEqual([displayName]);
  });

  it('finds a member under a changed name', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);

    await member.patch('/me', { displayName: 'Zed' }).expect(200);

    expect(await listMemberNames(admin, org, { searchText: 'zed' })).toEqual(['Zed']);
  });

  it('omits a former member', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    await updateMembership(server, org, member, { status: 'left' });

    expect(await listMemberNames(admin, org)).toEqual(['Ada Admin', 'Cleo Member']);
  });
});
