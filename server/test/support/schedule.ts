import { postRecord } from './hr.js';
import { createOrgWithMembers } from './orgs.js';

/** `startTime` and `endTime` are `HH:mm` in UTC. */
export function buildTime(startTime, endTime, date = '2027-01-05') {
  return { startAt: `${date}T${startTime}:00.000Z`, endAt: `${date}T${endTime}:00.000Z` };
}

export async function createOrgWithRoom(server) {
  const { org, admin, member: owner, otherMember: attendee } = await createOrgWithMembers(server);
  const room = await postRecord({ org, admin }, 'rooms', { name: 'Room A', capacity: 8 });
  return { org, admin, owner, attendee, room };
}

/** Returns the supertest request for an event of `owner`, by default 10:00 to 11:00 with `attendee`. */
export function postEvent({ org, owner, attendee }, fields = {}) {
  return owner.post(`${org.path}/events`, {
    title: 'Review',
    attendeeIds: [attendee.id],
    ...buildTime('10:00', '11:00'),
    ...fields,
  });
}

function addPath(event) {
  return { ...event, path: `/orgs/${event.orgId}/events/${event.id}` };
}

export async function createEvent(fixture, fields) {
  return addPath((await postEvent(fixture, fields).expect(201)).body);
}

export async function listEvents(user, org, query = {}) {
  const { body } = await user.get(`${org.path}/events`).query(query).expect(200);
  return body.items.map(addPath);
}

export async function createOrgWithEvent(server, fields) {
  const fixture = await createOrgWithRoom(server);
  return { ...fixture, event: await createEvent(fixture, { roomId: fixture.room.id, ...fields }) };
}
