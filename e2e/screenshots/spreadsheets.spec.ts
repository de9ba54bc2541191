import { SERVER_URL } from '../support/addresses';
import { callApi, signInUser } from '../support/api';
import { pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, managementTest as test } from '../support/screenshots';
import { chooseSpreadsheet } from '../support/spreadsheets';

const ROSTER_LINES = [
  'Northfield Studio staff',
  '',
  'Full name;E-mail;Team;Job title;Start date;Desk',
  'Inès Moreau;ines@example.org;Design / Motion;Animator;2027-03-01;4A',
  'Wei Zhang;wei@example.com;Design / Brand;Design lead;;2C',
  'Karl Berg;karl@example.org;Sales;Account manager;next spring;1B',
  'Jonas Müller;jonas@example.com;Sales;Sales representative;;1A',
];

test('roster import', async ({ page, openScreen, saveScreenshot, t }) => {
  await openScreen(t('exports.title'), 'spreadsheets');
  await openScreen(t('imports.kinds.roster.title'), 'import-file');
  await chooseSpreadsheet(
    page,
    t('imports.file.choose'),
    'Staff list.csv',
    Buffer.from(ROSTER_LINES.join('\r\n'), 'latin1'),
  );
  await page.getByText(t('imports.encoding.hint')).waitFor();
  await saveScreenshot(page, 'import-encoding');
  await pressButton(page, t('imports.encoding.choose'));
  await page.getByRole('radio', { name: t('imports.encoding.names.windows-1252') }).click();
  await saveScreenshot(page, 'import-columns');
  await openScreen(t('imports.columns.continue'), 'import-preview');
  await openScreen(t('common.view'), 'import-errors');
  // The request is held, so the demo data stays as the other scenarios expect it.
  await page.route(`${SERVER_URL}/orgs/*/imports`, () => {});
  await openScreen(t('imports.preview.apply', { count: 2, countText: 2 }), 'import-progress');
});

test('salary slip import', async ({ page, openScreen, t }) => {
  await pressRow(page, t('exports.title'));
  await pressRow(page, t('imports.kinds.salarySlips.title'));
  await chooseSpreadsheet(page, t('imports.file.choose'), 'Salaries.csv', [
    'Name;Month;Gross;Deductions',
    'Leo Martin;2030-01;6.400;1.510',
    'Ana Silva;2030-01;2.900;620',
    'Total;;9.300;2.130',
  ]);
  await openScreen(t('imports.columns.continue'), 'import-question');
  await openScreen(t('imports.question.notations.comma'), 'import-slips');
});

test('approval request export', async ({ page, openScreen, saveScreenshot, t }) => {
  await selectTab(page, t('common.tabs.collaboration'));
  await selectTab(page, t('affairs.title'));
  await selectTab(page, t('affairs.tabs.approvals'));
  await selectTab(page, t('approvals.filters.all'));
  await saveScreenshot(page, 'export-approvals');
  await openScreen(t('exports.action'), 'export-months');
});

test('invited people', async ({ page, openScreen, t }) => {
  await pressRow(page, new RegExp(`^${t('hr.title')}`));
  await openScreen(t('hr.roster.title'), 'invitations-roster');
  await openScreen(t('invitations.title'), 'invitations');
  await openScreen('Nadia Petrova', 'invitations-details');
});

test('own invitations', async ({ launchApp, saveScreenshot, t }) => {
  const newcomer = await signInUser('nadia@example.com');
  await callApi(newcomer, 'PATCH', '/me', { displayName: 'Nadia' });
  const welcomePage = await launchApp(newcomer);
  await welcomePage.getByRole('button', { name: t('invitations.own.accept') }).waitFor();
  await saveScreenshot(welcomePage, 'invitations-welcome');

  const memberPage = await launchApp(await getDemoUser('hannah'));
  await pressButton(memberPage, t('orgs.switcher.label', { org: 'Riverside School' }));
  await saveScreenshot(memberPage, 'invitations-switcher');
});
