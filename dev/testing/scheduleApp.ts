import { buildPage, ORG_PATH } from './fixtures';
import { EVENT, OTHER_ROOM, ROOM } from './scheduleFixtures';
import { createTestApp, fillField, pressButton } from './testApp';

export const SCHEDULE_PATH = `${ORG_PATH}/schedule/2027-01-12`;
export const EVENT_PATH = `${ORG_PATH}/events/${EVENT.id}`;

/** A test app whose server has two rooms and `events`. */
export function createScheduleApp(events = []) {
  const app = createTestApp();
  const { setResponse } = app.api;
  setResponse('GET /me/reminders', buildPage(events));
  setResponse(`GET ${ORG_PATH}/events`, buildPage(events));
  setResponse(`GET ${ORG_PATH}/rooms`, buildPage([ROOM, OTHER_ROOM]));
  setResponse(`GET ${ORG_PATH}/room-bookings`, buildPage([]));
  for (const event of events) setResponse(`GET /orgs/${event.orgId}/events/${event.id}`, event);
  return app;
}

export async function startNewEvent(title) {
  await pressButton('Quick actions');
  await pressButton('Plan an event');
  await fillField('Title', title);
}
