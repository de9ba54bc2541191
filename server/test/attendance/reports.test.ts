import { describe, expect, it } from 'vitest';
import {
  approveLeave,
  createOrgWithRule,
  DISTANT_POSITION,
  getDay,
  MONDAY,
  moveToDepartment,
  postCheckIn,
  SATURDAY,
  TUESDAY,
} from '../support/attendance.js';
import { listFieldValues, postRecord } from '../support/hr.js';
import { addMember } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getReport({ org, admin }, name, query) {
  return (await admin.get(`${org.path}/attendance-reports/${name}`).query(query).expect(200)).body;
}

describe('daily report', () => {
  /** Ada is on time, Ben on leave, Cleo late and early, Dan outside, Eve in the field and Finn missing. */
  async function createOrgWithMonday() {
    const fixture = await createOrgWithRule(server);
    const { org, admin, otherMember } = fixture;
    const [dan, eve] = await Promise.all(
      ['Dan', 'Eve', 'Finn'].map((name) => addMember(server, org, name)),
    );
    await approveLeave(fixture, 'full', MONDAY);
    await postCheckIn({ org, member: admin }, 'in', `${MONDAY}T08:50`);
    await postCheckIn({ org, member: dan }, 'in', `${MONDAY}T08:55`, DISTANT_POSITION);
    await postCheckIn({ org, member: eve }, 'in', `${MONDAY}T09:00`, { field: true, note: 'Fair' });
    await postCheckIn({ org, member: otherMember }, 'in', `${MONDAY}T09:30`);
    await postCheckIn({ org, member: otherMember }, 'out', `${MONDAY}T16:00`);
    return fixture;
  }

  it('counts each flag', async () => {
    const counts = await getReport(await createOrgWithMonday(), 'daily-counts', { date: MONDAY });

    expect(counts).toEqual({
      normal: 1,
      late: 1,
      early: 1,
      outside: 1,
      field: 1,
      leave: 1,
      missing: 1,
      incomplete: 0,
      unverified: 0,
    });
  });

  it('pages by section and then by name', async () => {
    const fixture = await createOrgWithMonday();

    const firstPage = await getReport(fixture, 'daily', { date: MONDAY, limit: 2 });
    const secondPage = await getReport(fixture, 'daily', {
      date: MONDAY,
      cursor: firstPage.nextCursor,
    });

    expect(
      [...firstPage.items, ...secondPage.items].map(({ user, section }) => [
        user.displayName,
        section,
      ]),
    ).toEqual([
      ['Cleo Member', 'attention'],
      ['Dan', 'attention'],
      ['Finn', 'attention'],
      ['Eve', 'field'],
      ['Ben Member', 'leave'],
      ['Ada Admin', 'normal'],
    ]);
  });

  it('filters by flag', async () => {
    const { items } = await getReport(await createOrgWithMonday(), 'daily', {
      date: MONDAY,
      flag: 'outside',
    });

    expect(items).toMatchObject([{ user: { displayName: 'Dan' }, checkIns: [{ distanceM: 300 }] }]);
  });
});

it.each([
  ['daily', { date: MONDAY }],
  ['monthly', { month: '2027-01' }],
])('filters the %s report by a department and its sub-departments', async (name, query) => {
  const fixture = await createOrgWithRule(server);
  const parent = await postRecord(fixture, 'departments', { name: 'Design' });
  await moveToDepartment(
    fixture,
    await postRecord(fixture, 'departments', { name: 'Brand', parentId: parent.id }),
  );

  const { items } = await getReport(fixture, name, { ...query, departmentId: parent.id });

  expect(items).toMatchObject([{ id: fixture.member.id, departmentName: 'Brand' }]);
});

describe('a member without check-ins', () => {
  async function getFlagsAfterwards(fixture, date) {
    server.clock.setTime('2027-01-20T12:00Z');
    return (await getDay(fixture, date)).flags;
  }

  it.each([
    ['09:05:00', []],
    ['09:05:01', ['missing']],
  ])('at %s has the flags %j', async (time, expectedFlags) => {
    const fixture = await createOrgWithRule(server);

    server.clock.setTime(`${MONDAY}T${time}Z`);

    expect((await getDay(fixture, MONDAY)).flags).toEqual(expectedFlags);
  });

  it('is not missing outside workingWeekdays', async () => {
    expect(await getFlagsAfterwards(await createOrgWithRule(server), SATURDAY)).toEqual([]);
  });

  it.each([
    ['holiday', TUESDAY, []],
    ['workday', SATURDAY, ['missing']],
  ])('on a listed %s, %s, has the flags %j', async (type, date, expectedFlags) => {
    const fixture = await createOrgWithRule(server);

    await postRecord(fixture, 'calendar-exceptions', { type, date, name: 'New Year' });

    expect(await getFlagsAfterwards(fixture, date)).toEqual(expectedFlags);
  });

  it('is not missing before joining', async () => {
    const fixture = await createOrgWithRule(server);
    server.clock.setTime(`${TUESDAY}T19:00Z`);

    const member = await addMember(server, fixture.org, 'Dan');

    expect(await getFlagsAfterwards({ ...fixture, member }, TUESDAY)).toEqual([]);
  });

  it('is not missing before their hire date', async () => {
    const fixture = await createOrgWithRule(server);

    await fixture.admin.patch(`${fixture.org.path}/employees/${fixture.member.id}`, {
      hireDate: '2027-01-11',
    });

    expect(await getFlagsAfterwards(fixture, TUESDAY)).toEqual([]);
  });

  it.each([['left'], ['active']])(
    'is not missing after leaving when their status is later %s',
    async (status) => {
      const fixture = await createOrgWithRule(server);
      const employeePath = `${fixture.org.path}/employees/${fixture.member.id}`;
      await fixture.admin.patch(employeePath, { status: 'left' }).expect(200);
      server.clock.setTime(`${SATURDAY}T12:00Z`);

      await fixture.admin.patch(employeePath, { status }).expect(200);

      expect(await getFlagsAfterwards(fixture, TUESDAY)).toEqual([]);
    },
  );
});

describe('month', () => {
  const EXPECTED_TOTALS = {
    workedMinutes: 1020,
    leaveDays: 0.5,
    dayCounts: { normal: 1, late: 1, missing: 1 },
  };

  /** `member` is on time on Monday, late on Tuesday, missing on Wednesday and has half of Thursday off. */
  async function createOrgWithWeek() {
    const fixture = await createOrgWithRule(server);
    await postCheckIn(fixture, 'in', `${MONDAY}T09:00`);
    await postCheckIn(fixture, 'out', `${MONDAY}T18:00`);
    await postCheckIn(fixture, 'in', `${TUESDAY}T10:00`);
    await postCheckIn(fixture, 'out', `${TUESDAY}T18:00`);
    await approveLeave(fixture, 'morning', '2027-01-07');
    server.clock.setTime('2027-01-07T12:00Z');
    return fixture;
  }

  it('totals days and hours per person', async () => {
    const { items } = await getReport(await createOrgWithWeek(), 'monthly', {
      month: '2027-01',
      searchText: 'ben',
    });

    expect(items).toMatchObject([EXPECTED_TOTALS]);
  });

  it('gives a member their own calendar', async () => {
    const { org, member } = await createOrgWithWeek();

    const { body } = await member.get(`${org.path}/members/${member.id}/attendance-months/2027-01`);

    expect(body.days).toHaveLength(31);
    expect(body.totals).toMatchObject(EXPECTED_TOTALS);
  });

  it.each([
    ['2027-01', [1020]],
    ['2027-02', []],
  ])(
    'in %s lists the minutes %j for a member who left in January',
    async (month, expectedMinutes) => {
      const { org, admin, member } = await createOrgWithWeek();

      await admin.patch(`${org.path}/employees/${member.id}`, { status: 'left' });

      expect(
        await listFieldValues(admin, `${org.path}/attendance-reports/monthly`, 'workedMinutes', {
          month,
          searchText: 'ben',
        }),
      ).toEqual(expectedMinutes);
    },
  );
});

it.each([`attendance-days/${MONDAY}`, 'attendance-months/2027-01'])(
  'returns 404 for %s of another member',
  async (path) => {
    const { org, member, otherMember } = await createOrgWithRule(server);

    expect((await otherMember.get(`${org.path}/members/${member.id}/${path}`)).status).toBe(404);
  },
);

it.each([
  'daily?date=0000-01-01',
  'daily?date=2027-02-30',
  'monthly?month=2027-13',
  `daily?date=${MONDAY}&cursor=x`,
])('returns 400 for %s', async (path) => {
  const { org, admin } = await createOrgWithRule(server);

  expect((await admin.get(`${org.path}/attendance-reports/${path}`)).status).toBe(400);
});
