import { expect } from '@playwright/test';
import dayjs from 'dayjs';
import { callApi, createOrgWithMembers } from '../support/api';
import {
  fillField,
  locateText,
  pickDate,
  pressButton,
  pressRow,
  selectTab,
  test,
} from '../support/app';

/** A future date has the same free slots at any time of day. */
const DATE = dayjs().add(10, 'day').format('YYYY-MM-DD');

function buildRange(startTime, endTime) {
  return {
    startAt: dayjs(`${DATE}T${startTime}`).toISOString(),
    endAt: dayjs(`${DATE}T${endTime}`).toISOString(),
  };
}

async function openSchedule(page, view) {
  await selectTab(page, 'Me');
  await pressButton(page, 'Schedule');
  await pickDate(page, 'Go to date', DATE);
  await selectTab(page, view);
}

async function bookRoom(page, title, startTime) {
  await pressButton(page, /^From /);
  await fillField(page, 'Title', title);
  await pickDate(page, 'Starts', `${DATE}T${startTime}`);
  await pressButton(page, 'Create event');
}

test('check 8: booking 10:30–11:30 beside 10:00–11:00 is refused with a conflict message', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgWithMembers();
  const adminPage = await launchApp(admin);
  await selectTab(adminPage, 'Management');
  await pressButton(adminPage, 'Rooms');
  await expect(locateText(adminPage, 'No rooms yet')).toBeVisible();
  await pressButton(adminPage, 'Add room');
  await fillField(adminPage, 'Name', 'Room A');
  await fillField(adminPage, 'Capacity', '8');
  await pressButton(adminPage, 'Save');
  await expect(locateText(adminPage, '8 seats')).toBeVisible();
  await pressButton(adminPage, 'Back');
  const page = await launchApp(members[0]);
  await openSchedule(page, 'Rooms');
  await openSchedule(adminPage, 'Rooms');
  await bookRoom(adminPage, 'Board meeting', '10:00');
  await expect(locateText(page, 'Booked')).toBeVisible();

  await bookRoom(page, 'Interview', '10:30');

  await expect(page.getByRole('dialog')).toContainText(/Room A is booked .+, 10:00–11:00/);
  await pressRow(page, 'Next free slot in Room A');
  await pressButton(page, 'Create event');
  await expect(locateText(page, 'Interview')).toBeVisible();
  expect((await callApi(members[0], 'GET', `${org.path}/events`)).items).toMatchObject([
    buildRange('11:00', '12:00'),
  ]);
});

test('an offline booking stays unconfirmed and moves to a free room after a refusal', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgWithMembers();
  const room = await callApi(admin, 'POST', `${org.path}/rooms`, { name: 'Room A', capacity: 8 });
  const page = await launchApp(members[0]);
  await openSchedule(page, 'Rooms');
  await expect(locateText(page, '8 seats')).toBeVisible();
  await page.context().setOffline(true);
  await bookRoom(page, 'Interview', '10:30');
  await expect(locateText(page, 'Not yet confirmed')).toBeVisible();
  await callApi(admin, 'POST', `${org.path}/rooms`, { name: 'Room B', capacity: 4 });
  await callApi(admin, 'POST', `${org.path}/events`, {
    title: 'Board meeting',
    roomId: room.id,
    ...buildRange('10:00', '11:00'),
  });

  await page.context().setOffline(false);
  await selectTab(page, 'Day');
  await pressRow(page, /Interview.+Not sent/);
  await pressButton(page, 'Edit');
  await pressRow(page.getByRole('dialog'), 'Room B');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Share as calendar file' })).toBeVisible();
  expect((await callApi(members[0], 'GET', `${org.path}/events`)).items).toMatchObject([
    { roomName: 'Room B', ...buildRange('10:30', '11:30') },
  ]);
});

test('an attendee swipes to a weekly invitation and the owner sees the answer live', async ({
  launchApp,
}) => {
  const { admin, members } = await createOrgWithMembers();
  const attendeePage = await launchApp(members[0]);
  await openSchedule(attendeePage, 'Week');
  const page = await launchApp(admin);
  await openSchedule(page, 'Week');
  await pressButton(page, 'New event');
  await fillField(page, 'Title', 'Planning');
  await pressButton(page, 'Attendees');
  await page.getByRole('checkbox', { name: 'Ben Okoye' }).click();
  await pressButton(page, 'Done (1)');
  await pressButton(page, 'Repeat');
  await page.getByRole('radio', { name: 'Every week' }).click();
  await pressButton(page, 'Create event');
  await pressButton(page, 'Next week');
  await pressRow(page, 'Planning');

  await attendeePage.mouse.move(320, 500);
  await attendeePage.mouse.down();
  await attendeePage.mouse.move(100, 500, { steps: 8 });
  await attendeePage.mouse.up();
  await pressRow(attendeePage, `Planning · ${dayjs(DATE).add(1, 'week').format('MMM D')},`);
  await pressButton(attendeePage, 'Accept');
  await pressButton(attendeePage, 'This and following events');

  await expect(locateText(page, 'Accepted')).toBeVisible();
});
