import { pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

async function openSettings(page, t) {
  await selectTab(page, t('common.tabs.me'));
  await pressButton(page, t('settings.title'));
}

test('settings', async ({ launchApp, saveScreenshot, t }) => {
  await getDemoUser('sofia');
  const page = await launchApp(await getDemoUser('sofia'), { deny: 'notifications' });
  await openSettings(page, t);
  await saveScreenshot(page, 'settings-home');
  await pressButton(page, t('settings.devices.title'));
  await saveScreenshot(page, 'settings-devices');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('notifications.title'));
  await saveScreenshot(page, 'settings-notifications');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('account.title'));
  await saveScreenshot(page, 'settings-account');
  await pressRow(page, t('common.phone'));
  await saveScreenshot(page, 'settings-phone');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('account.deletion.title'));
  await saveScreenshot(page, 'settings-delete-account');
});

test('app lock', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await openSettings(page, t);
  await pressRow(page, t('appLock.title'));
  await page.getByRole('switch').click();
  for (const digit of '135790') await pressButton(page, digit);
  await saveScreenshot(page, 'settings-pin');
  for (const digit of '135790') await pressButton(page, digit);
  await saveScreenshot(page, 'settings-app-lock');
  await page.reload();
  for (const digit of '135') await pressButton(page, digit);
  await saveScreenshot(page, 'settings-locked');
});
