import { fireEvent, screen } from '@testing-library/react-native';
import { recordBodies } from '@/dev/testing/affairsApp';
import { rejectWith } from '@/dev/testing/fakeApi';
import { ORG_PATH, PEER } from '@/dev/testing/fixtures';
import {
  createScheduleApp,
  EVENT_PATH,
  SCHEDULE_PATH,
  startNewEvent,
} from '@/dev/testing/scheduleApp';
import {
  buildRange,
  buildTimestamp,
  DAILY,
  EVENT,
  INVITATION,
  ROOM,
} from '@/dev/testing/scheduleFixtures';
import { advanceTime, fillField, pressButton, SERVER_URL, setSwitch } from '@/dev/testing/testApp';

async function pickDate(label, timestamp) {
  await pressButton(label);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(timestamp));
  await advanceTime(0);
}

async function openEditor(app) {
  await app.launch(EVENT_PATH);
  await pressButton('More');
  await pressButton('Edit event');
}

it('shows the next event that is not declined on Me', async () => {
  const laterEvent = {
    ...EVENT,
    ...buildRange('14:00', '15:00'),
    id: 'event-2',
    roomName: 'Room A',
  };
  await createScheduleApp([{ ...INVITATION, ownResponse: 'declined' }, laterEvent]).launch();

  await pressButton('Me', 'tab');

  expect(await screen.findByText('Jan 12, 14:00–15:00 · Room A')).toBeOnTheScreen();
});

it('creates an event at a tapped gap', async () => {
  const app = createScheduleApp();
  const listBodies = recordBodies(app, `POST ${ORG_PATH}/events`);
  await app.launch(SCHEDULE_PATH);

  fireEvent.press(await screen.findByLabelText('Add an event: Jan 12, 13:30'));
  await fillField('Title', 'Lunch');
  await pressButton('Create event');

  expect(listBodies()).toMatchObject([buildRange('13:30', '14:30')]);
});

it('shows the date of an event that was created for another month', async () => {
  const app = createScheduleApp();
  app.api.setResponse(`POST ${ORG_PATH}/events`, {});
  await app.launch(SCHEDULE_PATH);
  await pressButton('New event');
  await fillField('Title', 'Regatta');
  await pickDate('Starts', '2027-06-15T19:00');

  await pressButton('Create event');

  expect(await screen.findByText('June 2027')).toBeOnTheScreen();
});

it('refuses an end before the start', async () => {
  await openEditor(createScheduleApp([EVENT]));

  await pickDate('Ends', buildTimestamp(12, '09:00'));
  await pressButton('Save');

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

it('sends the dates of an all-day event', async () => {
  const app = createScheduleApp([EVENT]);
  const listBodies = recordBodies(app, `PATCH ${EVENT_PATH}`);
  await openEditor(app);

  await setSwitch('All day', true);
  await pickDate('Ends', buildTimestamp(14, '00:00'));
  await pressButton('Save');

  expect(listBodies()).toMatchObject([
    { allDay: { startDate: '2027-01-12', endDate: '2027-01-14' } },
  ]);
});

it('sends only the new time when the following occurrences move', async () => {
  const app = createScheduleApp([{ ...EVENT, recurrence: DAILY }]);
  const listBodies = recordBodies(app, `PATCH ${EVENT_PATH}/following`);
  await openEditor(app);
  await pressButton('This and following events');

  await pickDate('Starts', buildTimestamp(12, '15:00'));
  await pressButton('Save');

  expect(listBodies()).toEqual([{ ...buildRange('15:00', '16:00'), allDay: null }]);
});

it.each([
  ['Only this event', 'Leo Martin is busy at this time.'],
  ['This and following events', 'Leo Martin is busy on some of these dates, first on Jan 13.'],
])('warns of a busy attendee in the scope "%s"', async (scopeLabel, expectedText) => {
  const attendees = [{ user: PEER, response: 'pending' }];
  const app = createScheduleApp([{ ...EVENT, attendees, recurrence: DAILY }]);
  app.api.setResponse(`GET ${ORG_PATH}/busy-members`, {
    userIds: [PEER.id],
    firstDate: '2027-01-13',
  });
  await openEditor(app);

  await pressButton(scopeLabel);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shares an event as an .ics file', async () => {
  const app = createScheduleApp([EVENT]);
  await app.launch(EVENT_PATH);

  await pressButton('Share as calendar file');

  expect(app.device.fileStore.shareRemoteFile).toHaveBeenCalledWith(
    `${SERVER_URL}${EVENT_PATH}/ics`,
    expect.anything(),
    expect.objectContaining({ name: 'Review.ics', mime: 'text/calendar' }),
  );
});

it('keeps a refused offline booking when its correction is refused too', async () => {
  const app = createScheduleApp();
  const params = { ...buildRange('10:00', '11:00'), roomName: ROOM.name, freeRoomIds: 'room-b' };
  app.api.setResponse(`POST ${ORG_PATH}/events`, rejectWith(409, 'room_conflict', { params }));
  await app.launch(SCHEDULE_PATH);
  await pressButton('Back');
  await app.setOnline(false);
  await startNewEvent('Workshop');
  await pressButton('Room');
  await pressButton(/^Room A/);
  await pressButton('Create event');
  await app.setOnline(true);
  await pressButton('Me', 'tab');
  await pressButton(/^Workshop/);
  await pressButton('Edit');

  await pressButton(/^Room B/);
  await pressButton('Save');
  await pressButton('Dismiss');

  expect(app.api.listRequests(`POST ${ORG_PATH}/events`).map(({ body }) => body.roomId)).toEqual([
    'room-a',
    'room-b',
  ]);
  expect(await screen.findByText('1 change couldn’t be sent')).toBeOnTheScreen();
});
