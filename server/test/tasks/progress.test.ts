import { describe, expect, it } from 'vitest';
import { createTask } from '../support/affairs.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const CURRENT_TIME = '2027-01-04T08:00:00.000Z';

async function createSharedTask(completionMode) {
  const { org, admin: creator, member, otherMember } = await createOrgWithMembers(server);
  const task = await createTask(org, creator, [member, otherMember], { completionMode });
  return { org, creator, member, otherMember, task };
}

function setStatus(user, task, status) {
  return user.patch(task.path, { status });
}

function listCompletionTimes(task) {
  return task.assignees.map((assignee) => assignee.completedAt);
}

describe('completionMode any', () => {
  it('records who completed the task and when', async () => {
    const { member, task } = await createSharedTask('any');

    const { body } = await setStatus(member, task, 'done');

    expect(body).toMatchObject({
      status: 'done',
      closedBy: { id: member.id },
      closedAt: CURRENT_TIME,
    });
  });

  it('lets an assignee undo their own completion', async () => {
    const { member, task } = await createSharedTask('any');
    await setStatus(member, task, 'done');

    const { body } = await setStatus(member, task, 'open');

    expect(body).toMatchObject({ status: 'open', closedBy: null, closedAt: null });
  });

  it('returns 403 when another assignee reopens the task', async () => {
    const { member, otherMember, task } = await createSharedTask('any');
    await setStatus(member, task, 'done');

    expect((await setStatus(otherMember, task, 'open')).status).toBe(403);
  });

  it('returns 409 when an assignee completes a cancelled task', async () => {
    const { creator, member, task } = await createSharedTask('any');
    await setStatus(creator, task, 'cancelled');

    expect((await setStatus(member, task, 'done')).body).toMatchObject({
      status: 409,
      code: 'task_cancelled',
    });
  });
});

describe('completionMode all', () => {
  it('stays open and shows who has completed', async () => {
    const { member, task } = await createSharedTask('all');

    const { body } = await setStatus(member, task, 'done');

    expect(body.status).toBe('open');
    expect(listCompletionTimes(body)).toEqual([CURRENT_TIME, null]);
  });

  it('lists the task as finished only for the assignee who completed it', async () => {
    const { org, member, otherMember, task } = await createSharedTask('all');
    const path = `${org.path}/tasks?scope=assigned&progress=finished`;

    await setStatus(member, task, 'done');

    expect((await member.get(path)).body.items).toMatchObject([{ id: task.id }]);
    expect((await otherMember.get(path)).body.items).toEqual([]);
  });

  it('is done after parallel completions', async () => {
    const { creator, member, otherMember, task } = await createSharedTask('all');

    await Promise.all([member, otherMember].map((user) => setStatus(user, task, 'done')));

    expect((await creator.get(task.path)).body.status).toBe('done');
  });

  it('is done when the last unfinished assignee is removed', async () => {
    const { creator, member, task } = await createSharedTask('all');
    await setStatus(member, task, 'done');

    const { body } = await creator.patch(task.path, { assigneeIds: [member.id] });

    expect(body).toMatchObject({ status: 'done', closedBy: { id: member.id } });
  });

  it.each([
    ['done', [null, null]],
    ['cancelled', [CURRENT_TIME, null]],
  ])('reopens a %s task with the completion times %j', async (status, expectedTimes) => {
    const { creator, member, task } = await createSharedTask('all');
    await setStatus(member, task, 'done');
    await setStatus(creator, task, status);

    const { body } = await setStatus(creator, task, 'open');

    expect(body.status).toBe('open');
    expect(listCompletionTimes(body)).toEqual(expectedTimes);
  });
});
