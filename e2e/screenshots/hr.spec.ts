import { pressRow, selectTab } from '../support/app';
import { getDemoUser, managementTest as test } from '../support/screenshots';

test('org setup', async ({ page, openScreen, goBack, t }) => {
  await openScreen(t('orgs.setup.title'), 'setup-home');
  await openScreen('Northfield Studio', 'setup-details');
  await goBack();
  await openScreen(t('orgs.delete.action'), 'setup-delete');
  await goBack();
  await openScreen(t('departments.title'), 'setup-departments');
  await openScreen('Brand', 'setup-department-form');
  await openScreen(t('departments.parent'), 'setup-department-picker');
  await page.getByRole('radio', { name: 'Design' }).click();
  await goBack();
  await goBack();
  await openScreen(t('members.access.title'), 'setup-access');
  await openScreen('Leo Martin', 'setup-member-actions');
  await openScreen(t('members.editJob'), 'setup-member-job');
});

test('roster', async ({ openScreen, t }) => {
  await openScreen(t('hr.title'), 'hr-home');
  await openScreen(t('hr.roster.title'), 'hr-roster');
  await openScreen('Ana Silva', 'hr-employee');
});

test('recruitment', async ({ page, openScreen, goBack, t }) => {
  await pressRow(page, t('hr.title'));
  await openScreen(t('recruitment.title'), 'hr-openings');
  await openScreen('Product designer', 'hr-board');
  await openScreen(t('recruitment.editOpening'), 'hr-opening-form');
  await goBack();
  await openScreen('Nora Berg', 'hr-candidate');
  await openScreen(t('recruitment.editCandidate'), 'hr-candidate-form');
});

for (const kind of ['training', 'performance']) {
  test(`${kind} records`, async ({ page, openScreen, goBack, t }) => {
    await selectTab(page, t('common.tabs.me'));
    await openScreen(t(`records.${kind}.title`), `records-own-${kind}`);
    await goBack();
    await selectTab(page, t('common.tabs.management'));
    await pressRow(page, t('hr.title'));
    await openScreen(t(`records.${kind}.title`), `records-${kind}`);
    await openScreen(t(`records.${kind}.add`), `records-${kind}-form`);
  });
}

test('HR as a member', async ({ launchApp, saveScreenshot, t }) => {
  const page = await launchApp(await getDemoUser('leo'));
  await selectTab(page, t('common.tabs.management'));
  await saveScreenshot(page, 'hr-locked');
  await pressRow(page, t('hr.title'));
  await saveScreenshot(page, 'hr-denied');
});
