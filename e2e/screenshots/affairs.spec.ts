import { pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

test('tasks', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('affairs.title'));
  await saveScreenshot(page, 'tasks-to-do');
  await pressRow(page, 'Review launch brief');
  await saveScreenshot(page, 'tasks-detail');
  await page.getByText('Page 2 has the new print quote.').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tasks-comments');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('affairs.tabs.created'));
  await saveScreenshot(page, 'tasks-assigned-by-me');
  await pressRow(page, 'Plan onboarding week');
  await pressButton(page, t('common.more'));
  await pressButton(page, t('tasks.edit'));
  await saveScreenshot(page, 'tasks-form');
});

test('approvals', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('affairs.title'));
  await selectTab(page, t('affairs.tabs.approvals'));
  await saveScreenshot(page, 'approvals-waiting');
  await pressRow(page, 'Omar Haddad');
  await saveScreenshot(page, 'approvals-detail');
  await pressButton(page, t('approvals.reject.action'));
  await saveScreenshot(page, 'approvals-decision');
});

test('approved requests', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('affairs.title'));
  await selectTab(page, t('affairs.tabs.approvals'));
  await selectTab(page, t('approvals.filters.decided'));
  await saveScreenshot(page, 'approvals-decided');
  await pressRow(page, 'Paper samples');
  await saveScreenshot(page, 'approvals-payable');
  await pressButton(page, t('approvals.pay', { name: 'Leo Martin' }));
  await saveScreenshot(page, 'approvals-payment');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await selectTab(page, t('approvals.filters.all'));
  await pressRow(page, new RegExp(`^Leave ${t('approvals.states.approved')}`));
  await pressButton(page, t('approvals.revoke.action'));
  await saveScreenshot(page, 'approvals-revocation');
});

test('approval requests', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('affairs.title'));
  await selectTab(page, t('affairs.tabs.submitted'));
  await saveScreenshot(page, 'approvals-submitted');
  await pressRow(page, 'Espresso machine');
  await saveScreenshot(page, 'approvals-rejected');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.quickActions'));
  await pressButton(page, t('approvals.request'));
  await saveScreenshot(page, 'approvals-picker');
  await pressRow(page, 'Expense claim');
  await saveScreenshot(page, 'approvals-form');
});

test('approval templates', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('common.tabs.management'));
  await pressButton(page, t('approvals.templates.title'));
  await saveScreenshot(page, 'approvals-templates');
  await pressRow(page, 'Expense claim');
  await saveScreenshot(page, 'approvals-template-form');
  await pressRow(page, 'Category');
  await saveScreenshot(page, 'approvals-template-field');
});
