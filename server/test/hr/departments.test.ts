import { beforeEach, describe, expect, it } from 'vitest';
import { requireMemberContext } from '../../src/http/authorization.js';
import { listHeadIdsAboveMember } from '../../src/modules/departments/service.js';
import { listFieldValues, postRecord } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let org, admin, member, otherMember, parent, child;

function createDepartment(name, fields = {}) {
  return postRecord({ admin, org }, 'departments', { name, ...fields });
}

beforeEach(async () => {
  ({ org, admin, member, otherMember } = await createOrgWithMembers(server));
  parent = await createDepartment('Design', { headId: admin.id });
  child = await createDepartment('Brand', { parentId: parent.id, headId: otherMember.id });
  await admin.patch(`${org.path}/members/${member.id}`, { departmentId: child.id }).expect(200);
});

it('counts the direct members of each department', async () => {
  expect(await listFieldValues(member, `${org.path}/departments`, 'directMemberCount')).toEqual([
    1, 0,
  ]);
});

it('lists the members of sub-departments under their ancestor', async () => {
  expect(
    await listFieldValues(member, `${org.path}/members`, 'id', { departmentId: parent.id }),
  ).toEqual([member.id]);
});

it('shows a changed name on member profiles', async () => {
  await admin.patch(child.path, { name: 'Identity' }).expect(200);

  expect((await admin.get(`${org.path}/members/${member.id}`)).body.departmentName).toBe(
    'Identity',
  );
});

it.each([
  ['itself', () => parent.id],
  ['its descendant', () => child.id],
])('refuses to move a department into %s', async (_name, getParentId) => {
  expect((await admin.patch(parent.path, { parentId: getParentId() })).body.code).toBe(
    'department_cycle',
  );
});

it('applies one of two concurrent moves that would form a cycle', async () => {
  const sibling = await createDepartment('Sales');

  const responses = await Promise.all([
    admin.patch(parent.path, { parentId: sibling.id }),
    admin.patch(sibling.path, { parentId: parent.id }),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it.each([
  [18, 200],
  [19, 400],
])('answers a move of 2 levels under level %i with %i', async (depth, expectedStatus) => {
  let parentId = null;
  for (let level = 1; level <= depth; level += 1) {
    parentId = (await createDepartment(`Level ${level}`, { parentId })).id;
  }

  expect((await admin.patch(parent.path, { parentId })).status).toBe(expectedStatus);
});

it('returns 404 for a parent in another org', async () => {
  const foreignDepartment = await postRecord(await createOrgWithMembers(server), 'departments', {
    name: 'Foreign',
  });

  expect((await admin.patch(child.path, { parentId: foreignDepartment.id })).status).toBe(404);
});

it('moves the members of a deleted department to its parent', async () => {
  await admin.delete(child.path).expect(204);

  expect((await admin.get(`${org.path}/members/${member.id}`)).body.departmentId).toBe(parent.id);
});

it('moves the children of a deleted department to its parent', async () => {
  await admin.delete(parent.path).expect(204);

  expect(await listFieldValues(admin, `${org.path}/departments`, 'parentId')).toEqual([null]);
});

describe('listHeadIdsAboveMember', () => {
  async function listHeadIds(user) {
    return listHeadIdsAboveMember(
      await requireMemberContext({ ...server.context, userId: user.id }, org.id),
      user.id,
    );
  }

  it('lists the nearest head first', async () => {
    expect(await listHeadIds(member)).toEqual([otherMember.id, admin.id]);
  });

  it.each([
    ['has no head', () => null],
    ['is headed by the member', () => member.id],
  ])('skips a department that %s', async (_name, getHeadId) => {
    await admin.patch(child.path, { headId: getHeadId() }).expect(200);

    expect(await listHeadIds(member)).toEqual([admin.id]);
  });

  it('is empty for a member without a department', async () => {
    expect(await listHeadIds(otherMember)).toEqual([]);
  });
});

it("returns 400 for a new department whose id is its parent's", async () => {
  const { org, admin } = await createOrgWithMembers(server);
  const { id } = await postRecord({ org, admin }, 'departments', { name: 'Design' });

  const response = await admin.post(`${org.path}/departments`, { id, parentId: id, name: 'Brand' });

  expect(response.status).toBe(400);
});
