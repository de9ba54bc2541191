import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listFieldValues, postRecord } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const TRAINING = { title: 'First aid', date: '2026-12-01', hours: 1.5 };

const server = setUpTestServer();
let org, admin, member, otherMember;

beforeEach(async () => {
  ({ org, admin, member, otherMember } = await createOrgWithMembers(server));
});

describe.each([
  {
    resource: 'training-records',
    fields: TRAINING,
    changes: { hours: 3 },
    invalidChanges: { hours: 0 },
    appPath: 'training',
  },
  {
    resource: 'performance-records',
    fields: { period: 'Q4', score: 88 },
    changes: { score: 91.5 },
    invalidChanges: { score: 101 },
    appPath: 'performance',
  },
])('$resource', ({ resource, fields, changes, invalidChanges, appPath }) => {
  let record, listPath;

  beforeEach(async () => {
    record = await postRecord({ admin, org }, resource, { ...fields, userId: member.id });
    listPath = `${org.path}/${resource}`;
  });

  it('shows an edit to the owner', async () => {
    await admin.patch(record.path, changes).expect(200);

    expect((await member.get(listPath)).body.items).toMatchObject([{ ...fields, ...changes }]);
  });

  it('hides the record from another member', async () => {
    expect(await listFieldValues(otherMember, listPath, 'id', { userId: member.id })).toEqual([]);
  });

  it('returns 400 for a value out of range', async () => {
    expect((await admin.patch(record.path, invalidChanges)).status).toBe(400);
  });

  it('deletes the record', async () => {
    await admin.delete(record.path).expect(204);

    expect(await listFieldValues(admin, listPath, 'id')).toEqual([]);
  });

  it('notifies the owner only', async () => {
    const notifications = await server.db
      .selectFrom('notifications')
      .select(['userId', 'link'])
      .where('orgId', '=', org.id)
      .execute();

    expect(notifications).toEqual([{ userId: member.id, link: `${org.path}/${appPath}` }]);
  });
});

describe('training batches', () => {
  function createBatch(userIds) {
    return admin.post(`${org.path}/training-batches`, {
      ...TRAINING,
      records: userIds.map((userId) => ({ userId })),
    });
  }

  it('creates one record per person', async () => {
    const { body } = await createBatch([member.id, otherMember.id]);

    expect(body.items.map((record) => record.user.displayName)).toEqual([
      'Ben Member',
      'Cleo Member',
    ]);
  });

  it('stores nothing when one person is not a member', async () => {
    await createBatch([member.id, randomUUID()]).expect(404);

    expect(await listFieldValues(admin, `${org.path}/training-records`, 'id')).toEqual([]);
  });

  it('sums the hours of one person across pages', async () => {
    await createBatch([member.id, otherMember.id]).expect(201);
    await createBatch([member.id]).expect(201);

    expect((await member.get(`${org.path}/training-records?limit=1`)).body.totalHours).toBe(3);
  });
});
