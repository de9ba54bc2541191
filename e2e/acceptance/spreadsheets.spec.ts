import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { callApi, createOrgWithMembers, createUser } from '../support/api';
import { locateText, pressButton, pressRow, selectTab, test } from '../support/app';
import { chooseSpreadsheet } from '../support/spreadsheets';

async function previewFile(page, name, content) {
  await pressButton(page, 'Import and export');
  await pressRow(page, 'Import a spreadsheet');
  await chooseSpreadsheet(page, 'Choose a file', name, content);
  await pressButton(page, 'Preview changes');
}

test('a person on an imported roster accepts the invitation and gets their job', async ({
  launchApp,
}) => {
  const { org, admin } = await createOrgWithMembers();
  const invitee = await createUser('Nadia Petrova');
  const inviteePage = await launchApp(invitee);
  const page = await launchApp(admin, { link: `${org.path}/employees` });
  await previewFile(page, 'staff.csv', [
    'Staff list',
    'Full name;E-mail;Team;Job title;Start date',
    `Nadia Petrova;${invitee.email};Design;Illustrator;01/02/2024`,
  ]);
  await pressRow(page, 'February 1, 2024');
  await pressButton(page, 'Import 1 row');
  await expect(locateText(page, 'Invited people')).toBeVisible();

  await pressButton(inviteePage, 'Accept');

  await selectTab(inviteePage, 'Members');
  await expect(locateText(inviteePage, 'Illustrator · Design')).toBeVisible();
  await expect(locateText(page, 'Invited people')).toBeHidden();
});

test('a member of another org declines an invitation in the org switcher', async ({
  launchApp,
}) => {
  const { org, admin } = await createOrgWithMembers();
  const { admin: invitee } = await createOrgWithMembers([], { name: 'Birch' });
  const page = await launchApp(admin, { link: `${org.path}/employees` });
  await previewFile(page, 'staff.csv', ['Name,Email', `Nadia,${invitee.email}`]);
  await pressButton(page, 'Import 1 row');
  const inviteePage = await launchApp(invitee);
  await pressRow(inviteePage, 'Birch');

  await pressButton(inviteePage, 'Decline');
  await pressButton(
    inviteePage.getByRole('dialog').filter({ hasText: 'Decline this invitation?' }),
    'Decline',
  );

  await expect(locateText(inviteePage, 'Acme invited you')).toBeHidden();
});

test('exported customers import again unchanged', async ({ launchApp }) => {
  const { org, admin } = await createOrgWithMembers();
  const link = `${org.path}/customers`;
  await callApi(admin, 'POST', link, { name: '=Hana Novak', tags: ['Retail'] });
  const page = await launchApp(admin, { link });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Import and export');
  await pressRow(page, 'Export to Excel');

  await previewFile(page, 'customers.xlsx', await readFile(await (await download).path()));

  await expect(locateText(page, 'Already up to date.')).toBeVisible();
});
