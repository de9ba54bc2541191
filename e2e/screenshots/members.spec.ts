import { pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

test('members', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('members.title'));
  await saveScreenshot(page, 'members-list');
  await pressRow(page, /^Design/);
  await saveScreenshot(page, 'members-department');
  await page.getByRole('link', { name: t('members.all') }).click();
  await page.getByRole('searchbox').fill('zzz');
  await saveScreenshot(page, 'members-no-results');
  await page.getByRole('searchbox').fill('leo');
  await pressRow(page, 'Leo Martin');
  await saveScreenshot(page, 'members-profile');
});
