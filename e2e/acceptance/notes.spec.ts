import { expect } from '@playwright/test';
import { createGroup, createOrgWithMembers } from '../support/api';
import { fillField, locateText, pressButton, pressRow, selectTab, test } from '../support/app';

test('check 12: a note shared to a chat shows its title and text', async ({ launchApp }) => {
  const { org, admin, members } = await createOrgWithMembers();
  await createGroup(org, admin, members);
  const page = await launchApp(admin);
  await selectTab(page, 'Me');
  await pressButton(page, 'Notes');
  await expect(locateText(page, 'No notes yet')).toBeVisible();
  await pressButton(page, 'New note');
  await fillField(page, 'Title', 'Packing list');
  await fillField(page, 'Note text', 'Tape, labels and twelve crates');
  await expect(locateText(page, 'Saved')).toBeVisible();

  await pressButton(page, 'Share');
  await pressButton(page, 'Send to a chat');
  await pressRow(page.getByRole('dialog'), 'Launch');

  const recipientPage = await launchApp(members[0]);
  await pressRow(recipientPage, 'Launch');
  await expect(locateText(recipientPage, 'Packing list')).toBeVisible();
  await expect(locateText(recipientPage, 'Tape, labels and twelve crates')).toBeVisible();
});
