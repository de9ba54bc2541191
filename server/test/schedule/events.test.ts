import { describe, expect, it } from 'vitest';
import { listNotificationTitles } from '../support/affairs.js';
import { connectSocket, createUser } from '../support/clients.js';
import { listFieldValues } from '../support/hr.js';
import { updateMembership } from '../support/orgs.js';
import {
  buildTime,
  createEvent,
  createOrgWithEvent,
  createOrgWithRoom,
  listEvents,
  postEvent,
} from '../support/schedule.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const TRIP = {
  allDay: { startDate: '2027-01-05', endDate: '2027-01-06' },
  timeZone: 'Pacific/Auckland',
};
const INVITATION_TITLE = 'Ben Member invited you to an event';

describe('creation and editing', () => {
  it.each([
    [buildTime('10:00', '10:00'), 'end_before_start'],
    [buildTime('10:00', '09:00'), 'end_before_start'],
    [{ allDay: { startDate: '2027-01-05', endDate: '2027-01-04' } }, 'end_before_start'],
    [{ endAt: '9999-12-31T23:59:59-12:00' }, 'event_too_long'],
    [{ startAt: '0000-01-01T00:00:00Z' }, 'validation_failed'],
    [{ endAt: undefined }, 'validation_failed'],
    [{ title: ' ' }, 'validation_failed'],
    [{ location: 'a\0' }, 'validation_failed'],
    [{ remindMinutes: 1e12 }, 'validation_failed'],
    [{ timeZone: 'Mars/Olympus' }, 'validation_failed'],
  ])('returns 400 for %j', async (fields, code) => {
    const response = await postEvent(await createOrgWithRoom(server), fields);

    expect(response.body).toMatchObject({ status: 400, code });
  });

  it('returns 400 when an update moves only the start past the end', async () => {
    const { owner, event } = await createOrgWithEvent(server);

    const response = await owner.patch(event.path, { startAt: '2027-01-05T12:00:00Z' });

    expect(response.body.code).toBe('end_before_start');
  });

  it('returns 404 for an attendee outside the org', async () => {
    const { owner, event } = await createOrgWithEvent(server);
    const outsider = await createUser(server);

    expect((await owner.patch(event.path, { attendeeIds: [outsider.id] })).status).toBe(404);
  });

  it('returns 409 for the id of an existing event', async () => {
    const { event } = await createOrgWithEvent(server);

    const response = await postEvent(await createOrgWithRoom(server), { id: event.id });

    expect(response.status).toBe(409);
  });

  it('keeps the fields that an update omits', async () => {
    const fields = { ...TRIP, location: 'Hamburg', remindMinutes: 15 };
    const { owner, attendee, event } = await createOrgWithEvent(server, fields);

    const { body } = await owner.patch(event.path, { title: 'Fair' });

    expect(body).toMatchObject({
      ...fields,
      title: 'Fair',
      roomName: 'Room A',
      attendeeIds: [attendee.id],
    });
  });

  it('deletes the schedule with its org', async () => {
    const recurrence = { frequency: 'daily', until: '2027-01-07' };
    const { org, admin } = await createOrgWithEvent(server, { recurrence });

    await admin.delete(org.path, { name: org.name }).query({ name: org.name }).expect(204);

    expect(
      await server.db.selectFrom('events').select('id').where('orgId', '=', org.id).execute(),
    ).toEqual([]);
  });
});

describe('listing', () => {
  it.each([
    ['2027-01-04', '-11:00', 0],
    ['2027-01-05', '+14:00', 1],
    ['2027-01-06', '-11:00', 1],
    ['2027-01-07', '+14:00', 0],
  ])('on %s at offset %s lists %i all-day events', async (date, offset, expectedCount) => {
    const { org, owner } = await createOrgWithEvent(server, TRIP);
    const range = { from: `${date}T00:00:00${offset}`, to: `${date}T23:59:59${offset}` };

    expect(await listEvents(owner, org, range)).toHaveLength(expectedCount);
  });

  it('includes a multi-day event that started before the range', async () => {
    const { org, owner } = await createOrgWithEvent(server, { endAt: '2027-03-01T10:00:00Z' });

    expect(await listEvents(owner, org, { from: '2027-02-20T00:00:00Z' })).toHaveLength(1);
  });

  it('pages by start time', async () => {
    const fixture = await createOrgWithEvent(server);
    await createEvent(fixture, { title: 'Breakfast', ...buildTime('08:00', '09:00') });
    const path = `${fixture.org.path}/events`;

    const { body } = await fixture.owner.get(`${path}?limit=1`);

    expect(
      await listFieldValues(fixture.owner, path, 'title', { cursor: body.nextCursor }),
    ).toEqual(['Review']);
  });
});

describe('access', () => {
  it.each(['', '/ics'])('returns 404 to an uninvolved admin for {event}%s', async (suffix) => {
    const { admin, event } = await createOrgWithEvent(server);

    expect((await admin.get(event.path + suffix)).status).toBe(404);
  });

  it('omits the events of others from the list', async () => {
    const { org, admin } = await createOrgWithEvent(server);

    expect(await listEvents(admin, org)).toEqual([]);
  });

  it.each(['patch', 'delete'])('returns 403 to an attendee for %s', async (method) => {
    const { attendee, event } = await createOrgWithEvent(server);

    expect((await attendee[method](event.path)).status).toBe(403);
  });
});

describe('responses', () => {
  it.each(['accepted', 'declined'])('shows the response %s to the owner', async (response) => {
    const { owner, attendee, event } = await createOrgWithEvent(server);

    await attendee.put(`${event.path}/response`, { response }).expect(200);

    expect((await owner.get(event.path)).body.attendees).toMatchObject([{ response }]);
  });

  it('returns 403 when the owner responds', async () => {
    const { owner, event } = await createOrgWithEvent(server);

    expect((await owner.put(`${event.path}/response`, { response: 'declined' })).status).toBe(403);
  });

  it.each([
    [{ title: 'Renamed', ...buildTime('10:00', '11:00') }, 'accepted'],
    [buildTime('12:00', '13:00'), 'pending'],
  ])('after the edit %j has the response %s', async (changes, response) => {
    const { owner, attendee, event } = await createOrgWithEvent(server);
    await attendee.put(`${event.path}/response`, { response: 'accepted' });

    expect((await owner.patch(event.path, changes)).body.attendees).toMatchObject([{ response }]);
  });
});

describe('notifications', () => {
  it('states the start of an invitation in the zone of its recipient', async () => {
    const fixture = await createOrgWithRoom(server);
    await fixture.attendee.patch('/me', { timeZone: 'Asia/Shanghai' });

    const event = await createEvent(fixture);

    expect((await fixture.attendee.get('/me/notifications')).body.items).toMatchObject([
      { body: { en: 'Review · Tue, Jan 5 18:00', zh: 'Review · 1月5日 18:00' }, link: event.path },
    ]);
  });

  it.each([
    [buildTime('12:00', '13:00'), ['Ben Member changed an event', INVITATION_TITLE]],
    [{ attendeeIds: [] }, [INVITATION_TITLE, 'Ben Member removed you from an event']],
    [{ remindMinutes: 5 }, [INVITATION_TITLE]],
  ])('after the edit %j has sent %j', async (changes, expectedTitles) => {
    const { owner, attendee, event } = await createOrgWithEvent(server);

    await owner.patch(event.path, changes).expect(200);

    expect(await listNotificationTitles(attendee)).toEqual(expectedTitles);
  });

  it('links a cancellation to the day of the event', async () => {
    const { org, owner, attendee, event } = await createOrgWithEvent(server);

    await owner.delete(event.path).expect(204);

    expect(await listFieldValues(attendee, '/me/notifications', 'link')).toContain(
      `${org.path}/schedule/2027-01-05`,
    );
  });

  it('notifies the owner once of a repeated response', async () => {
    const { owner, attendee, event } = await createOrgWithEvent(server);

    await attendee.put(`${event.path}/response`, { response: 'declined' });
    await attendee.put(`${event.path}/response`, { response: 'declined' });

    expect(await listNotificationTitles(owner)).toEqual(['Cleo Member declined your invitation']);
  });

  it('sends nothing to an attendee who has left', async () => {
    const { org, owner, attendee, event } = await createOrgWithEvent(server);
    await updateMembership(server, org, attendee, { status: 'left' });
    const socket = await connectSocket(attendee);

    await owner.patch(event.path, buildTime('12:00', '13:00')).expect(200);

    expect(await socket.listEvents('resource:changed')).toEqual([]);
    await updateMembership(server, org, attendee, { status: 'active' });
    expect(await listNotificationTitles(attendee)).toEqual([INVITATION_TITLE]);
  });

  it.each([
    ['attendee', ['events', 'notifications', 'room-bookings']],
    ['admin', ['room-bookings']],
  ])('publishes to the %s a change of %j', async (role, expectedResources) => {
    const fixture = await createOrgWithEvent(server);
    const socket = await connectSocket(fixture[role]);

    await fixture.owner.delete(fixture.event.path);

    await expect
      .poll(async () =>
        (await socket.listEvents('resource:changed')).map(({ resource }) => resource).sort(),
      )
      .toEqual(expectedResources);
  });
});
