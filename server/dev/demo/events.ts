import { DateTime } from 'luxon';
import type { ServerContext } from '../../src/context.js';
import { respondToEvent } from '../../src/modules/events/participants.js';
import type { NewEvent, NewRecurrence } from '../../src/modules/events/schemas.js';
import { createEvent } from '../../src/modules/events/service.js';
import { createRoom } from '../../src/modules/rooms/service.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { DEMO_ORGS, type DemoOrg, type DemoPerson } from './people.js';

interface DemoEvent extends Pick<NewEvent, 'title' | 'location'> {
  org?: DemoOrg;
  owner: DemoPerson;
  /** Days are counted from today. An event without hours is all-day. */
  time: { day: number; hours: [start: number, end: number] } | { day: number; lastDay: number };
  room?: string;
  frequency?: NewRecurrence['frequency'];
  attendees?: Partial<Record<'accepted' | 'declined' | 'pending', DemoPerson[]>>;
}

const CREATION_MINUTES_AGO = 8 * MINUTES_PER_DAY;

const DEMO_ROOMS: [org: DemoOrg, name: string, capacity: number][] = [
  ['company', 'Room A', 10],
  ['company', 'Room B', 4],
  ['company', 'Workshop', 20],
  ['school', 'Library', 24],
  ['school', 'Assembly hall', 200],
];

const DEMO_EVENTS: DemoEvent[] = [
  {
    title: 'Stand-up',
    owner: 'leo',
    time: { day: -7, hours: [9, 9.5] },
    frequency: 'daily',
    attendees: { accepted: ['maya', 'wei', 'ivy', 'sofia'] },
  },
  {
    title: 'Launch review',
    owner: 'maya',
    time: { day: 0, hours: [11, 12] },
    room: 'Room A',
    attendees: { accepted: ['leo', 'wei'], declined: ['omar'], pending: ['sofia'] },
  },
  {
    title: 'Interview',
    owner: 'priya',
    time: { day: 0, hours: [14, 15.5] },
    room: 'Room B',
    attendees: { accepted: ['wei'], pending: ['maya'] },
  },
  { title: 'Supplier call', owner: 'maya', time: { day: 0, hours: [14.5, 16] } },
  { title: 'Sketch critique', owner: 'wei', time: { day: 0, hours: [11.5, 13] }, room: 'Workshop' },
  {
    title: 'Pipeline review',
    owner: 'omar',
    time: { day: 0, hours: [15, 16.5] },
    room: 'Room A',
    frequency: 'weekly',
  },
  {
    title: 'Budget check',
    owner: 'sofia',
    time: { day: -2, hours: [13, 14.5] },
    room: 'Room B',
    frequency: 'weekly',
    attendees: { accepted: ['maya'] },
  },
  {
    title: 'All hands',
    owner: 'maya',
    time: { day: -1, hours: [10, 11.5] },
    room: 'Workshop',
    frequency: 'monthly',
    attendees: { pending: ['leo', 'sofia', 'omar', 'ana'] },
  },
  {
    title: 'Team lunch',
    owner: 'maya',
    time: { day: -4, hours: [12, 13] },
    location: 'Café Linden',
    frequency: 'weekly',
  },
  {
    title: 'Packaging fair',
    owner: 'ivy',
    time: { day: 1, lastDay: 3 },
    location: 'Hamburg',
    attendees: { accepted: ['maya', 'daniel'] },
  },
  {
    org: 'school',
    title: 'Parent council',
    owner: 'grace',
    time: { day: 2, hours: [18, 19.5] },
    room: 'Library',
    frequency: 'monthly',
    attendees: { accepted: ['hannah'], pending: ['maya'] },
  },
  {
    org: 'family',
    title: 'Lily’s swimming lesson',
    owner: 'david',
    time: { day: 0, hours: [17, 18] },
    location: 'City pool',
    frequency: 'weekly',
    attendees: { accepted: ['maya', 'lily'] },
  },
];

function buildTimeFields({ time, frequency }: DemoEvent, now: Date): Partial<NewEvent> {
  const today = DateTime.fromJSDate(now).startOf('day');
  function formatDate(days: number): string {
    return today.plus({ days }).toFormat('yyyy-MM-dd');
  }

  const recurrence = frequency && { frequency, until: formatDate(60) };
  if ('lastDay' in time) {
    return {
      recurrence,
      allDay: { startDate: formatDate(time.day), endDate: formatDate(time.lastDay) },
    };
  }
  const [startAt, endAt] = time.hours.map((hours) =>
    today.plus({ days: time.day, hours }).toJSDate().toISOString(),
  );
  return { recurrence, startAt, endAt, remindMinutes: 10 };
}

async function seedEvent(
  context: ServerContext,
  demoEvent: DemoEvent,
  roomId: string | undefined,
): Promise<void> {
  const { org = 'company', owner, title, location, attendees = {} } = demoEvent;
  const ownerContext = await createDemoContext(context, org, owner, CREATION_MINUTES_AGO);
  const { id } = await createEvent(ownerContext, {
    ...buildTimeFields(demoEvent, context.clock.now()),
    title,
    location,
    roomId,
    attendeeIds: Object.values(attendees).flat().map(getDemoId),
  });

  for (const response of ['accepted', 'declined'] as const) {
    for (const person of attendees[response] ?? []) {
      const attendeeContext = await createDemoContext(
        context,
        org,
        person,
        CREATION_MINUTES_AGO - 60,
      );
      await respondToEvent(attendeeContext, id, 'following', { response });
    }
  }
}

export async function seedEvents(context: ServerContext): Promise<void> {
  // An invitation states the time in its recipient's zone, which no phone has reported yet.
  await context.db.updateTable('users').set({ timeZone: DateTime.local().zoneName }).execute();

  const roomIds = new Map<string | undefined, string>();
  for (const [org, name, capacity] of DEMO_ROOMS) {
    const adminContext = await createDemoContext(
      context,
      org,
      DEMO_ORGS[org].owner,
      90 * MINUTES_PER_DAY,
    );
    roomIds.set(name, (await createRoom(adminContext, { name, capacity })).id);
  }
  for (const demoEvent of DEMO_EVENTS) {
    await seedEvent(context, demoEvent, roomIds.get(demoEvent.room));
  }

  // The invitations and answers are a week old.
  await context.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('category', '=', 'schedule')
    .execute();
}
