import { expect } from '@playwright/test';
import { SERVER_URL } from '../support/addresses';
import { createOrgWithMembers, generateEmail, TEST_LOGIN_CODE } from '../support/api';
import { fillField, locateText, pressButton, pressRow, selectTab, test } from '../support/app';

async function signInAsNewUser(page, displayName) {
  await fillField(page, 'Email address', generateEmail());
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', TEST_LOGIN_CODE);
  await fillField(page, 'Your name', displayName);
  await pressButton(page, 'Continue');
}

test('check 1: the creator of a company is its admin and only member', async ({ launchApp }) => {
  const page = await launchApp();
  await signInAsNewUser(page, 'Ada Lindgren');

  await pressRow(page, 'Create an organization');
  await fillField(page, 'Name', 'Acme');
  await page.getByRole('radio', { name: 'Company' }).click();
  await pressButton(page, 'Create organization');
  await selectTab(page, 'Members');

  await expect(locateText(page, '1 member')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ada Lindgren Admin' })).toBeVisible();
});

test('check 2: someone who joins appears in Members, and Message opens an empty chat', async ({
  launchApp,
}) => {
  const { org, admin } = await createOrgWithMembers([]);
  const adminPage = await launchApp(admin);
  await selectTab(adminPage, 'Members');
  const page = await launchApp();
  await signInAsNewUser(page, 'Ben Okoye');

  await pressRow(page, 'Join an organization');
  await fillField(page, 'Invite code', org.inviteCode.toLowerCase());
  await pressButton(page, 'Join');
  await pressRow(adminPage, 'Ben Okoye');
  await pressButton(adminPage, 'Message');

  await expect(page.getByRole('tab', { name: 'Collaboration', selected: true })).toBeVisible();
  await expect(locateText(adminPage, 'No messages yet')).toBeVisible();
});

test('an invite link is kept through sign-in and fills in the code', async ({ launchApp }) => {
  const { org } = await createOrgWithMembers([]);
  const page = await launchApp(null, {
    link: `teamhall://join?server=${SERVER_URL}&code=${org.inviteCode}`,
  });

  await signInAsNewUser(page, 'Ben Okoye');

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(org.inviteCode);
});

test('a second org becomes the current one when it is created', async ({ launchApp }) => {
  const { admin } = await createOrgWithMembers([]);
  const page = await launchApp(admin);

  await pressRow(page, 'switch organization');
  await pressButton(page, 'Create');
  await fillField(page, 'Name', 'Second');
  await pressButton(page, 'Create organization');

  await expect(page.getByRole('button', { name: 'Second, switch organization' })).toBeVisible();
});

test('signing out returns to sign-in and leaves no org data', async ({ launchApp }) => {
  const { admin } = await createOrgWithMembers([]);
  const page = await launchApp(admin);
  await selectTab(page, 'Me');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Acme');
});
