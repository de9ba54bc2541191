import { expect, it } from 'vitest';
import {
  buildTime,
  createEvent,
  createOrgWithEvent,
  createOrgWithRoom,
} from '../support/schedule.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function leaveOrg(org, user) {
  return user.delete(`${org.path}/membership`).expect(204);
}

it('makes the successor the owner of a future booking', async () => {
  const { org, admin, owner, attendee, event } = await createOrgWithEvent(server);

  await leaveOrg(org, owner);

  expect((await admin.get(event.path)).body).toMatchObject({
    ownerId: admin.id,
    attendeeIds: [attendee.id],
  });
});

it.each([
  ['a personal event', { attendeeIds: [] }],
  ['a past event', buildTime('10:00', '11:00', '2027-01-01')],
])('gives the successor no access to %s', async (_description, fields) => {
  const fixture = await createOrgWithRoom(server);
  const event = await createEvent(fixture, fields);

  await leaveOrg(fixture.org, fixture.owner);

  expect((await fixture.admin.get(event.path)).status).toBe(404);
});

it('removes a former member from the attendees of a future event', async () => {
  const { org, owner, attendee, event } = await createOrgWithEvent(server);

  await leaveOrg(org, attendee);

  expect((await owner.get(event.path)).body.attendeeIds).toEqual([]);
});

it('shows an admin only the number of future events', async () => {
  const { org, admin, owner } = await createOrgWithEvent(server);

  const { body } = await admin.get(`${org.path}/members/${owner.id}/holdings`);

  expect(body.holdings).toEqual([{ kind: 'events', count: 1, names: [] }]);
});
