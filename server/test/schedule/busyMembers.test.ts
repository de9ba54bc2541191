import { describe, expect, it } from 'vitest';
import { buildTime, createOrgWithEvent, createOrgWithRoom } from '../support/schedule.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const WEEKLY = { frequency: 'weekly', until: '2027-01-26' };

/** Checks `attendee` for 10:30 to 11:30 on January 5, unless `query` says otherwise. */
async function getBusyMembers(caller, { org, attendee }, query = {}) {
  const range = { from: '2027-01-05T10:30:00Z', to: '2027-01-05T11:30:00Z' };
  const { body } = await caller
    .get(`${org.path}/busy-members`)
    .query({ userIds: attendee.id, ...range, ...query })
    .expect(200);
  return body;
}

it('returns a busy member without details of their event', async () => {
  const fixture = await createOrgWithEvent(server);

  expect(await getBusyMembers(fixture.admin, fixture)).toEqual({
    userIds: [fixture.attendee.id],
    firstDate: '2027-01-05',
  });
});

it('ignores an event that ends when the range starts', async () => {
  const fixture = await createOrgWithEvent(server);

  const { userIds } = await getBusyMembers(fixture.admin, fixture, { from: fixture.event.endAt });

  expect(userIds).toEqual([]);
});

it('ignores a declined event', async () => {
  const fixture = await createOrgWithEvent(server);
  await fixture.attendee.put(`${fixture.event.path}/response`, { response: 'declined' });

  expect((await getBusyMembers(fixture.admin, fixture)).userIds).toEqual([]);
});

it('ignores the events of another org', async () => {
  const { attendee } = await createOrgWithEvent(server);
  const { org, admin } = await createOrgWithRoom(server);

  expect((await getBusyMembers(admin, { org, attendee })).userIds).toEqual([]);
});

it.each([
  ['UTC', 0],
  ['Pacific/Kiritimati', 1],
])(
  'for an all-day event on January 6 in the zone %s returns %i ids',
  async (timeZone, expectedCount) => {
    const allDay = { startDate: '2027-01-06', endDate: '2027-01-06' };
    const fixture = await createOrgWithEvent(server, { allDay });

    const { userIds } = await getBusyMembers(fixture.admin, fixture, { timeZone });

    expect(userIds).toHaveLength(expectedCount);
  },
);

it.each([
  ['owner', 0],
  ['admin', 1],
])('with excludedEventId from the %s returns %i ids', async (role, expectedCount) => {
  const fixture = await createOrgWithEvent(server);

  const { userIds } = await getBusyMembers(fixture[role], fixture, {
    excludedEventId: fixture.event.id,
  });

  expect(userIds).toHaveLength(expectedCount);
});

describe('a series', () => {
  it('returns the date of a later occurrence that conflicts', async () => {
    const fixture = await createOrgWithEvent(server, buildTime('10:00', '11:00', '2027-01-19'));

    expect((await getBusyMembers(fixture.admin, fixture, WEEKLY)).firstDate).toBe('2027-01-19');
  });

  it('ignores an event between two occurrences', async () => {
    const fixture = await createOrgWithEvent(server, buildTime('10:00', '11:00', '2027-01-20'));

    expect((await getBusyMembers(fixture.admin, fixture, WEEKLY)).userIds).toEqual([]);
  });

  it('ignores the occurrences that follow excludedEventId', async () => {
    const fixture = await createOrgWithEvent(server, { recurrence: WEEKLY });
    const query = { ...WEEKLY, excludedEventId: fixture.event.id };

    expect((await getBusyMembers(fixture.owner, fixture, query)).userIds).toEqual([]);
  });
});
