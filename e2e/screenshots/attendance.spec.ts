import { callApi, createOrgWithMembers } from '../support/api';
import { pickDate, pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

async function getDemoCompany() {
  const admin = await getDemoUser('maya');
  const { items } = await callApi(admin, 'GET', '/orgs');
  return { admin, orgPath: `/orgs/${items[0].id}` };
}

test('own attendance', async ({ launchApp, saveScreenshot, t }) => {
  const { admin, orgPath } = await getDemoCompany();
  const page = await launchApp(admin, { link: `${orgPath}/check-in` });
  await page.getByText(t('attendance.checkIn.inRange')).waitFor();
  await saveScreenshot(page, 'attendance-check-in');
  await pressButton(page, t('attendance.calendar.title'));
  await saveScreenshot(page, 'attendance-calendar');
  await pressButton(page, t('attendance.calendar.requestLeave'));
  await saveScreenshot(page, 'attendance-leave-form');
});

test('check-in states', async ({ launchApp, saveScreenshot, t }) => {
  const { admin, orgPath } = await getDemoCompany();
  const link = `${orgPath}/check-in`;
  const outsidePage = await launchApp(admin, { link, position: '52.5227,13.405' });
  await outsidePage.getByText(t('attendance.checkIn.outOfRange')).first().waitFor();
  await saveScreenshot(outsidePage, 'attendance-outside');
  await outsidePage.getByRole('switch').click();
  await saveScreenshot(outsidePage, 'attendance-field');

  const deniedPage = await launchApp(admin, { link, deny: 'location' });
  await deniedPage.getByText(t('common.openSettings')).waitFor();
  await saveScreenshot(deniedPage, 'attendance-location-denied');
  await pressButton(deniedPage, t('common.back'));
  await selectTab(deniedPage, t('common.tabs.me'));
  await saveScreenshot(deniedPage, 'attendance-me');

  const emptyPage = await launchApp((await createOrgWithMembers([])).admin);
  await selectTab(emptyPage, t('common.tabs.me'));
  await pressRow(emptyPage, t('attendance.noRule.title'));
  await saveScreenshot(emptyPage, 'attendance-no-rule');
});

test('attendance reports', async ({ launchApp, saveScreenshot, t }) => {
  const { admin, orgPath } = await getDemoCompany();
  const { items } = await callApi(admin, 'GET', `${orgPath}/check-ins`);
  const page = await launchApp(admin);
  await selectTab(page, t('common.tabs.management'));
  await saveScreenshot(page, 'attendance-management');
  await pressButton(page, t('attendance.report.tabs.daily'));
  await pickDate(
    page,
    t('attendance.report.chooseDate'),
    items.find(({ isOffline }) => isOffline).workDate,
  );
  await saveScreenshot(page, 'attendance-daily-report');
  await pressRow(page, 'Jonas Müller');
  await saveScreenshot(page, 'attendance-day-unverified');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('attendance.report.tabs.monthly'));
  await saveScreenshot(page, 'attendance-monthly-report');
  await selectTab(page, t('attendance.report.tabs.daily'));
  await pressRow(page, 'Maya Chen');
  await saveScreenshot(page, 'attendance-day');
  await pressButton(page, t('attendance.day.requestCorrection'));
  await saveScreenshot(page, 'attendance-correction-form');
});

test('attendance rules', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('common.tabs.management'));
  await pressButton(page, t('attendance.report.tabs.daily'));
  await selectTab(page, t('attendance.report.tabs.rules'));
  await saveScreenshot(page, 'attendance-rules');
  await pressRow(page, 'Packaging workshop');
  await saveScreenshot(page, 'attendance-rule-form');
  await page.getByRole('textbox', { name: t('attendance.rules.radius') }).focus();
  await saveScreenshot(page, 'attendance-rule-workplace');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('attendance.exceptions.title'));
  await saveScreenshot(page, 'attendance-holidays');
  await pressRow(page, 'Studio anniversary');
  await saveScreenshot(page, 'attendance-holiday-form');
});

test('built-in approval template', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('common.tabs.management'));
  await pressButton(page, t('approvals.templates.title'));
  await pressRow(page, 'Correct a missed check-in');
  await saveScreenshot(page, 'approvals-built-in-template');
});
