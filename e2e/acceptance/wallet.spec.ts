import { expect } from '@playwright/test';
import { callApi, createGroup, createOrgWithMembers } from '../support/api';
import { fillField, locateText, pressButton, pressRow, selectTab, test } from '../support/app';

async function pickMember(page, fieldLabel, name) {
  await pressButton(page, fieldLabel);
  await pressRow(page.getByRole('dialog'), name);
}

test('check 7: 3 random shares of 100 cents sum to 100 and a 4th claim is refused', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgWithMembers(['Ben Okoye', 'Cleo Park', 'Dev Rao']);
  const group = await createGroup(org, admin, members);
  const page = await launchApp(admin, { link: group.path });
  await pressButton(page, 'Attach');
  await pressButton(page, 'Red packet');
  await fillField(page, 'Total', '1.00');
  await fillField(page, 'Number of shares', '3');
  await pressButton(page, 'Send red packet');
  await expect(locateText(page, 'Red packet · 3 of 3 left')).toBeVisible();
  const { items: packets } = await callApi(admin, 'GET', `${org.path}/red-packets`);

  for (const member of members) {
    const memberPage = await launchApp(member, { link: group.path });
    await pressRow(memberPage, 'Tap to open');
    await pressButton(memberPage, 'Open');
    await expect(locateText(memberPage, 'Added to your wallet')).toBeVisible();
  }
  await pressRow(page, 'None left');

  await expect(locateText(page, 'Too late. There are no shares left.')).toBeVisible();
  await expect(page.getByTestId('claim-amount')).toHaveCount(3);
  const amountTexts = await page.getByTestId('claim-amount').allTextContents();
  expect(amountTexts.reduce((sum, text) => sum + Number(text.replace(/\D/g, '')), 0)).toBe(100);
  await expect(
    callApi(admin, 'POST', `${org.path}/red-packets/${packets[0].id}/claims`),
  ).rejects.toThrow('packet_exhausted');
});

test('a payment that is sent again after a lost response counts once', async ({ launchApp }) => {
  const { org, admin, members } = await createOrgWithMembers();
  const payeePage = await launchApp(members[0], { link: `${org.path}/wallet` });
  const page = await launchApp(admin, { link: `${org.path}/wallet` });
  await pressButton(page, 'Pay');
  await pickMember(page, 'To', 'Ben Okoye');
  await fillField(page, 'Amount', '19.99');
  await page.route(
    '**/ledger-entries',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Send payment');
  await expect(page.getByText(/^Connection needed\. /)).toBeVisible();

  await pressButton(page, 'Send payment');
  await expect(locateText(page, 'Your earlier attempt had already gone through.')).toBeVisible();
  await pressButton(payeePage, 'Confirm');

  await expect(locateText(page, 'Confirmed').first()).toBeVisible();
  const { items } = await callApi(admin, 'GET', `${org.path}/ledger-entries`);
  expect(items).toMatchObject([{ amountCents: 1999, state: 'confirmed' }]);
});

test('a published slip reaches its owner’s wallet, without decimals in JPY', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgWithMembers(['Ben Okoye'], {
    currencyCode: 'JPY',
  });
  const ownerPage = await launchApp(members[0], { link: `${org.path}/wallet` });
  const page = await launchApp(admin);
  await selectTab(page, 'Management');
  await pressRow(page, 'Payroll');
  await pressRow(page, 'New slip');
  await pickMember(page, 'Person', 'Ben Okoye');
  await fillField(page, 'Gross pay', '300000');
  await fillField(page, 'Deductions', '45000');
  await pressButton(page, 'Save draft');

  await pressButton(page, 'Publish 1 slip');
  await pressButton(page.getByRole('dialog'), 'Publish 1 slip');

  await expect(locateText(ownerPage, 'Salary to date: ¥255,000')).toBeVisible();
  await pressButton(ownerPage, 'Salary slips');
  await pressRow(ownerPage, '¥300,000');
  await expect(locateText(ownerPage, '¥45,000')).toBeVisible();
});
