import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { createOrgWithEvent } from '../support/schedule.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const TRIP = {
  allDay: { startDate: '2027-01-05', endDate: '2027-01-06' },
  timeZone: 'Pacific/Auckland',
};

async function parseExport(user, path) {
  const { text } = await user.get(`${path}/ics`).expect('Content-Type', /^text\/calendar/);
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map((component) => {
    const { uid, summary, location, startDate, endDate } = new ICAL.Event(component);
    return { uid, summary, location, start: startDate.toString(), end: endDate.toString() };
  });
}

it('round-trips the time and text with reserved characters', async () => {
  const title = `Q1; plan, a\\b\nEND:VEVENT ${'发布会🎉'.repeat(20)}`;
  const { attendee, event } = await createOrgWithEvent(server, { title, location: 'Floor 2' });

  expect(await parseExport(attendee, event.path)).toEqual([
    {
      uid: event.id,
      summary: title,
      location: 'Room A, Floor 2',
      start: '2027-01-05T10:00:00Z',
      end: '2027-01-05T11:00:00Z',
    },
  ]);
});

it('writes an all-day event as dates with an exclusive end', async () => {
  const { owner, event } = await createOrgWithEvent(server, TRIP);

  expect(await parseExport(owner, event.path)).toMatchObject([
    { start: '2027-01-05', end: '2027-01-07' },
  ]);
});

it('writes each of the following occurrences', async () => {
  const recurrence = { frequency: 'weekly', until: '2027-01-12' };
  const { owner, event } = await createOrgWithEvent(server, { recurrence });

  expect(await parseExport(owner, `${event.path}/following`)).toMatchObject([
    { start: '2027-01-05T10:00:00Z' },
    { start: '2027-01-12T10:00:00Z' },
  ]);
});
