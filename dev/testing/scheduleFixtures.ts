import { ORG, PEER, USER } from './fixtures';

/** A timestamp on January `day`, 2027 in the zone of the test run. */
export function buildTimestamp(day, time) {
  return new Date(`2027-01-${day}T${time}`).toISOString();
}

export function buildRange(startTime, endTime, day = 12) {
  return { startAt: buildTimestamp(day, startTime), endAt: buildTimestamp(day, endTime) };
}

export const ROOM = { id: 'room-a', orgId: ORG.id, name: 'Room A', capacity: 8 };
export const OTHER_ROOM = { ...ROOM, id: 'room-b', name: 'Room B' };
export const DAILY = {
  seriesId: '6ba7b810-9dad-11d1-80b4-00c04fd430c8',
  frequency: 'daily',
  until: '2027-01-14',
};

export const EVENT = {
  ...buildRange('10:00', '11:00'),
  id: 'event-1',
  orgId: ORG.id,
  title: 'Review',
  allDay: null,
  timeZone: 'UTC',
  ownerId: USER.id,
  owner: USER,
  attendeeIds: [],
  attendees: [],
  roomId: null,
  roomName: null,
  location: null,
  remindMinutes: 10,
  recurrence: null,
  occurrenceIndex: 0,
  ownResponse: 'accepted',
  canEdit: true,
};

export const INVITATION = {
  ...EVENT,
  ownerId: PEER.id,
  owner: PEER,
  attendeeIds: [USER.id],
  attendees: [{ user: USER, response: 'pending' }],
  ownResponse: 'pending',
  canEdit: false,
};
