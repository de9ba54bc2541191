import { locateText, pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

test('news', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('news.title'));
  await saveScreenshot(page, 'news-feed');
  await pressRow(page, 'Our plan for the quarter');
  await saveScreenshot(page, 'news-reader');
  await locateText(page, 'Write to Sofia').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'news-reader-end');
  await pressButton(page, t('common.back'));

  await selectTab(page, t('common.tabs.management'));
  await pressButton(page, t('news.editor'));
  await saveScreenshot(page, 'news-editor');
  await pressRow(page, 'Moving day');
  await pressButton(page, t('common.edit'));
  await saveScreenshot(page, 'news-form');
  await selectTab(page, t('markdown.preview'));
  await saveScreenshot(page, 'news-form-preview');
});
