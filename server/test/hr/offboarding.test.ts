import { describe, expect, it } from 'vitest';
import { createTask, listNotificationTitles } from '../support/affairs.js';
import { listFieldValues, postRecord } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createOffboardingFixture() {
  const { org, admin, member, otherMember: successor } = await createOrgWithMembers(server);
  const memberPath = `${org.path}/members/${member.id}`;
  return {
    org,
    admin,
    member,
    successor,
    removeMember: (successorId = successor.id) => admin.delete(memberPath).query({ successorId }),
    listHoldings: async () => (await admin.get(`${memberPath}/holdings`)).body.holdings,
    async createGroup(participants) {
      const memberIds = participants.map(({ id }) => id);
      const fields = { kind: 'group', title: 'Private', memberIds };
      return postRecord({ org, admin: member }, 'conversations', fields);
    },
  };
}

it('names shared records and only counts private ones', async () => {
  const fixture = await createOffboardingFixture();
  const { org, member, successor } = fixture;
  await createTask(org, successor, [member]);
  await fixture.createGroup([successor]);
  await postRecord(fixture, 'departments', { name: 'Design', headId: member.id });
  await postRecord(fixture, 'equipment', { name: 'Laptop', holderId: member.id });

  expect(await fixture.listHoldings()).toEqual([
    { kind: 'groups', count: 1, names: [] },
    { kind: 'departments', count: 1, names: ['Design'] },
    { kind: 'equipment', count: 1, names: ['Laptop'] },
    { kind: 'tasks', count: 1, names: [] },
  ]);
});

it.each([
  ['departments', 'headId'],
  ['equipment', 'holderId'],
])('gives %s to the successor', async (resource, fieldName) => {
  const fixture = await createOffboardingFixture();
  const { org, admin, member, successor } = fixture;
  await postRecord(fixture, resource, { name: 'Held', [fieldName]: member.id });

  await fixture.removeMember();

  expect(await listFieldValues(admin, `${org.path}/${resource}`, fieldName)).toEqual([
    successor.id,
  ]);
});

it('gives the holdings to the owner when the member leaves', async () => {
  const fixture = await createOffboardingFixture();
  const { org, admin, member } = fixture;
  const item = await postRecord(fixture, 'equipment', { name: 'Laptop', holderId: member.id });

  await member.delete(`${org.path}/membership`).expect(204);

  expect((await admin.get(item.path)).body.holderId).toBe(admin.id);
});

it('notifies the successor', async () => {
  const fixture = await createOffboardingFixture();
  await postRecord(fixture, 'equipment', { name: 'Laptop', holderId: fixture.member.id });

  await fixture.removeMember();

  expect(await listNotificationTitles(fixture.successor)).toEqual(['Ben Member has left']);
});

it('returns 400 when the successor is the removed member', async () => {
  const { member, removeMember } = await createOffboardingFixture();

  expect((await removeMember(member.id)).status).toBe(400);
});

it('keeps the membership when the successor is not a member', async () => {
  const { org, member, removeMember } = await createOffboardingFixture();
  const outsider = (await createOrgWithMembers(server)).member;

  await removeMember(outsider.id).expect(404);

  expect((await member.get(`${org.path}/members`)).status).toBe(200);
});

describe('tasks', () => {
  it("puts an assigned task on the successor's list", async () => {
    const { org, admin, member, successor, removeMember } = await createOffboardingFixture();
    await createTask(org, admin, [member]);

    await removeMember();

    expect(await listFieldValues(successor, `${org.path}/tasks`, 'assigneeIds')).toEqual([
      [successor.id],
    ]);
  });

  it('makes the successor the creator of an open task', async () => {
    const { org, admin, member, successor, removeMember } = await createOffboardingFixture();
    const task = await createTask(org, member, [admin]);

    await removeMember();

    expect((await successor.get(task.path)).body.canEdit).toBe(true);
  });

  it('reopens the part of a successor who had completed their own', async () => {
    const { org, admin, member, successor, removeMember } = await createOffboardingFixture();
    const task = await createTask(org, admin, [member, successor], { completionMode: 'all' });
    await successor.patch(task.path, { status: 'done' }).expect(200);

    await removeMember();

    expect((await admin.get(task.path)).body).toMatchObject({
      status: 'open',
      assignees: [{ user: { id: successor.id }, completedAt: null }],
    });
  });

  it('gives the successor no access to a finished task', async () => {
    const { org, admin, member, successor, removeMember } = await createOffboardingFixture();
    const task = await createTask(org, admin, [member]);
    await member.patch(task.path, { status: 'done' }).expect(200);

    await removeMember();

    expect((await successor.get(task.path)).status).toBe(404);
  });
});

describe('groups', () => {
  it('makes a successor who is in the group its manager', async () => {
    const { admin, successor, createGroup, removeMember } = await createOffboardingFixture();
    const group = await createGroup([admin, successor]);

    await removeMember();

    expect((await successor.get(group.path)).body.managerId).toBe(successor.id);
  });

  it('gives a successor who is not in the group no access', async () => {
    const { admin, successor, createGroup, removeMember } = await createOffboardingFixture();
    const group = await createGroup([admin]);

    await removeMember();

    expect((await successor.get(group.path)).status).toBe(404);
  });
});
