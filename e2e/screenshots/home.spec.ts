import { pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

test('tabs', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await pressRow(page, 'Northfield Studio');
  await saveScreenshot(page, 'orgs-switcher');
  await page.getByRole('radio').first().click();
  await pressButton(page, t('notifications.title'));
  await saveScreenshot(page, 'home-notifications');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.management'));
  await saveScreenshot(page, 'home-management');
  await pressButton(page, t('orgs.invite.title'));
  await saveScreenshot(page, 'orgs-invite');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.me'));
  await saveScreenshot(page, 'home-me');
  await pressRow(page, 'Maya Chen');
  await saveScreenshot(page, 'home-profile');
});
