import { beforeEach, expect, it } from 'vitest';
import { listFieldValues } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let org, admin, member, otherMember;

beforeEach(async () => {
  ({ org, admin, member, otherMember } = await createOrgWithMembers(server, {
    timeZone: 'Pacific/Honolulu',
  }));
});

function updateEmployee(user, changes) {
  return admin.patch(`${org.path}/employees/${user.id}`, changes).expect(200);
}

it('defaults hireDate to the join date in the org time zone', async () => {
  expect((await admin.get(`${org.path}/employees/${member.id}`)).body.hireDate).toBe('2027-01-03');
});

it('saves roster fields', async () => {
  const changes = {
    position: 'Designer',
    hireDate: '2025-03-01',
    employmentType: 'part',
    status: 'probation',
  };

  expect((await updateEmployee(member, changes)).body).toMatchObject(changes);
});

it('hides probation from the directory', async () => {
  await updateEmployee(member, { status: 'probation' });

  expect((await otherMember.get(`${org.path}/members/${member.id}`)).body.status).toBe('active');
});

it.each([
  [{}, ['Ada Admin', 'Ben Member']],
  [{ status: 'active' }, ['Ada Admin']],
  [{ status: 'probation' }, ['Ben Member']],
  [{ status: 'left' }, ['Cleo Member']],
  [{ employmentType: 'intern' }, ['Ben Member']],
  [{ searchText: 'ADA' }, ['Ada Admin']],
])('filters by %o', async (query, expectedNames) => {
  await updateEmployee(member, { status: 'probation', employmentType: 'intern' });
  await updateEmployee(otherMember, { status: 'left' });

  expect(await listFieldValues(admin, `${org.path}/employees`, 'displayName', query)).toEqual(
    expectedNames,
  );
});

it('counts current employees only', async () => {
  await updateEmployee(member, { status: 'probation', employmentType: 'intern' });
  await updateEmployee(otherMember, { status: 'left' });

  expect((await admin.get(`${org.path}/headcount`)).body).toEqual({
    totalCount: 2,
    probationCount: 1,
    countByType: { full: 1, part: 0, intern: 1 },
  });
});

it('reinstates a former member who gets another status', async () => {
  await updateEmployee(member, { status: 'left' });

  await updateEmployee(member, { status: 'probation' });

  expect((await member.get(org.path)).status).toBe(200);
});

it('does not reinstate a former member through isOnProbation', async () => {
  await updateEmployee(member, { status: 'left' });

  expect((await updateEmployee(member, { isOnProbation: true })).body.status).toBe('left');
});
