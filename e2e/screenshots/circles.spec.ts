import { pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

test('circles', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('circles.title'));
  await saveScreenshot(page, 'circles-feed');
  await pressButton(page, t('circles.create'));
  await saveScreenshot(page, 'circles-form');
  await pressButton(page, t('common.back'));
  await pressRow(page, 'Count me in.');
  await saveScreenshot(page, 'circles-post');
  await pressRow(page, t('circles.likes.title'));
  await saveScreenshot(page, 'circles-likes');
});
