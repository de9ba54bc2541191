import { beforeEach, describe, expect, it } from 'vitest';
import { createOrgWithGroup, listMessages, sendMessage } from '../support/chat.js';
import { connectSocket } from '../support/clients.js';
import { listFieldValues } from '../support/hr.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let org, admin, member, otherMember, group;

beforeEach(async () => {
  ({ org, admin, member, otherMember, group } = await createOrgWithGroup(server));
});

function getMemberPath(user) {
  return `${org.path}/members/${user.id}`;
}

function setRole(caller, user, role) {
  return caller.patch(getMemberPath(user), { role });
}

function removeMember(user) {
  return admin.delete(getMemberPath(user)).expect(204);
}

function transferOwnership(user) {
  return admin.put(`${org.path}/owner`, { userId: user.id });
}

describe('roles', () => {
  it('publishes a role change to the member', async () => {
    const socket = await connectSocket(member);

    await setRole(admin, member, 'editor').expect(200);

    await expect
      .poll(() => socket.listEvents('resource:changed'))
      .toContainEqual({
        orgId: org.id,
        resource: 'orgs',
        id: org.id,
      });
  });

  it('audits a role change', async () => {
    await setRole(admin, member, 'editor').expect(200);

    const entries = await server.db
      .selectFrom('auditEntries')
      .select(['action', 'actorId'])
      .where('recordId', '=', member.id)
      .execute();
    expect(entries).toEqual([{ action: 'role_changed', actorId: admin.id }]);
  });

  it('applies one of two concurrent demotions of each other', async () => {
    await setRole(admin, member, 'admin');
    await setRole(admin, otherMember, 'admin');

    const responses = await Promise.all([
      setRole(member, otherMember, 'member'),
      setRole(otherMember, member, 'member'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
  });
});

describe('ownership', () => {
  it.each([
    ['demotion', () => setRole(admin, admin, 'member')],
    ['removal', () => admin.delete(getMemberPath(admin))],
    ['leaving', () => admin.delete(`${org.path}/membership`)],
    [
      'roster status "left"',
      () => admin.patch(`${org.path}/employees/${admin.id}`, { status: 'left' }),
    ],
  ])('refuses %s for the owner', async (_name, sendRequest) => {
    expect((await sendRequest()).body.code).toBe('owner_required');
  });

  it('makes the new owner an admin', async () => {
    await transferOwnership(member).expect(204);

    expect((await member.get(org.path)).body).toMatchObject({ ownerId: member.id, role: 'admin' });
  });

  it('refuses a transfer to a former member', async () => {
    await removeMember(member);

    expect((await transferOwnership(member)).status).toBe(404);
  });

  it.each([
    ['is removed', () => otherMember.delete(getMemberPath(member))],
    ['is demoted', () => setRole(otherMember, member, 'editor')],
    ['leaves', () => member.delete(`${org.path}/membership`)],
  ])(
    'keeps an active admin as owner when the transferee %s concurrently',
    async (_name, sendRequest) => {
      await setRole(admin, otherMember, 'admin');

      await Promise.all([transferOwnership(member), sendRequest()]);

      const { ownerId } = (await admin.get(org.path)).body;
      expect((await admin.get(getMemberPath({ id: ownerId }))).body).toMatchObject({
        role: 'admin',
        status: 'active',
      });
    },
  );
});

describe.each([
  ['removal', () => removeMember(member)],
  ['leaving', () => member.delete(`${org.path}/membership`).expect(204)],
  [
    'roster status "left"',
    () => admin.patch(`${org.path}/employees/${member.id}`, { status: 'left' }).expect(200),
  ],
])('%s', (_name, endMembership) => {
  it('revokes access', async () => {
    await endMembership();

    expect((await member.get(org.path)).body.code).toBe('not_a_member');
  });

  it('records leftAt', async () => {
    await endMembership();

    expect((await admin.get(getMemberPath(member))).body.leftAt).toBe('2027-01-04T08:00:00.000Z');
  });

  it('passes on the manager role of a group that the admin is not in', async () => {
    const { body } = await member.post(`${org.path}/conversations`, {
      kind: 'group',
      title: 'Private',
      memberIds: [otherMember.id],
    });

    await endMembership();

    expect((await otherMember.get(`${org.path}/conversations/${body.id}`)).body).toMatchObject({
      managerId: otherMember.id,
      memberIds: [otherMember.id],
    });
  });
});

describe('a removed member', () => {
  it('causes a new invite code', async () => {
    await removeMember(member);

    expect((await admin.get(org.path)).body.inviteCode).not.toBe(org.inviteCode);
  });

  it('keeps their name on past messages', async () => {
    await sendMessage(member, group);

    await removeMember(member);

    expect(await listMessages(admin, group)).toMatchObject([
      { sender: { displayName: 'Ben Member' } },
    ]);
  });

  it('is listed for admins', async () => {
    await removeMember(member);

    expect(await listFieldValues(admin, `${org.path}/members`, 'id', { status: 'left' })).toEqual([
      member.id,
    ]);
  });

  it('is not listed for members', async () => {
    expect((await otherMember.get(`${org.path}/members?status=left`)).status).toBe(403);
  });

  it('is reinstated without their previous role', async () => {
    await setRole(admin, member, 'admin');
    await removeMember(member);

    await admin.post(`${getMemberPath(member)}/reinstatement`).expect(204);

    expect((await member.get(getMemberPath(member))).body).toMatchObject({
      role: 'member',
      status: 'active',
      leftAt: null,
    });
  });

  it('is reinstated without their groups', async () => {
    await removeMember(member);

    await admin.post(`${getMemberPath(member)}/reinstatement`).expect(204);

    expect((await member.get(group.path)).status).toBe(404);
  });
});
