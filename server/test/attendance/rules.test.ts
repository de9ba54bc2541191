import { describe, expect, it } from 'vitest';
import { listAuditActions } from '../support/affairs.js';
import {
  createOrgWithRule,
  getDay,
  MONDAY,
  moveToDepartment,
  postCheckIn,
  RULE,
  TUESDAY,
} from '../support/attendance.js';
import { listFieldValues, postRecord } from '../support/hr.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postRule({ org, admin }, fields) {
  return admin.post(`${org.path}/attendance-rules`, { ...RULE, ...fields });
}

/** The default rule, and a night shift for `department`, which has no members. */
async function createOrgWithNightRule() {
  const fixture = await createOrgWithRule(server);
  const department = await postRecord(fixture, 'departments', { name: 'Plant' });
  const nightRule = await postRecord(fixture, 'attendance-rules', {
    ...RULE,
    name: 'Night',
    startTime: '22:00',
    endTime: '06:00',
    departmentIds: [department.id],
  });
  return { ...fixture, department, nightRule };
}

function listOwnRuleNames({ org, member }) {
  return listFieldValues(member, `${org.path}/attendance-rules`, 'name');
}

it('makes the first rule the default, for Monday to Friday', async () => {
  const { rule } = await createOrgWithRule(server);

  expect(rule).toMatchObject({
    isDefault: true,
    departmentIds: [],
    workingWeekdays: [1, 2, 3, 4, 5],
  });
});

it.each([
  { radiusM: 49 },
  { radiusM: 2001 },
  { lng: 181 },
  { startTime: '24:00' },
  { endTime: '09:00' },
  { workingWeekdays: [0] },
])('returns 400 for %j', async (changes) => {
  const { admin, rule } = await createOrgWithRule(server);

  expect((await admin.patch(rule.path, changes)).status).toBe(400);
});

it('writes an audit entry for each change to a rule or the calendar', async () => {
  const fixture = await createOrgWithRule(server);
  const holiday = await postRecord(fixture, 'calendar-exceptions', {
    date: MONDAY,
    type: 'holiday',
    name: 'New Year',
  });

  for (const { path } of [fixture.rule, holiday]) {
    await fixture.admin.patch(path, { name: 'Renamed' }).expect(200);
    await fixture.admin.delete(path).expect(204);
  }

  expect(await listAuditActions(server, fixture.org, 'attendance')).toEqual([
    'holiday_created',
    'holiday_deleted',
    'holiday_updated',
    'rule_created',
    'rule_deleted',
    'rule_updated',
  ]);
});

it('returns 409 for a second calendar exception on one date', async () => {
  const { org, admin } = await createOrgWithRule(server);
  const holiday = { date: MONDAY, type: 'holiday', name: 'New Year' };
  await admin.post(`${org.path}/calendar-exceptions`, holiday);

  expect((await admin.post(`${org.path}/calendar-exceptions`, holiday)).body.code).toBe(
    'date_has_exception',
  );
});

describe('a further rule', () => {
  it('must name a department', async () => {
    expect((await postRule(await createOrgWithRule(server))).body.code).toBe(
      'rule_departments_required',
    );
  });

  it('cannot name a department that has a rule', async () => {
    const fixture = await createOrgWithNightRule();

    expect((await postRule(fixture, { departmentIds: [fixture.department.id] })).body.code).toBe(
      'department_has_rule',
    );
  });

  it('cannot name a department of another org', async () => {
    const { department } = await createOrgWithNightRule();

    expect(
      (await postRule(await createOrgWithRule(server), { departmentIds: [department.id] })).status,
    ).toBe(404);
  });

  it('is hidden from a member of another department', async () => {
    expect(await listOwnRuleNames(await createOrgWithNightRule())).toEqual(['Office']);
  });

  it('applies to sub-departments', async () => {
    const fixture = await createOrgWithNightRule();

    await moveToDepartment(
      fixture,
      await postRecord(fixture, 'departments', { name: 'Line 1', parentId: fixture.department.id }),
    );

    expect(await listOwnRuleNames(fixture)).toEqual(['Night']);
  });

  it('is overridden by the rule of a sub-department', async () => {
    const fixture = await createOrgWithNightRule();
    const child = await postRecord(fixture, 'departments', {
      name: 'Lab',
      parentId: fixture.department.id,
    });
    await moveToDepartment(fixture, child);

    await postRule(fixture, { name: 'Lab hours', departmentIds: [child.id] });

    expect(await listOwnRuleNames(fixture)).toEqual(['Lab hours']);
  });

  it('prevents deleting the default rule', async () => {
    const { admin, rule } = await createOrgWithNightRule();

    expect((await admin.delete(rule.path)).body.code).toBe('default_rule_required');
  });
});

describe('a past day', () => {
  it.each([
    [
      'its rule is edited',
      ({ admin, rule }) =>
        admin.patch(rule.path, { startTime: '10:00', workingWeekdays: [6] }).expect(200),
    ],
    ['the member changes department', (fixture) => moveToDepartment(fixture, fixture.department)],
    [
      'the time zone changes',
      ({ admin, org }) => admin.patch(org.path, { timeZone: 'Asia/Tokyo' }).expect(200),
    ],
    [
      'every rule is deleted',
      async ({ admin, rule, nightRule }) => {
        for (const { path } of [nightRule, rule]) await admin.delete(path).expect(204);
      },
    ],
  ])('is unchanged after %s', async (_description, applyChange) => {
    const fixture = await createOrgWithNightRule();
    await postCheckIn(fixture, 'in', `${MONDAY}T09:30`);
    server.clock.setTime(`${TUESDAY}T08:00Z`);
    const expectedDay = await getDay(fixture, MONDAY);

    await applyChange(fixture);

    expect(await getDay(fixture, MONDAY)).toEqual(expectedDay);
  });

  it('does not take the first day-shift check-in of a former night worker', async () => {
    const fixture = await createOrgWithNightRule();
    await moveToDepartment(fixture, fixture.department);
    server.clock.setTime(`${TUESDAY}T08:00Z`);
    await moveToDepartment(fixture, { id: null });

    expect((await postCheckIn(fixture, 'in', `${TUESDAY}T08:55`)).body.workDate).toBe(TUESDAY);
  });
});

describe('an edit', () => {
  it('applies to later check-ins of the same day', async () => {
    const fixture = await createOrgWithRule(server);

    await fixture.admin.patch(fixture.rule.path, { startTime: '10:00' });

    expect((await postCheckIn(fixture, 'in', `${MONDAY}T09:30`)).body.result).toBe('normal');
  });

  it('keeps the result of an earlier check-in of the same day', async () => {
    const fixture = await createOrgWithRule(server);
    await postCheckIn(fixture, 'in', `${MONDAY}T08:55`);

    await fixture.admin.patch(fixture.rule.path, { startTime: '08:00' });

    expect((await getDay(fixture, MONDAY)).flags).toEqual(['normal']);
  });
});
