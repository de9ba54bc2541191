import { fillField, locateText, pressAndHold, pressButton, pressRow } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

test('conversation', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await locateText(page, 'Spring launch').waitFor();
  await saveScreenshot(page, 'chat-list');
  await pressRow(page, 'Spring launch');
  await saveScreenshot(page, 'chat-conversation');
  await pressButton(page, t('media.photo'));
  await saveScreenshot(page, 'chat-image-viewer');
  await pressButton(page, t('common.close'));
  await pressRow(page, t('chat.readByCount', { count: 7 }));
  await saveScreenshot(page, 'chat-readers');
  await pressButton(page, t('common.back'));
  await pressAndHold(locateText(page, 'On it. Notes by noon.'));
  await saveScreenshot(page, 'chat-message-menu');
  await pressButton(page, t('chat.reply'));
  await fillField(page, t('chat.message'), 'Thanks @');
  await saveScreenshot(page, 'chat-mention');
  await pressButton(page, t('chat.details.title'));
  await saveScreenshot(page, 'chat-details');
  await pressButton(page, t('chat.sharedMedia.title'));
  await saveScreenshot(page, 'chat-shared-media');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('chat.details.rename'));
  await saveScreenshot(page, 'chat-rename');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('chat.details.leave'));
  await saveScreenshot(page, 'chat-leave');
});

test('new chat', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await pressButton(page, t('common.quickActions'));
  await saveScreenshot(page, 'chat-quick-actions');
  await pressButton(page, t('chat.newChat'));
  await saveScreenshot(page, 'chat-new');
  await pressButton(page, t('chat.newGroup'));
  await pressButton(page, t('members.title'));
  await page.getByRole('checkbox', { name: 'Ana Silva' }).click();
  await page.getByRole('checkbox', { name: 'Daniel Kim' }).click();
  await saveScreenshot(page, 'chat-member-picker');
  await pressButton(page, t('common.doneWithCount', { count: 2 }));
  await pressButton(page, t('chat.group.create'));
  await saveScreenshot(page, 'chat-new-group');
});

test('offline', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await pressRow(page, 'Sofia Rossi');
  await locateText(page, 'Q1 budget.pdf').waitFor();
  await page.context().setOffline(true);
  await fillField(page, t('chat.message'), 'Thank you, Sofia!');
  await pressButton(page, t('common.send'));
  await saveScreenshot(page, 'offline-conversation');
  await pressButton(page, t('common.back'));
  await saveScreenshot(page, 'offline-list');
  await pressButton(page, t('common.view'));
  await saveScreenshot(page, 'offline-unsent-changes');
});
