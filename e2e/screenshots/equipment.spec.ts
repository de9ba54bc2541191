import { pressButton, pressRow, selectTab } from '../support/app';
import { managementTest as test } from '../support/screenshots';

test('equipment', async ({ page, openScreen, t }) => {
  await openScreen(t('equipment.title'), 'equipment-list');
  await openScreen('14-inch laptop', 'equipment-item');
  await openScreen(t('common.edit'), 'equipment-form');
  await page.reload();
  await selectTab(page, t('common.tabs.me'));
  await openScreen(t('equipment.own.title'), 'equipment-own');
});

test('audit log', async ({ openScreen, t }) => {
  await openScreen(t('audit.title'), 'audit-log');
});

test('offboarding', async ({ page, openScreen, t }) => {
  await pressButton(page, t('orgs.setup.title'));
  await pressRow(page, t('members.access.title'));
  await pressRow(page, 'Omar Haddad');
  await openScreen(t('members.remove.action'), 'setup-offboarding');
});
