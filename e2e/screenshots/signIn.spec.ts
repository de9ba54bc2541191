import { generateEmail, TEST_LOGIN_CODE } from '../support/api';
import { fillField, pressButton, pressRow, selectTab } from '../support/app';
import { test } from '../support/screenshots';

test('sign-in', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp();
  await fillField(page, t('auth.emailAddress'), 'maya@example.com');
  await saveScreenshot(page, 'auth-sign-in');
  await selectTab(page, t('common.phone'));
  await pressButton(page, t('auth.sendCode'));
  await saveScreenshot(page, 'auth-phone');
  await pressButton(page, t('common.region'));
  await saveScreenshot(page, 'auth-country');
  await page.getByRole('radio').first().click();
  await pressRow(page, t('common.change'));
  await saveScreenshot(page, 'auth-server');
});

test('first run', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp();
  await fillField(page, t('auth.emailAddress'), generateEmail());
  await pressButton(page, t('auth.sendCode'));
  await fillField(page, t('auth.code.label'), '000000');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'auth-code-wrong');
  await fillField(page, t('auth.code.label'), TEST_LOGIN_CODE);
  await fillField(page, t('account.profile.name'), 'Ada Lindgren');
  await saveScreenshot(page, 'auth-name');
  await pressButton(page, t('common.continue'));
  await saveScreenshot(page, 'orgs-welcome');
  await pressRow(page, t('orgs.join.title'));
  await saveScreenshot(page, 'orgs-join');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('orgs.create.title'));
  await fillField(page, t('common.name'), 'Harbor Rowing Club');
  await saveScreenshot(page, 'orgs-create');
  await pressButton(page, t('orgs.create.submit'));
  await page.getByText(t('chat.empty.title')).waitFor();
  await saveScreenshot(page, 'chat-list-empty');
});
