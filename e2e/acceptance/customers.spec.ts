import { expect } from '@playwright/test';
import { callApi, createOrgWithMembers } from '../support/api';
import { fillField, locateText, pressButton, pressRow, selectTab, test } from '../support/app';

async function openImport(page) {
  await pressButton(page, 'Add customer');
  await pressRow(page, 'Import from phone');
}

async function importAllContacts(page) {
  await pressButton(page, 'Select all');
  await pressButton(page, 'Import 50 contacts');
}

test('importing the same 50 contacts twice leaves 50 customers', async ({ launchApp }) => {
  const { admin } = await createOrgWithMembers();
  const page = await launchApp(admin, { contacts: 50 });
  await selectTab(page, 'Management');
  await pressRow(page, 'Sales');
  await expect(locateText(page, 'No customers yet')).toBeVisible();
  await openImport(page);
  await pressButton(page, 'Continue');
  await importAllContacts(page);
  await expect(page.getByLabel('Added: 50')).toBeVisible();
  await pressButton(page, 'Done');

  await openImport(page);
  await importAllContacts(page);

  await expect(page.getByLabel('Skipped: 50')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await expect(locateText(page, '50 customers')).toBeVisible();
});

test('a customer, a log entry and a follow-up made offline reach the server', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgWithMembers();
  const link = `${org.path}/customers`;
  const colleaguePage = await launchApp(members[0], { link });
  const page = await launchApp(admin, { link });
  await expect(locateText(page, 'No customers yet')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Add customer');
  await pressRow(page, 'New customer');
  await fillField(page, 'Name', 'Hana Novak');
  await pressButton(page, 'Save');
  await pressRow(page, 'Hana Novak');
  await pressButton(page, 'Log a contact');
  await fillField(page, 'What happened', 'Asked for a price list.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Follow up');
  await pressButton(page, 'Create task');

  await page.context().setOffline(false);

  await pressRow(colleaguePage, 'Hana Novak');
  await expect(locateText(colleaguePage, 'Asked for a price list.')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await selectTab(page, 'Affairs');
  await expect(locateText(page, 'Follow up with Hana Novak')).toBeVisible();
});

test('limiting the book denies access to a member who has it open', async ({ launchApp }) => {
  const { org, admin, members } = await createOrgWithMembers();
  const link = `${org.path}/customers`;
  await callApi(admin, 'POST', link, { name: 'Hana Novak' });
  const memberPage = await launchApp(members[0], { link });
  await expect(locateText(memberPage, 'Hana Novak')).toBeVisible();
  const page = await launchApp(admin, { link });

  await pressButton(page, 'Who can see customers');
  await page.getByRole('switch', { name: 'Chosen members only' }).click();
  await pressButton(page, 'Save');

  await expect(locateText(memberPage, 'Access denied')).toBeVisible();
});
