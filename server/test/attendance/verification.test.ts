import { expect, it } from 'vitest';
import { listAuditActions, listNotificationTitles } from '../support/affairs.js';
import { createOrgWithRule, getDay, MONDAY, postCheckIn, TUESDAY } from '../support/attendance.js';
import { listFieldValues } from '../support/hr.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const CAPTURED_AT = `${MONDAY}T08:55:00.000Z`;

async function createOfflineCheckIn(receivedTime = `${MONDAY}T10:00`) {
  const fixture = await createOrgWithRule(server);
  const { body: checkIn } = await postCheckIn(fixture, 'in', receivedTime, {
    capturedAt: CAPTURED_AT,
  });
  return {
    ...fixture,
    checkIn,
    acceptancePath: `${fixture.org.path}/check-ins/${checkIn.id}/acceptance`,
  };
}

it('evaluates an offline check-in at its captured time and stores the received time', async () => {
  const { checkIn } = await createOfflineCheckIn(`${TUESDAY}T10:00`);

  expect(checkIn).toMatchObject({
    workDate: MONDAY,
    at: CAPTURED_AT,
    receivedAt: `${TUESDAY}T10:00:00.000Z`,
    result: 'normal',
  });
});

it.each([{ capturedAt: CAPTURED_AT }, { isMocked: true }])(
  'reports a check-in with %j as unverified',
  async (fields) => {
    const fixture = await createOrgWithRule(server);

    await postCheckIn(fixture, 'in', `${MONDAY}T09:00`, fields);

    expect((await getDay(fixture, MONDAY)).flags).toEqual(['unverified']);
  },
);

it.each([`${MONDAY}T18:00:00Z`, '2026-01-01T09:00:00Z'])(
  'refuses the captured time %s',
  async (capturedAt) => {
    const { body } = await postCheckIn(await createOrgWithRule(server), 'out', `${MONDAY}T17:00`, {
      capturedAt,
    });

    expect(body).toMatchObject({ status: 400, code: 'captured_time_invalid' });
  },
);

it('keeps a later check-in when an earlier offline one arrives after it', async () => {
  const fixture = await createOrgWithRule(server);
  await postCheckIn(fixture, 'in', `${MONDAY}T09:30`);

  const { body } = await postCheckIn(fixture, 'in', `${MONDAY}T10:00`, { capturedAt: CAPTURED_AT });

  expect(body.isSuperseded).toBe(true);
});

it('notifies the admins once while check-ins of a date are unverified', async () => {
  const { org, admin, otherMember } = await createOfflineCheckIn();

  await postCheckIn({ org, member: otherMember }, 'in', `${MONDAY}T10:00`, { isMocked: true });

  expect(await listNotificationTitles(admin)).toEqual(['Unverified check-ins need review']);
});

it('reports an accepted check-in as normal', async () => {
  const fixture = await createOfflineCheckIn();

  await fixture.admin.post(fixture.acceptancePath).expect(200);

  expect((await getDay(fixture, MONDAY)).flags).toEqual(['normal']);
});

it('audits parallel acceptances once', async () => {
  const { org, admin, acceptancePath } = await createOfflineCheckIn();

  await Promise.all([admin.post(acceptancePath), admin.post(acceptancePath)]);

  expect(await listAuditActions(server, org, 'attendance')).toEqual([
    'check_in_accepted',
    'rule_created',
  ]);
});

it('notifies the member of an acceptance with a link to the day', async () => {
  const { org, admin, member, acceptancePath } = await createOfflineCheckIn();

  await admin.post(acceptancePath);

  expect(await listFieldValues(member, '/me/notifications', 'link')).toEqual([
    `${org.path}/attendance-days/${member.id}/${MONDAY}`,
  ]);
});

it('returns 404 for accepting a check-in of another org', async () => {
  const { checkIn } = await createOfflineCheckIn();
  const { org, admin } = await createOrgWithRule(server);

  expect((await admin.post(`${org.path}/check-ins/${checkIn.id}/acceptance`)).status).toBe(404);
});
