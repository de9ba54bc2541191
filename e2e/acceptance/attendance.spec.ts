import { expect } from '@playwright/test';
import { callApi, createOrgWithMembers } from '../support/api';
import { fillField, locateText, pressButton, pressRow, selectTab, test } from '../support/app';

const RULE = { startTime: '09:00', endTime: '18:00', lat: 52.52, lng: 13.405, radiusM: 100 };

/**
 * An org in the time zone where it is now between 09:07 and 10:07, since the specs share the
 * server's clock. Etc/GMT zones have the opposite sign of their offset.
 */
function createOrgAfterStartTime() {
  const utcHour = new Date(Date.now() - 7 * 60_000).getUTCHours();
  const hoursBehindUtc = utcHour > 21 ? utcHour - 33 : utcHour - 9;
  const timeZone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
  return createOrgWithMembers(['Ben Okoye'], { timeZone });
}

async function openCheckIn(page) {
  await selectTab(page, 'Me');
  await pressButton(page, 'Check in');
}

test('check 5: a check-in 300 m from a 100 m radius is outside', async ({ launchApp }) => {
  const { org, admin, members } = await createOrgAfterStartTime();
  const adminPage = await launchApp(admin, { position: '52.52,13.405' });
  await selectTab(adminPage, 'Management');
  await pressButton(adminPage, 'Set up');
  await fillField(adminPage, 'Name', 'Office');
  await pressButton(adminPage, 'Use my current position');
  await expect(adminPage.getByRole('textbox', { name: 'Latitude' })).toHaveValue('52.520000');
  await fillField(adminPage, 'Radius in metres', '100');
  await pressButton(adminPage, 'Save');
  await pressButton(adminPage, 'Daily report');
  const page = await launchApp(members[0], { position: '52.5227,13.405' });
  await openCheckIn(page);

  await pressButton(page, 'Check in, Outside');

  await expect(
    adminPage.getByRole('button', { name: /Ben Okoye.*300 m away.*Outside/ }),
  ).toBeVisible();
  const { items } = await callApi(admin, 'GET', `${org.path}/check-ins`);
  expect(items).toMatchObject([{ distanceM: 300, field: false, result: 'outside' }]);
});

test('check 6: an In from 09:07 is late until its correction is approved', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgAfterStartTime();
  await callApi(admin, 'POST', `${org.path}/attendance-rules`, RULE);
  const page = await launchApp(members[0]);
  await openCheckIn(page);

  await pressButton(page, 'Check in, Late');
  await pressButton(page, 'My attendance');
  await pressButton(page, /\d, Late$/);
  await expect(page.getByText(/after 9:00/)).toBeVisible();

  await pressButton(page, 'Request a correction');
  await fillField(page, 'Reason', 'Forgot to check in');
  await pressButton(page, 'Submit');
  await expect(locateText(page, 'Progress')).toBeVisible();
  const { items } = await callApi(admin, 'GET', `${org.path}/approval-requests`);
  await callApi(admin, 'POST', `${org.path}/approval-requests/${items[0].id}/decisions`, {
    action: 'approve',
    expectedStep: 0,
  });
  await pressButton(page, 'Back');
  await expect(page.getByText(/^In 9:00:00/)).toBeVisible();
  await expect(locateText(page, 'Late')).toHaveCount(0);
});

test('an offline check-in is unverified until an admin accepts it', async ({ launchApp }) => {
  const { org, admin } = await createOrgAfterStartTime();
  await callApi(admin, 'POST', `${org.path}/attendance-rules`, { ...RULE, startTime: '11:00' });
  const page = await launchApp(admin);
  await openCheckIn(page);
  await page.context().setOffline(true);

  await pressButton(page, 'Check in, On time');
  await expect(locateText(page, 'Pending')).toBeVisible();
  await page.context().setOffline(false);
  await expect(locateText(page, 'Unverified')).toBeVisible();

  await pressButton(page, 'Back');
  await selectTab(page, 'Management');
  await pressButton(page, 'Daily report');
  await pressRow(page, /Ada Lindgren.*Unverified/);
  await pressButton(page, 'Accept check-in');
  await expect(locateText(page, 'Accepted by')).toBeVisible();
  await expect(locateText(page, 'Unverified')).toHaveCount(0);
});
