import { describe, expect, it } from 'vitest';
import { listNotificationTitles } from '../support/affairs.js';
import { listFieldValues } from '../support/hr.js';
import {
  buildTime,
  createOrgWithEvent,
  createOrgWithRoom,
  listEvents,
  postEvent,
} from '../support/schedule.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Four daily occurrences in a room, from January 5 to 8. */
async function createOrgWithSeries() {
  const fixture = await createOrgWithEvent(server, {
    recurrence: { frequency: 'daily', until: '2027-01-08' },
  });
  return { ...fixture, occurrences: await listEvents(fixture.owner, fixture.org) };
}

function listEventValues({ org, attendee }, fieldName) {
  return listFieldValues(attendee, `${org.path}/events`, fieldName);
}

/** Each start as `MM-DDTHH:mm` in UTC. */
async function listStarts(fixture) {
  return (await listEventValues(fixture, 'startAt')).map((startAt) => startAt.slice(5, 16));
}

describe('creation', () => {
  it('keeps 09:00 in Europe/Berlin across the start of daylight saving time', async () => {
    const fixture = await createOrgWithEvent(server, {
      startAt: '2027-03-22T09:00:00+01:00',
      endAt: '2027-03-22T10:00:00+01:00',
      timeZone: 'Europe/Berlin',
      recurrence: { frequency: 'weekly', until: '2027-03-29' },
    });

    expect(await listEventValues(fixture, 'startAt')).toEqual([
      '2027-03-22T08:00:00.000Z',
      '2027-03-29T07:00:00.000Z',
    ]);
  });

  it('repeats the 31st on the last day of a shorter month', async () => {
    const fixture = await createOrgWithEvent(server, {
      ...buildTime('10:00', '11:00', '2027-01-31'),
      recurrence: { frequency: 'monthly', until: '2027-03-31' },
    });

    expect(await listStarts(fixture)).toEqual(['01-31T10:00', '02-28T10:00', '03-31T10:00']);
  });

  it('keeps an all-day occurrence on one date when daylight saving time skips midnight', async () => {
    const fixture = await createOrgWithEvent(server, {
      allDay: { startDate: '2027-09-04', endDate: '2027-09-04' },
      timeZone: 'America/Santiago',
      recurrence: { frequency: 'daily', until: '2027-09-06' },
    });

    expect(await listEventValues(fixture, 'allDay')).toEqual(
      ['2027-09-04', '2027-09-05', '2027-09-06'].map((date) => ({
        startDate: date,
        endDate: date,
      })),
    );
  });

  it('derives the id of an occurrence from seriesId and its index', async () => {
    const seriesId = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';
    const fixture = await createOrgWithEvent(server, {
      recurrence: { seriesId, frequency: 'daily', until: '2027-01-06' },
    });

    expect(await listEventValues(fixture, 'id')).toEqual([
      fixture.event.id,
      'b04965e6-a9bb-591f-8f8a-1adcb2c8dc39',
    ]);
  });

  it('accepts 366 occurrences', async () => {
    const recurrence = { frequency: 'daily', until: '2028-01-05' };

    expect((await postEvent(await createOrgWithRoom(server), { recurrence })).status).toBe(201);
  });

  it.each([
    ['2028-01-06', 'too_many_occurrences'],
    ['9999-12-31', 'too_many_occurrences'],
    ['2027-01-04', 'until_before_start'],
  ])('refuses a daily event until %s with %s', async (until, code) => {
    const response = await postEvent(await createOrgWithRoom(server), {
      recurrence: { frequency: 'daily', until },
    });

    expect(response.body).toMatchObject({ status: 400, code });
  });

  it('sends one invitation for a series', async () => {
    const { attendee } = await createOrgWithSeries();

    expect(await listNotificationTitles(attendee)).toHaveLength(1);
  });
});

describe('scopes', () => {
  it.each([
    ['', ['Review', 'Demo', 'Review', 'Review']],
    ['/following', ['Review', 'Demo', 'Demo', 'Demo']],
  ])('edits {event}%s', async (suffix, expectedTitles) => {
    const fixture = await createOrgWithSeries();

    await fixture.owner.patch(fixture.occurrences[1].path + suffix, { title: 'Demo' }).expect(200);

    expect(await listEventValues(fixture, 'title')).toEqual(expectedTitles);
  });

  it.each([
    ['', [0, 2, 3]],
    ['/following', [0]],
  ])('deletes {event}%s', async (suffix, expectedIndexes) => {
    const fixture = await createOrgWithSeries();

    await fixture.owner.delete(fixture.occurrences[1].path + suffix).expect(204);

    expect(await listEventValues(fixture, 'occurrenceIndex')).toEqual(expectedIndexes);
  });

  it.each([
    ['', ['pending', 'pending', 'declined', 'pending']],
    ['/following', ['pending', 'pending', 'declined', 'declined']],
  ])('declines {event}%s', async (suffix, expectedResponses) => {
    const fixture = await createOrgWithSeries();

    await fixture.attendee.put(`${fixture.occurrences[2].path}${suffix}/response`, {
      response: 'declined',
    });

    expect(await listEventValues(fixture, 'ownResponse')).toEqual(expectedResponses);
  });

  it('ends a truncated series on its last occurrence', async () => {
    const { owner, event, occurrences } = await createOrgWithSeries();

    await owner.delete(`${occurrences[2].path}/following`);

    expect((await owner.get(event.path)).body.recurrence.until).toBe('2027-01-06');
  });

  it('does not restore a deleted occurrence when the series moves', async () => {
    const fixture = await createOrgWithSeries();
    await fixture.owner.delete(fixture.occurrences[2].path);

    await fixture.owner.patch(`${fixture.event.path}/following`, buildTime('14:00', '15:00'));

    expect(await listStarts(fixture)).toEqual(['01-05T14:00', '01-06T14:00', '01-08T14:00']);
  });

  it('moves a series onto the room slots that it vacates', async () => {
    const fixture = await createOrgWithSeries();

    await fixture.owner
      .patch(`${fixture.event.path}/following`, buildTime('10:00', '11:00', '2027-01-06'))
      .expect(200);

    expect(await listStarts(fixture)).toEqual([
      '01-06T10:00',
      '01-07T10:00',
      '01-08T10:00',
      '01-09T10:00',
    ]);
  });

  it('links a change to an occurrence that the recipient attends', async () => {
    const { admin, owner, event, occurrences } = await createOrgWithSeries();
    await owner.patch(occurrences[2].path, { attendeeIds: [admin.id] });

    await owner.patch(`${event.path}/following`, { location: 'Annex' });

    const links = await listFieldValues(admin, '/me/notifications', 'link');
    expect(links.filter((link) => link.includes('/events/'))).toEqual([
      occurrences[2].path,
      occurrences[2].path,
    ]);
  });
});

describe('changing the recurrence', () => {
  const WEEKLY = { frequency: 'weekly', until: '2027-01-14' };

  it.each([
    [WEEKLY, ['01-05T10:00', '01-06T10:00', '01-13T10:00']],
    [null, ['01-05T10:00', '01-06T10:00']],
  ])('replaces the following occurrences for %j', async (recurrence, expectedStarts) => {
    const fixture = await createOrgWithSeries();

    await fixture.owner
      .patch(`${fixture.occurrences[1].path}/following`, { recurrence })
      .expect(200);

    expect(await listStarts(fixture)).toEqual(expectedStarts);
  });

  it('turns a single event into a series', async () => {
    const fixture = await createOrgWithEvent(server);

    await fixture.owner.patch(fixture.event.path, { recurrence: WEEKLY }).expect(200);

    expect(await listStarts(fixture)).toEqual(['01-05T10:00', '01-12T10:00']);
  });

  it('returns 400 for a single occurrence', async () => {
    const { owner, event } = await createOrgWithSeries();

    expect((await owner.patch(event.path, { recurrence: WEEKLY })).status).toBe(400);
  });
});
