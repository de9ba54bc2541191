import { pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

async function sendOpenNote(page, t) {
  await pressButton(page, t('common.share'));
  await pressButton(page, t('notes.share.chat'));
  await pressRow(page.getByRole('dialog'), 'Daniel Kim');
}

test('notes', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('common.tabs.me'));
  await pressButton(page, t('notes.title'));
  await saveScreenshot(page, 'notes-list');
  await pressRow(page, 'Office move checklist');
  await saveScreenshot(page, 'notes-editor');
  await pressButton(page, t('common.back'));
  await pressRow(page, 'Crate inventory');
  await sendOpenNote(page, t);
  await saveScreenshot(page, 'notes-shorten');
});

test('note in a chat', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await pressRow(page, 'Daniel Kim');
  await saveScreenshot(page, 'notes-chat-card');
});
