import { describe, expect, it } from 'vitest';
import { postRequest } from '../support/affairs.js';
import {
  approveLeave,
  createOrgWithRule,
  decideBuiltInRequest,
  getBuiltInTemplate,
  getDay,
  MONDAY,
  postCheckIn,
  SATURDAY,
  TUESDAY,
} from '../support/attendance.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const WEDNESDAY_NOON = '2027-01-06T12:00Z';

describe.each(['leave', 'correction'])('the %s template', (kind) => {
  it('is absent from a family org', async () => {
    expect(
      await getBuiltInTemplate(await createOrgWithMembers(server, { type: 'family' }), kind),
    ).toBeUndefined();
  });

  it('keeps its fields', async () => {
    const fixture = await createOrgWithMembers(server);
    const { path } = await getBuiltInTemplate(fixture, kind);

    expect((await fixture.admin.patch(path, { fields: [] })).body.code).toBe('template_built_in');
  });

  it('is archived instead of deleted', async () => {
    const fixture = await createOrgWithMembers(server);
    const { path } = await getBuiltInTemplate(fixture, kind);

    await fixture.admin.delete(path);

    expect((await fixture.admin.get(path)).body.isArchived).toBe(true);
  });
});

describe('leave', () => {
  it('for the morning, approved two days later, makes an In at 12:58 not late', async () => {
    const fixture = await createOrgWithRule(server);
    await postCheckIn(fixture, 'in', `${MONDAY}T12:58`);
    await postCheckIn(fixture, 'out', `${MONDAY}T18:00`);
    server.clock.setTime(WEDNESDAY_NOON);

    await approveLeave(fixture, 'morning', MONDAY);

    expect(await getDay(fixture, MONDAY)).toMatchObject({
      leavePortion: 'morning',
      flags: ['leave', 'normal'],
    });
  });

  it.each([
    ['morning', 'in', '13:36', 'late'],
    ['afternoon', 'out', '13:30', 'normal'],
    ['afternoon', 'out', '13:29', 'early'],
    ['full', 'in', '16:00', 'normal'],
  ])('of portion %s makes %s at %s %s', async (portion, kind, time, expectedResult) => {
    const fixture = await createOrgWithRule(server);
    await approveLeave(fixture, portion, MONDAY);

    expect((await postCheckIn(fixture, kind, `${MONDAY}T${time}`)).body.result).toBe(
      expectedResult,
    );
  });

  it.each([
    ['approve', 'full', ['leave']],
    ['approve', 'morning', ['missing', 'leave']],
    ['reject', 'full', ['missing']],
  ])(
    'after %s of portion %s gives a past day without check-ins the flags %j',
    async (action, portion, expectedFlags) => {
      const fixture = await createOrgWithRule(server);
      server.clock.setTime(WEDNESDAY_NOON);

      await decideBuiltInRequest(
        fixture,
        'leave',
        { startDate: MONDAY, endDate: TUESDAY, portion },
        action,
      );

      expect((await getDay(fixture, TUESDAY)).flags).toEqual(expectedFlags);
    },
  );

  it('for both halves of a day makes a whole day', async () => {
    const fixture = await createOrgWithRule(server);

    await approveLeave(fixture, 'morning', MONDAY);
    await approveLeave(fixture, 'afternoon', MONDAY);

    expect((await getDay(fixture, MONDAY)).leavePortion).toBe('full');
  });

  it('does not count on a day off', async () => {
    const fixture = await createOrgWithRule(server);

    await approveLeave(fixture, 'full', MONDAY, SATURDAY);

    expect((await getDay(fixture, SATURDAY)).flags).toEqual([]);
  });

  it('is listed on each day that it covers', async () => {
    const fixture = await createOrgWithRule(server);

    const { id } = await approveLeave(fixture, 'full', MONDAY, SATURDAY);

    expect((await getDay(fixture, TUESDAY)).requests).toMatchObject([{ id, state: 'approved' }]);
  });

  it.each([MONDAY, '2028-06-01', '9999-12-31'])(
    'from Tuesday to %s is refused',
    async (endDate) => {
      const fixture = await createOrgWithRule(server);
      const template = await getBuiltInTemplate(fixture, 'leave');

      const { body } = await postRequest(fixture.member, template, {
        startDate: TUESDAY,
        endDate,
        portion: 'full',
      });

      expect(body).toMatchObject({ status: 400, errors: [{ field: 'values.endDate' }] });
    },
  );
});

describe('a correction', () => {
  const OUT_CORRECTION = { date: MONDAY, kind: 'out', time: '18:00' };

  async function createOrgWithMissingOut() {
    const fixture = await createOrgWithRule(server);
    await postCheckIn(fixture, 'in', `${MONDAY}T09:00`);
    server.clock.setTime(WEDNESDAY_NOON);
    return fixture;
  }

  it('is suggested to the member for a problem day', async () => {
    const { org, member } = await createOrgWithMissingOut();

    const { body } = await member.get(`${org.path}/members/${member.id}/attendance-days/${MONDAY}`);

    expect(body.suggestedCorrection.values).toEqual(OUT_CORRECTION);
  });

  it('completes a past day once approved', async () => {
    const fixture = await createOrgWithMissingOut();

    await decideBuiltInRequest(fixture, 'correction', OUT_CORRECTION);

    expect(await getDay(fixture, MONDAY)).toMatchObject({ flags: ['normal'], workedMinutes: 540 });
  });

  it('supersedes a check-in with a later time', async () => {
    const fixture = await createOrgWithRule(server);
    await postCheckIn(fixture, 'in', `${MONDAY}T11:00`);

    const { id } = await decideBuiltInRequest(fixture, 'correction', {
      date: MONDAY,
      kind: 'in',
      time: '08:50',
    });

    expect((await getDay(fixture, MONDAY)).checkIns).toMatchObject([
      { requestId: id, result: 'normal' },
    ]);
  });

  it('puts the Out of a night shift on the next morning', async () => {
    const fixture = await createOrgWithRule(server, { startTime: '22:00', endTime: '06:00' });
    server.clock.setTime(WEDNESDAY_NOON);

    await decideBuiltInRequest(fixture, 'correction', { ...OUT_CORRECTION, time: '06:00' });

    expect((await getDay(fixture, MONDAY)).checkIns).toMatchObject([
      { at: `${TUESDAY}T06:00:00.000Z` },
    ]);
  });

  it('is refused for a future time', async () => {
    const fixture = await createOrgWithRule(server);
    const template = await getBuiltInTemplate(fixture, 'correction');

    const { body } = await postRequest(fixture.member, template, {
      ...OUT_CORRECTION,
      reason: 'Forgot',
    });

    expect(body.code).toBe('correction_in_future');
  });

  it('does not block the deletion of its org, nor do leave and closed periods', async () => {
    const fixture = await createOrgWithMissingOut();
    await decideBuiltInRequest(fixture, 'correction', OUT_CORRECTION);
    await approveLeave(fixture, 'full', TUESDAY);
    await fixture.admin.patch(fixture.rule.path, { radiusM: 200 });

    const result = await server.db
      .deleteFrom('orgs')
      .where('id', '=', fixture.org.id)
      .executeTakeFirst();

    expect(result.numDeletedRows).toBe(1n);
  });
});
