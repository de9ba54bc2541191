import { expect, it } from 'vitest';
import { listFieldValues } from '../support/hr.js';
import { updateMembership } from '../support/orgs.js';
import {
  buildTime,
  createEvent,
  createOrgWithEvent,
  createOrgWithRoom,
} from '../support/schedule.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function listReminderTitles(user) {
  return listFieldValues(user, '/me/reminders', 'title');
}

it.each([
  ['owner', ['Review']],
  ['attendee', ['Review']],
  ['admin', []],
])('lists for the %s %j', async (role, expectedTitles) => {
  const fixture = await createOrgWithEvent(server, { remindMinutes: 0 });

  expect(await listReminderTitles(fixture[role])).toEqual(expectedTitles);
});

it('orders the events of all orgs by reminder time', async () => {
  const { attendee } = await createOrgWithEvent(server, { remindMinutes: 10 });
  const { org, owner } = await createOrgWithRoom(server);
  await attendee.post('/orgs/join', { inviteCode: org.inviteCode });

  await createEvent(
    { org, owner, attendee },
    { title: 'Lunch', remindMinutes: 180, ...buildTime('12:00', '13:00') },
  );

  expect(await listReminderTitles(attendee)).toEqual(['Lunch', 'Review']);
});

it.each([
  [
    'is declined',
    ({ attendee, event }) => attendee.put(`${event.path}/response`, { response: 'declined' }),
  ],
  ['is deleted', ({ owner, event }) => owner.delete(event.path)],
  ['has no reminder', ({ owner, event }) => owner.patch(event.path, { remindMinutes: null })],
  ['has ended', ({ event }) => server.clock.setTime(event.endAt)],
  [
    'is in a former org',
    ({ org, attendee }) => updateMembership(server, org, attendee, { status: 'left' }),
  ],
])('omits an event that %s', async (_description, applyChange) => {
  const fixture = await createOrgWithEvent(server, { remindMinutes: 10 });

  await applyChange(fixture);

  expect(await listReminderTitles(fixture.attendee)).toEqual([]);
});
