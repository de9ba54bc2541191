import { screen } from '@testing-library/react-native';
import { rejectWith } from '@/dev/testing/fakeApi';
import { buildPage, ORG } from '@/dev/testing/fixtures';
import { createScheduleApp, EVENT_PATH, startNewEvent } from '@/dev/testing/scheduleApp';
import { buildRange, buildTimestamp, EVENT, INVITATION } from '@/dev/testing/scheduleFixtures';
import { advanceTime, pressButton, setAppState } from '@/dev/testing/testApp';

function listReminderTimes({ device }) {
  return device.reminderScheduler
    .listReminders()
    .map(({ timestampMs }) => new Date(timestampMs).toISOString());
}

async function launchWithReminder(event = EVENT, link?) {
  const app = createScheduleApp([event]);
  await app.launch(link);
  expect(listReminderTimes(app)).toEqual([buildTimestamp(12, '09:50')]);
  return app;
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(300);
}

it('replaces the reminder of a moved event on foreground', async () => {
  const app = await launchWithReminder();
  app.api.setResponse(
    'GET /me/reminders',
    buildPage([{ ...EVENT, ...buildRange('15:00', '16:00') }]),
  );

  await returnToForeground();

  expect(listReminderTimes(app)).toEqual([buildTimestamp(12, '14:50')]);
});

it.each([
  ['the event is deleted', 'GET /me/reminders', buildPage([])],
  ['the user loses their last org', 'GET /orgs', buildPage([])],
  ['the device is signed out remotely', 'GET /me', rejectWith(401, 'unauthorized')],
  [
    'Schedule alerts are turned off',
    'GET /me/notification-settings',
    { mutedCategories: ['schedule'] },
  ],
])('clears a reminder when %s', async (_description, route, response) => {
  const app = await launchWithReminder();
  app.api.setResponse(route, response);

  await returnToForeground();

  expect(listReminderTimes(app)).toEqual([]);
});

it('clears the reminders at sign-out', async () => {
  const app = await launchWithReminder();
  await pressButton('Me', 'tab');
  await pressButton('Settings');
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(listReminderTimes(app)).toEqual([]);
});

it('cancels the reminder of an event that is declined offline', async () => {
  const app = await launchWithReminder(INVITATION, EVENT_PATH);
  await app.setOnline(false);

  await pressButton('Decline');

  expect(listReminderTimes(app)).toEqual([]);
});

it('schedules the reminder of an event that is created offline', async () => {
  const app = createScheduleApp();
  await app.launch();
  await app.setOnline(false);

  await startNewEvent('Dentist');
  await pressButton('Create event');

  expect(app.device.reminderScheduler.listReminders()).toMatchObject([{ title: 'Dentist' }]);
});

it('opens the event of another org when its reminder starts the app', async () => {
  const app = createScheduleApp([{ ...EVENT, orgId: 'org-2', location: 'Library' }]);
  app.api.setResponse('GET /orgs', buildPage([ORG, { ...ORG, id: 'org-2' }]));
  await app.launch();
  const { reminderScheduler } = app.device;
  const [{ link }] = reminderScheduler.listReminders();
  reminderScheduler.subscribeToTaps.mockImplementationOnce((listener) => listener(link));

  await app.launch();

  expect(await screen.findByText('Library')).toBeOnTheScreen();
});

it('explains a denied permission in the event form', async () => {
  const app = createScheduleApp();
  app.device.pushTokenProvider.getPermission.mockResolvedValue('denied');
  await app.launch();

  await startNewEvent('Dentist');

  expect(await screen.findByText(/^Notifications are off for Teamhall/)).toBeOnTheScreen();
});
