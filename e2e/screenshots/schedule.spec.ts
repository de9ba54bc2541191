import dayjs from 'dayjs';
import { createOrgWithMembers } from '../support/api';
import { fillField, pickDate, pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

async function openSchedule(page, t) {
  await selectTab(page, t('common.tabs.me'));
  await pressButton(page, t('events.schedule'));
}

test('calendar', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('common.tabs.me'));
  await saveScreenshot(page, 'schedule-up-next');
  await pressButton(page, t('events.schedule'));
  await saveScreenshot(page, 'schedule-day');
  await pressRow(page, 'Launch review');
  await saveScreenshot(page, 'schedule-event');
  await pressButton(page, t('common.back'));
  await pressRow(page, 'Interview');
  await saveScreenshot(page, 'schedule-invitation');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('events.views.week'));
  await saveScreenshot(page, 'schedule-week');
  await selectTab(page, t('events.views.rooms'));
  await saveScreenshot(page, 'schedule-rooms');
});

test('event form', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'), { deny: 'notifications' });
  await openSchedule(page, t);
  await pressButton(page, t('events.new'));
  await fillField(page, t('events.form.title'), 'Print proofs');
  await pickDate(page, t('events.form.start'), dayjs().format('YYYY-MM-DDT11:30'));
  await pressButton(page, t('events.form.attendees'));
  await page.getByRole('checkbox', { name: 'Leo Martin' }).click();
  await pressButton(page, t('common.doneWithCount', { count: 1 }));
  await saveScreenshot(page, 'schedule-form');
  await pressButton(page, t('rooms.room'));
  await saveScreenshot(page, 'schedule-room-picker');
  await pressRow(page.getByRole('dialog'), t('rooms.choose'));
  await page.getByText(t('reminders.denied')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'schedule-reminder-denied');
  await pressButton(page, t('events.form.create'));
  await page.getByRole('heading', { name: t('rooms.conflict.title') }).waitFor();
  await saveScreenshot(page, 'schedule-conflict');
  await pressRow(page, t('rooms.conflict.nextSlot', { name: 'Room A' }));
  await page.context().setOffline(true);
  await pressButton(page, t('events.form.create'));
  await saveScreenshot(page, 'schedule-offline');
});

test('rooms', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('common.tabs.management'));
  await pressButton(page, t('rooms.title'));
  await saveScreenshot(page, 'rooms-list');
  await pressRow(page, 'Room A');
  await saveScreenshot(page, 'rooms-form');
});

test('empty schedule', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp((await createOrgWithMembers([])).admin);
  await openSchedule(page, t);
  await saveScreenshot(page, 'schedule-empty');
  await selectTab(page, t('events.views.rooms'));
  await saveScreenshot(page, 'rooms-empty');
});
