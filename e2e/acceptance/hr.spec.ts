import { expect } from '@playwright/test';
import { callApi, createOrgWithMembers } from '../support/api';
import { locateText, pressButton, pressRow, selectTab, test } from '../support/app';

test('check 10: a member is denied access to Management > HR', async ({ launchApp }) => {
  const { members } = await createOrgWithMembers();
  const page = await launchApp(members[0]);

  await selectTab(page, 'Management');
  await pressButton(page, 'HR Admins only');

  await expect(locateText(page, 'Access denied')).toBeVisible();
});

test('a removal closes the org in the member’s open app', async ({ launchApp }) => {
  const { admin, members } = await createOrgWithMembers();
  const memberPage = await launchApp(members[0]);
  await selectTab(memberPage, 'Members');
  const page = await launchApp(admin);
  await selectTab(page, 'Members');

  await pressRow(page, 'Ben Okoye');
  await pressButton(page, 'Manage member');
  await pressButton(page, 'Remove from organization');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Remove from organization');
  await pressButton(page, 'Remove');

  await expect(locateText(memberPage, 'Welcome, Ben Okoye')).toBeVisible();
});

test('a candidate can be dragged to a stage that starts off screen', async ({ launchApp }) => {
  const { org, admin } = await createOrgWithMembers([]);
  const opening = await callApi(admin, 'POST', `${org.path}/job-openings`, {
    title: 'Designer',
    headcount: 1,
  });
  await callApi(admin, 'POST', `${org.path}/candidates`, {
    openingId: opening.id,
    name: 'Nora Berg',
  });
  const page = await launchApp(admin);
  await selectTab(page, 'Management');
  await pressRow(page, /^HR/);
  await pressRow(page, 'Recruitment');
  await pressRow(page, 'Designer');

  await locateText(page, 'Nora Berg').hover();
  await page.mouse.down();
  // The drag preview repeats the name.
  await expect(locateText(page, 'Nora Berg')).toHaveCount(2);
  await page.mouse.move(380, 400, { steps: 5 });
  await expect(page.getByRole('tab', { name: 'Rejected', selected: true })).toBeAttached();
  await page.mouse.move(250, 400, { steps: 5 });
  await page.mouse.up();

  await expect(
    locateText(page.getByRole('group', { name: 'Rejected' }), 'Nora Berg'),
  ).toBeVisible();
});
