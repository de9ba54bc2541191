import { expect, it } from 'vitest';
import { listAuditActions, listNotificationTitles } from '../support/affairs.js';
import {
  approveLeave,
  createOrgWithRule,
  decideBuiltInRequest,
  getDay,
  MONDAY,
  postCheckIn,
  TUESDAY,
} from '../support/attendance.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createOrgWithApprovedLeave(portion = 'full') {
  const fixture = await createOrgWithRule(server);
  return { ...fixture, request: await approveLeave(fixture, portion, MONDAY) };
}

function postRevocation({ admin, request }) {
  return admin.post(`${request.path}/revocation`, { comment: 'Trip cancelled' });
}

it('rejects the request with a history entry', async () => {
  const fixture = await createOrgWithApprovedLeave();

  const { body } = await postRevocation(fixture);

  expect(body).toMatchObject({
    state: 'rejected',
    history: [
      { action: 'approve' },
      { action: 'revoke', userId: fixture.admin.id, comment: 'Trip cancelled' },
    ],
  });
});

it('makes a past day without check-ins missing', async () => {
  const fixture = await createOrgWithApprovedLeave();
  server.clock.setTime(`${TUESDAY}T12:00Z`);

  await postRevocation(fixture);

  expect((await getDay(fixture, MONDAY)).flags).toEqual(['missing']);
});

it('makes an In at 12:58 late once its morning leave is revoked', async () => {
  const fixture = await createOrgWithApprovedLeave('morning');
  await postCheckIn(fixture, 'in', `${MONDAY}T12:58`);

  await postRevocation(fixture);

  expect((await getDay(fixture, MONDAY)).checkIns).toMatchObject([{ result: 'late' }]);
});

it('keeps the leave of an overlapping request', async () => {
  const fixture = await createOrgWithApprovedLeave('morning');
  await approveLeave(fixture, 'afternoon', MONDAY, TUESDAY);

  await postRevocation(fixture);

  expect((await getDay(fixture, MONDAY)).leavePortion).toBe('afternoon');
});

it('notifies the requester', async () => {
  const fixture = await createOrgWithApprovedLeave();

  await postRevocation(fixture);

  expect(await listNotificationTitles(fixture.member)).toContain(
    'Your approved request was revoked',
  );
});

it('writes an audit entry', async () => {
  const fixture = await createOrgWithApprovedLeave();

  await postRevocation(fixture);

  expect(await listAuditActions(server, fixture.org, 'attendance')).toContain('leave_revoked');
});

it('applies only one of two parallel revocations', async () => {
  const fixture = await createOrgWithApprovedLeave();

  const responses = await Promise.all([postRevocation(fixture), postRevocation(fixture)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('refuses an approved correction', async () => {
  const fixture = await createOrgWithRule(server);
  const values = { date: MONDAY, kind: 'in', time: '07:30' };
  const request = await decideBuiltInRequest(fixture, 'correction', values);

  const { body } = await postRevocation({ ...fixture, request });

  expect(body.code).toBe('approval_not_revocable');
});

it.each([
  ['admin', true],
  ['member', false],
])('gives the %s canRevoke %s', async (callerName, canRevoke) => {
  const fixture = await createOrgWithApprovedLeave();

  expect((await fixture[callerName].get(fixture.request.path)).body).toMatchObject({ canRevoke });
});
