import { describe, expect, it } from 'vitest';
import { createTask, listNotificationTitles } from '../support/affairs.js';
import { connectSocket, createUser } from '../support/clients.js';
import { uploadFile } from '../support/media.js';
import { createOrgWithMembers, updateMembership } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const DUE_TIME = '2027-01-05T10:00:00.000Z';

async function createOrgWithTask(fields) {
  const { org, admin, member: creator, otherMember: assignee } = await createOrgWithMembers(server);
  return {
    org,
    admin,
    creator,
    assignee,
    task: await createTask(org, creator, [assignee], fields),
  };
}

async function runDueJobAt(time) {
  server.clock.setTime(time);
  await server.runScheduledJob('notify_due_tasks');
}

describe('creation and editing', () => {
  it('creates an open task that one assignee can complete', async () => {
    const { task, assignee } = await createOrgWithTask();

    expect(task).toMatchObject({
      status: 'open',
      completionMode: 'any',
      assigneeIds: [assignee.id],
      dueAt: null,
    });
  });

  it.each([{ title: ' ' }, { title: 'x'.repeat(101) }, { assigneeIds: [] }, { dueAt: 'Friday' }])(
    'returns 400 for %j',
    async (fields) => {
      const { org, member } = await createOrgWithMembers(server);

      const response = await member.post(`${org.path}/tasks`, {
        title: 'Task',
        assigneeIds: [member.id],
        ...fields,
      });

      expect(response.status).toBe(400);
    },
  );

  it('returns 404 for an assignee outside the org', async () => {
    const { creator, task } = await createOrgWithTask();
    const outsider = await createUser(server);

    expect((await creator.patch(task.path, { assigneeIds: [outsider.id] })).status).toBe(404);
  });

  it('keeps the fields that an update omits', async () => {
    const fields = { description: 'Two boxes', dueAt: DUE_TIME, completionMode: 'all' };
    const { creator, task } = await createOrgWithTask(fields);

    const response = await creator.patch(task.path, { title: 'Renamed' });

    expect(response.body).toMatchObject({ ...fields, title: 'Renamed' });
  });

  it('adds an assignee beside one who has left', async () => {
    const { org, creator, assignee, task } = await createOrgWithTask();
    await updateMembership(server, org, assignee, { status: 'left' });

    const response = await creator.patch(task.path, { assigneeIds: [assignee.id, creator.id] });

    expect(response.body.assigneeIds).toEqual([assignee.id, creator.id]);
  });

  it('deletes a task for its assignees', async () => {
    const { creator, assignee, task } = await createOrgWithTask();

    await creator.delete(task.path).expect(204);

    expect((await assignee.get(task.path)).status).toBe(404);
  });
});

describe('access', () => {
  it.each(['', '/comments'])('returns 404 to an uninvolved admin for {task}%s', async (suffix) => {
    const { admin, task } = await createOrgWithTask();

    expect((await admin.get(task.path + suffix)).status).toBe(404);
  });

  it.each(['all', 'assigned', 'created'])(
    'omits the tasks of others from scope %s',
    async (scope) => {
      const { org, admin } = await createOrgWithTask();

      expect((await admin.get(`${org.path}/tasks?scope=${scope}`)).body.items).toEqual([]);
    },
  );

  it.each([
    ['patch', { title: 'Mine' }],
    ['patch', { status: 'cancelled' }],
    ['delete', undefined],
  ])('returns 403 to an assignee for %s %j', async (method, body) => {
    const { assignee, task } = await createOrgWithTask();

    expect((await assignee[method](task.path, body)).status).toBe(403);
  });

  it('serves an attachment only to readers of the task', async () => {
    const { org, admin, creator, assignee, task } = await createOrgWithTask();
    const file = await uploadFile(creator, org);

    await creator.patch(task.path, { attachments: [file] }).expect(200);

    expect((await assignee.get(file.url)).status).toBe(200);
    expect((await admin.get(file.url)).status).toBe(404);
  });
});

it.each(['assigned', 'created'])(
  'pages scope %s by due time with undated tasks last',
  async (scope) => {
    const { org, member } = await createOrgWithMembers(server);
    const laterTime = '2027-02-01T10:00:00.000Z';
    for (const dueAt of [null, laterTime, null, DUE_TIME]) {
      await createTask(org, member, [member], { dueAt });
    }
    const path = `${org.path}/tasks?scope=${scope}&limit=3`;

    const { body: firstPage } = await member.get(path);
    const { body: secondPage } = await member.get(`${path}&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map((task) => task.dueAt)).toEqual([
      DUE_TIME,
      laterTime,
      null,
      null,
    ]);
  },
);

it('pages created and assigned tasks together, newest first and each once', async () => {
  const { org, admin, member } = await createOrgWithMembers(server);
  for (const [creator, assignee, title] of [
    [member, admin, 'Created'],
    [member, member, 'Both'],
    [admin, member, 'Assigned'],
  ]) {
    server.clock.advanceTime(1000);
    await createTask(org, creator, [assignee], { title });
  }
  const path = `${org.path}/tasks?limit=2`;

  const { body: firstPage } = await member.get(path);
  const { body: secondPage } = await member.get(`${path}&cursor=${firstPage.nextCursor}`);

  const titles = [...firstPage.items, ...secondPage.items].map((task) => task.title);
  expect(titles).toEqual(['Assigned', 'Both', 'Created']);
});

describe('notifications', () => {
  it('notifies only the added assignee of a changed assignment', async () => {
    const { admin, creator, assignee, task } = await createOrgWithTask();

    await creator.patch(task.path, { assigneeIds: [assignee.id, admin.id, creator.id] });

    expect(await listNotificationTitles(assignee)).toEqual(['Ben Member assigned you a task']);
    expect(await listNotificationTitles(admin)).toContain('Ben Member assigned you a task');
    expect(await listNotificationTitles(creator)).toEqual([]);
  });

  it('notifies the creator once of a repeated completion', async () => {
    const { creator, assignee, task } = await createOrgWithTask();

    await assignee.patch(task.path, { status: 'done' }).expect(200);
    await assignee.patch(task.path, { status: 'done' }).expect(200);

    expect(await listNotificationTitles(creator)).toEqual(['Cleo Member completed a task']);
  });

  it('sends no due notification before dueAt', async () => {
    const { assignee } = await createOrgWithTask({ dueAt: DUE_TIME });

    await runDueJobAt('2027-01-05T09:59:00Z');

    expect(await listNotificationTitles(assignee)).not.toContain('A task is due');
  });

  it.each([
    [{ title: 'Renamed' }, 1],
    [{ dueAt: '2027-01-06T10:00:00Z' }, 2],
  ])('after the edit %j has sent %i due notifications', async (changes, expectedCount) => {
    const { creator, assignee, task } = await createOrgWithTask({ dueAt: DUE_TIME });
    await runDueJobAt(DUE_TIME);

    await creator.patch(task.path, changes).expect(200);
    await runDueJobAt('2027-01-07T10:00:00Z');

    const titles = await listNotificationTitles(assignee);
    expect(titles.filter((title) => title === 'A task is due')).toHaveLength(expectedCount);
  });

  it('sends no due notification for a cancelled task', async () => {
    const { creator, assignee, task } = await createOrgWithTask({ dueAt: DUE_TIME });
    await creator.patch(task.path, { status: 'cancelled' });

    await runDueJobAt(DUE_TIME);

    expect(await listNotificationTitles(assignee)).not.toContain('A task is due');
  });

  it('publishes no change to an assignee who has left', async () => {
    const { org, creator, assignee, task } = await createOrgWithTask();
    await updateMembership(server, org, assignee, { status: 'left' });
    const socket = await connectSocket(assignee);

    await creator.patch(task.path, { title: 'Renamed' }).expect(200);

    expect(await socket.listEvents('resource:changed')).toEqual([]);
  });

  it('publishes the change to a removed assignee and not to other members', async () => {
    const { org, admin, creator, assignee, task } = await createOrgWithTask();
    const [assigneeSocket, adminSocket] = await Promise.all([assignee, admin].map(connectSocket));

    await creator.patch(task.path, { assigneeIds: [creator.id] });

    expect(await assigneeSocket.listEvents('resource:changed')).toEqual([
      { orgId: org.id, resource: 'tasks', id: task.id },
    ]);
    expect(await adminSocket.listEvents('resource:changed')).toEqual([]);
  });
});

describe('comments', () => {
  async function createOrgWithComment() {
    const fixture = await createOrgWithTask();
    const listPath = `${fixture.task.path}/comments`;
    const { body } = await fixture.assignee.post(listPath, { text: 'How many?' }).expect(201);
    return { ...fixture, listPath, commentPath: `${listPath}/${body.id}` };
  }

  it('shows an edited comment to the creator', async () => {
    const { creator, assignee, listPath, commentPath } = await createOrgWithComment();

    await assignee.patch(commentPath, { text: 'Which size?' }).expect(200);

    expect((await creator.get(listPath)).body.items).toMatchObject([
      { text: 'Which size?', author: { displayName: 'Cleo Member' }, canEdit: false },
    ]);
  });

  it('lets the author delete a comment', async () => {
    const { assignee, listPath, commentPath } = await createOrgWithComment();

    await assignee.delete(commentPath).expect(204);

    expect((await assignee.get(listPath)).body.items).toEqual([]);
  });

  it('returns 403 when another reader deletes a comment', async () => {
    const { creator, commentPath } = await createOrgWithComment();

    expect((await creator.delete(commentPath)).status).toBe(403);
  });
});
