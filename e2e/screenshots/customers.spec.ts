import { callApi, createOrgWithMembers } from '../support/api';
import { fillField, pressButton, pressRow, selectTab } from '../support/app';
import { getDemoUser, managementTest as test } from '../support/screenshots';

async function openImport(page, t) {
  await selectTab(page, t('common.tabs.management'));
  await pressRow(page, t('customers.sales'));
  await pressButton(page, t('customers.add'));
  await pressRow(page, t('customers.import.title'));
}

test('customers', async ({ page, openScreen, goBack, saveScreenshot, t }) => {
  await openScreen(t('customers.sales'), 'customers-list');
  await pressButton(page, t('customers.access.title'));
  await page.getByRole('switch').click();
  await saveScreenshot(page, 'customers-access');
  await page.getByRole('switch').click();
  await goBack();
  await page.getByRole('searchbox').fill('555-0142');
  await openScreen('Hana Novak', 'customers-detail');
  await openScreen(t('customers.log.add'), 'customers-log-form');
  await goBack();
  await openScreen(t('customers.followUp'), 'customers-follow-up');
  await goBack();
  await openScreen(t('customers.edit'), 'customers-form');
  await fillField(page, t('common.phone'), '(415) 555-0143');
  await openScreen(t('common.save'), 'customers-duplicate');
});

test('contact import', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp((await createOrgWithMembers()).admin);
  await openImport(page, t);
  await saveScreenshot(page, 'customers-import-explanation');
  await pressButton(page, t('common.continue'));
  await page.getByRole('checkbox', { name: 'Bruno Costa' }).click();
  await page.getByRole('checkbox', { name: 'Bruno (work)' }).click();
  await saveScreenshot(page, 'customers-import-picker');
  await pressButton(page, t('customers.import.submit', { count: 2, number: 2 }));
  await page.getByText(t('customers.import.result.title')).waitFor();
  await saveScreenshot(page, 'customers-import-result');
});

for (const [deny, state] of [
  ['contacts', 'denied'],
  ['all-contacts', 'limited'],
]) {
  test(`contact import with ${state} access`, async ({ launchApp, saveScreenshot, t }) => {
    const page = await launchApp(await getDemoUser('maya'), { deny });
    await openImport(page, t);
    await pressButton(page, t('common.continue'));
    await saveScreenshot(page, `customers-import-${state}`);
  });
}

test('empty and limited customer book', async ({ launchApp, saveScreenshot, t }) => {
  const { org, admin, members } = await createOrgWithMembers();
  const page = await launchApp(members[0], { link: `${org.path}/customers` });
  await page.getByText(t('customers.empty.title')).waitFor();
  await saveScreenshot(page, 'customers-empty');
  await callApi(admin, 'PUT', `${org.path}/customer-book/access`, { isLimited: true });
  await page.getByText(t('common.denied.messageAdmin')).waitFor();
  await saveScreenshot(page, 'customers-denied');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.management'));
  await saveScreenshot(page, 'customers-hidden-tile');
});
