import { pressButton, pressRow } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

test('search', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await pressButton(page, t('common.search'));
  await saveScreenshot(page, 'search-start');
  await page.getByRole('searchbox').fill('launch');
  await page.getByText(t('search.types.tasks'), { exact: true }).waitFor();
  await saveScreenshot(page, 'search-groups');
  await page.getByRole('searchbox').fill('the');
  await pressRow(page, t('search.seeAll'));
  await saveScreenshot(page, 'search-results');
});
