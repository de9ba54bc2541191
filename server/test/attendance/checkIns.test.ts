import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createOrgWithRule,
  DISTANT_POSITION,
  getDay,
  MONDAY,
  postCheckIn,
  SATURDAY,
  TUESDAY,
} from '../support/attendance.js';
import { connectSocket } from '../support/clients.js';
import { listFieldValues } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const NIGHT_HOURS = { startTime: '22:00', endTime: '06:00' };

describe('result', () => {
  it.each([
    ['in', '09:05:00.999', 'normal'],
    ['in', '09:05:01', 'late'],
    ['in', '09:07', 'late'],
    ['out', '17:59:59', 'early'],
    ['out', '18:00', 'normal'],
  ])('of %s at %s is %s', async (kind, time, expectedResult) => {
    const { body } = await postCheckIn(await createOrgWithRule(server), kind, `${MONDAY}T${time}`);

    expect(body.result).toBe(expectedResult);
  });

  it('is outside rather than late at 300 m, whatever the client reports', async () => {
    const fields = { ...DISTANT_POSITION, distanceM: 0, result: 'normal' };

    const { body } = await postCheckIn(
      await createOrgWithRule(server),
      'in',
      `${MONDAY}T09:30`,
      fields,
    );

    expect(body).toMatchObject({ distanceM: 300, result: 'outside' });
  });

  it('is normal exactly on the radius', async () => {
    const fixture = await createOrgWithRule(server, { radiusM: 300 });

    expect(
      (await postCheckIn(fixture, 'in', `${MONDAY}T09:00`, DISTANT_POSITION)).body.result,
    ).toBe('normal');
  });

  it.each([
    ['in', '09:00', 'normal'],
    ['in', '09:30', 'late'],
    ['out', '17:00', 'early'],
  ])('of a field %s at %s is %s', async (kind, time, expectedResult) => {
    const fields = { ...DISTANT_POSITION, field: true, note: 'Print shop' };

    const { body } = await postCheckIn(
      await createOrgWithRule(server),
      kind,
      `${MONDAY}T${time}`,
      fields,
    );

    expect(body.result).toBe(expectedResult);
  });

  it('uses the time zone of the org', async () => {
    const fixture = await createOrgWithRule(server, {}, { timeZone: 'Asia/Dubai' });

    const { body } = await postCheckIn(fixture, 'in', `${TUESDAY}T05:03`);

    expect(body).toMatchObject({ localTime: '09:03:00', result: 'normal' });
  });

  it('uses the clock of the server, not of the phone', async () => {
    const fixture = await createOrgWithRule(server);

    const { body } = await postCheckIn(fixture, 'in', `${MONDAY}T09:20`, {
      at: `${MONDAY}T08:55:00Z`,
    });

    expect(body).toMatchObject({ localTime: '09:20:00', result: 'late' });
  });

  it('applies the hours on a day off', async () => {
    const { body } = await postCheckIn(await createOrgWithRule(server), 'in', `${SATURDAY}T10:00`);

    expect(body.result).toBe('late');
  });
});

describe('work date', () => {
  it('puts a night shift on the date on which it starts', async () => {
    const fixture = await createOrgWithRule(server, NIGHT_HOURS);

    await postCheckIn(fixture, 'in', `${MONDAY}T21:55`);
    await postCheckIn(fixture, 'out', `${TUESDAY}T06:02`);

    expect(await getDay(fixture, MONDAY)).toMatchObject({ flags: ['normal'], workedMinutes: 487 });
  });

  it('counts 7 hours and no early Out in the night in which summer time starts', async () => {
    const fixture = await createOrgWithRule(server, NIGHT_HOURS, { timeZone: 'Europe/Berlin' });

    await postCheckIn(fixture, 'in', '2027-03-27T21:00');
    await postCheckIn(fixture, 'out', '2027-03-28T04:00');

    expect(await getDay(fixture, '2027-03-27')).toMatchObject({
      flags: ['normal'],
      workedMinutes: 420,
      checkIns: [{ localTime: '22:00:00' }, { localTime: '06:00:00' }],
    });
  });

  it.each([
    ['09:00', '18:00', `${MONDAY}T23:59`, MONDAY],
    ['09:00', '18:00', `${TUESDAY}T00:00`, TUESDAY],
    ['15:00', '23:30', `${TUESDAY}T00:20`, MONDAY],
    ['00:00', '08:00', `${MONDAY}T23:50`, TUESDAY],
    ['22:00', '06:00', `${TUESDAY}T11:59`, MONDAY],
    ['22:00', '06:00', `${TUESDAY}T12:00`, TUESDAY],
  ])('with hours %s to %s puts %s on %s', async (startTime, endTime, time, expectedDate) => {
    const fixture = await createOrgWithRule(server, { startTime, endTime });

    expect((await postCheckIn(fixture, 'in', time)).body.workDate).toBe(expectedDate);
  });

  it('starts Tuesday without check-ins after no Out on Monday', async () => {
    const fixture = await createOrgWithRule(server);
    await postCheckIn(fixture, 'in', `${MONDAY}T08:55`);
    server.clock.setTime(`${TUESDAY}T08:50Z`);

    const { body } = await fixture.member.get(`${fixture.org.path}/check-in-status`);

    expect(body.shifts[0].date).toBe(TUESDAY);
    expect(body.checkIns).toEqual([]);
  });

  it.each([
    [`${MONDAY}T23:00`, { flags: ['normal'], missingKinds: [] }],
    [`${TUESDAY}T08:50`, { flags: ['incomplete'], missingKinds: ['out'] }],
  ])('at %s shows Monday without an Out as %j', async (time, expectedDay) => {
    const fixture = await createOrgWithRule(server);
    await postCheckIn(fixture, 'in', `${MONDAY}T08:55`);

    server.clock.setTime(`${time}Z`);

    expect(await getDay(fixture, MONDAY)).toMatchObject(expectedDay);
  });
});

describe('a repeated check-in', () => {
  async function checkInTwice() {
    const fixture = await createOrgWithRule(server);
    await postCheckIn(fixture, 'in', `${MONDAY}T08:55`);
    await postCheckIn(fixture, 'in', `${MONDAY}T09:30`);
    return { ...fixture, path: `${fixture.org.path}/check-ins` };
  }

  it('overwrites the earlier one', async () => {
    expect((await getDay(await checkInTwice(), MONDAY)).checkIns).toMatchObject([
      { result: 'late' },
    ]);
  });

  it('leaves the earlier one visible to admins', async () => {
    const { admin, path } = await checkInTwice();

    expect(await listFieldValues(admin, path, 'localTime', { status: 'superseded' })).toEqual([
      '08:55:00',
    ]);
  });

  it('hides the earlier one from the member', async () => {
    const { member, path } = await checkInTwice();

    expect((await member.get(`${path}?status=superseded`)).status).toBe(403);
  });

  it('counts once when sent in parallel', async () => {
    const fixture = await createOrgWithRule(server);

    await Promise.all(
      [1, 2, 3, 4].map(() => postCheckIn(fixture, 'in', `${MONDAY}T09:00`).expect(201)),
    );

    expect((await getDay(fixture, MONDAY)).checkIns).toHaveLength(1);
  });

  it('returns the stored record for the same id', async () => {
    const fixture = await createOrgWithRule(server);
    const id = randomUUID();
    const { body: stored } = await postCheckIn(fixture, 'in', `${MONDAY}T09:00`, { id });

    const { body } = await postCheckIn(fixture, 'in', `${MONDAY}T10:00`, {
      id,
      capturedAt: stored.at,
    });

    expect(body).toEqual(stored);
  });
});

it.each([{ field: true }, { field: true, note: ' ' }, { lat: 91 }, { note: 'a\0' }])(
  'returns 400 for %j',
  async (fields) => {
    expect(
      (await postCheckIn(await createOrgWithRule(server), 'in', `${MONDAY}T09:00`, fields)).status,
    ).toBe(400);
  },
);

it('returns 409 without a rule', async () => {
  const { body } = await postCheckIn(await createOrgWithMembers(server), 'in', `${MONDAY}T09:00`);

  expect(body).toMatchObject({ status: 409, code: 'no_attendance_rule' });
});

it('hides a check-in from other members', async () => {
  const fixture = await createOrgWithRule(server);
  await postCheckIn(fixture, 'in', `${MONDAY}T09:00`);

  expect(await listFieldValues(fixture.otherMember, `${fixture.org.path}/check-ins`, 'id')).toEqual(
    [],
  );
});

it('publishes a check-in only to its owner and the admins', async () => {
  const fixture = await createOrgWithRule(server);
  const sockets = await Promise.all(
    [fixture.member, fixture.admin, fixture.otherMember].map(connectSocket),
  );
  async function listResources(socket) {
    const events = await socket.listEvents('resource:changed');
    return events.filter(({ id }) => id === fixture.member.id).map(({ resource }) => resource);
  }

  await postCheckIn(fixture, 'in', `${MONDAY}T09:00`);

  await expect
    .poll(() => Promise.all(sockets.map(listResources)))
    .toEqual([['attendance'], ['check-ins'], []]);
});

it('includes check-ins in the personal data export', async () => {
  const fixture = await createOrgWithRule(server);
  await postCheckIn(fixture, 'in', `${MONDAY}T09:00`);

  const { body } = await fixture.member.get('/me/export');

  expect(body.organizations[0].checkIns).toMatchObject([{ workDate: MONDAY, lat: 52.52 }]);
});
