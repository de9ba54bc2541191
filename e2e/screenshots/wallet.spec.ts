import { createOrgWithMembers } from '../support/api';
import { fillField, locateText, pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, test } from '../support/screenshots';

async function openWallet(page, t) {
  await selectTab(page, t('common.tabs.me'));
  await pressButton(page, t('wallet.title'));
}

test('wallet', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await openWallet(page, t);
  await saveScreenshot(page, 'wallet-home');
  await pressRow(page, 'Team lunch');
  await saveScreenshot(page, 'wallet-entry');
  await pressButton(page, t('common.back'));
  await pressRow(page, 'Launch dinner');
  await saveScreenshot(page, 'wallet-collection');
  await pressButton(page, t('common.back'));
  await locateText(page, t('wallet.waiting')).hover();
  await page.mouse.wheel(0, 420);
  await saveScreenshot(page, 'wallet-ledger');
  await pressButton(page, t('wallet.cashFlow.title'));
  await saveScreenshot(page, 'wallet-cash-flow');
});

test('pay and collect', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await openWallet(page, t);
  await pressButton(page, t('wallet.pay.title'));
  await pressButton(page, t('wallet.pay.submit'));
  await saveScreenshot(page, 'wallet-pay');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('wallet.collect.title'));
  await pressButton(page, t('wallet.collect.payers'));
  for (const name of ['Ana Silva', 'Daniel Kim']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, t('common.doneWithCount', { count: 2 }));
  await selectTab(page, t('wallet.collect.modes.split'));
  await fillField(page, t('amount.total'), '86.50');
  await saveScreenshot(page, 'wallet-collect');
});

test('empty family wallet', async ({ launchApp, saveScreenshot, t }) => {
  const { admin } = await createOrgWithMembers([], { type: 'family', currencyCode: 'JPY' });
  const page = await launchApp(admin);
  await openWallet(page, t);
  await saveScreenshot(page, 'wallet-empty');
  await page.context().setOffline(true);
  await locateText(page, t('common.connectionNeeded')).waitFor();
  await saveScreenshot(page, 'wallet-offline');
});

test('red packets', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await pressRow(page, 'Everyone');
  await saveScreenshot(page, 'red-packets-chat');
  await pressRow(page, 'Coffee is on me');
  await saveScreenshot(page, 'red-packets-claims');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await openWallet(page, t);
  await pressButton(page, t('redPackets.title'));
  await saveScreenshot(page, 'red-packets-form');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('redPackets.claimable.title'));
  await saveScreenshot(page, 'red-packets-claimable');
  await pressRow(page, 'Good luck, team!');
  await saveScreenshot(page, 'red-packets-unopened');
});

test('own salary slips', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('leo'));
  await openWallet(page, t);
  await pressButton(page, t('payroll.own.title'));
  await saveScreenshot(page, 'payroll-own-slips');
  await pressRow(page, '6,900.00');
  await saveScreenshot(page, 'payroll-own-slip');
});

test('payroll', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('maya'));
  await selectTab(page, t('common.tabs.management'));
  await pressRow(page, t('payroll.title'));
  await saveScreenshot(page, 'payroll-month');
  await pressButton(page, t('payroll.publish.action', { count: 12 }));
  await saveScreenshot(page, 'payroll-publish');
  await pressButton(page, t('common.cancel'));
  await pressRow(page, 'Ana Silva');
  await saveScreenshot(page, 'payroll-slip-form');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.next.month'));
  await saveScreenshot(page, 'payroll-empty');
  await pressRow(page, t('payroll.newSlip'));
  await saveScreenshot(page, 'payroll-new-slip');
});
