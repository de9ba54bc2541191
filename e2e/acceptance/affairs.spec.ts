import { Buffer } from 'node:buffer';
import { expect } from '@playwright/test';
import { callApi, createGroup, createOrgWithMembers, sendMessages } from '../support/api';
import {
  chooseFiles,
  fillField,
  locateText,
  pressAndHold,
  pressButton,
  pressRow,
  selectTab,
  test,
} from '../support/app';

async function buildTemplate(page, approvers) {
  await selectTab(page, 'Management');
  await pressButton(page, 'Approval templates');
  await pressButton(page, 'New template');
  await fillField(page, 'Name', 'Course fee');
  for (const [type, label] of [
    ['Money', 'Price'],
    ['Attachment', 'Quote'],
  ]) {
    await pressButton(page, 'Add field');
    await pressButton(page, type);
    await page.getByRole('textbox', { name: 'Label' }).last().fill(label);
  }
  for (const approver of approvers) {
    await pressButton(page, 'Add approver');
    await pressRow(page.getByRole('dialog'), approver.displayName);
  }
  await pressButton(page, 'Save');
  await expect(locateText(page, 'Ben Okoye → Cleo Park')).toBeVisible();
  await pressButton(page, 'Back');
}

async function decideRequest(page, action, comment) {
  await selectTab(page, 'Affairs');
  await selectTab(page, 'Approvals 1');
  await pressRow(page, 'Course fee');
  await expect(locateText(page, 'quote.txt')).toBeVisible();
  await pressButton(page, action);
  await fillField(page, 'Comment', comment);
  await pressButton(page.getByRole('dialog'), action);
}

async function submitTaskForm(page, assigneeName) {
  await pressButton(page, 'Assignees');
  await page.getByRole('checkbox', { name: assigneeName }).click();
  await pressButton(page, 'Done (1)');
  await pressButton(page, 'Create task');
}

test('check 4: an approval followed by a rejection gives state rejected and 2 history entries', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgWithMembers(['Ben Okoye', 'Cleo Park']);
  const page = await launchApp(admin);
  await buildTemplate(page, members);
  await selectTab(page, 'Collaboration');
  await pressButton(page, 'Quick actions');
  await pressButton(page, 'Request approval');
  await pressRow(page, 'Course fee');
  await fillField(page, 'Price', '480.50');
  await pressButton(page, 'Add to Quote');
  await chooseFiles(page, /file/i, {
    name: 'quote.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('480.50'),
  });
  await pressButton(page, 'Submit');
  await expect(locateText(page, '$480.50')).toBeVisible();

  await decideRequest(await launchApp(members[0]), 'Approve', 'Useful course');
  await decideRequest(await launchApp(members[1]), 'Reject', 'Over budget');

  await expect(locateText(page, 'Useful course')).toBeVisible();
  await expect(locateText(page, 'Over budget')).toBeVisible();
  await expect(locateText(page, 'Rejected').first()).toBeVisible();
  const { items } = await callApi(admin, 'GET', `${org.path}/approval-requests`);
  expect(items).toMatchObject([
    { state: 'rejected', history: [{ action: 'approve' }, { action: 'reject' }] },
  ]);
});

test('a task that is created, commented and completed offline reaches the server', async ({
  launchApp,
}) => {
  const { org, admin } = await createOrgWithMembers();
  const page = await launchApp(admin);
  await selectTab(page, 'Affairs');
  await expect(locateText(page, 'Nothing to do')).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Order badges');
  await submitTaskForm(page, 'Ada Lindgren');
  await pressRow(page, 'Order badges');
  await fillField(page, 'Add a comment', 'Two boxes');
  await pressButton(page, 'Send');
  await pressButton(page, 'Complete task');
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await callApi(admin, 'GET', `${org.path}/tasks`)).items)
    .toMatchObject([{ title: 'Order badges', status: 'done' }]);
  await expect(locateText(page, 'Two boxes')).toBeVisible();
  await expect(page.getByText(/^Completed by Ada Lindgren/)).toBeVisible();
});

test('a long press turns a message into a task that its assignee sees live', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgWithMembers();
  await sendMessages(admin, await createGroup(org, admin, members), [{ text: 'Book the venue' }]);
  const assigneePage = await launchApp(members[0]);
  await selectTab(assigneePage, 'Affairs');
  const page = await launchApp(admin);
  await pressRow(page, 'Launch');

  await pressAndHold(locateText(page, 'Book the venue'));
  await pressButton(page, 'Make a task');
  await submitTaskForm(page, 'Ben Okoye');

  await expect(assigneePage.getByRole('checkbox', { name: 'Book the venue' })).toBeVisible();
});
