import { expect } from '@playwright/test';
import { callApi, createGroup, createOrgWithMembers } from '../support/api';
import {
  chooseFiles,
  fillField,
  locateText,
  pressButton,
  pressRow,
  selectTab,
  test,
} from '../support/app';
import { getDemoUser } from '../support/screenshots';

async function openFiles(launchApp, user) {
  const page = await launchApp(user);
  await selectTab(page, 'Me');
  await pressButton(page, 'Files');
  return page;
}

function locatePreview(page) {
  return page.locator('iframe').filter({ visible: true }).contentFrame();
}

async function saveContent(page, text) {
  await fillField(page, 'Content', text);
  await pressButton(page, 'Save');
}

async function selectFileAction(page, fileName, action) {
  await pressButton(page, `Actions for ${fileName}`);
  await pressButton(page.getByRole('dialog'), action);
}

async function createOrgWithFile() {
  const fixture = await createOrgWithMembers();
  const file = { name: 'Plan.md', text: '# Plan' };
  await callApi(fixture.admin, 'POST', `${fixture.org.path}/file-items`, file);
  return fixture;
}

test('check 9: an uploaded Markdown file shows its edit as version 2', async ({ launchApp }) => {
  const page = await openFiles(launchApp, (await createOrgWithMembers([])).admin);
  await expect(locateText(page, 'No files yet')).toBeVisible();
  await pressButton(page, 'Add files');
  const file = { name: 'Plan.md', mimeType: 'text/markdown', buffer: Buffer.from('# Draft') };
  await chooseFiles(page, 'Choose a file', file);
  await pressRow(page, 'Plan.md');

  await pressButton(page, 'Edit');
  await saveContent(page, '# Final plan');

  await expect(locatePreview(page).getByRole('heading', { name: 'Final plan' })).toBeVisible();
  await expect(locateText(page, 'Version 2 · Ada Lindgren')).toBeVisible();
});

test('the second of two writers is warned and restores version 2', async ({ launchApp }) => {
  const { admin, members } = await createOrgWithFile();
  const firstPage = await openFiles(launchApp, admin);
  const secondPage = await openFiles(launchApp, members[0]);
  for (const page of [firstPage, secondPage]) {
    await pressRow(page, 'Plan.md');
    await pressButton(page, 'Edit');
  }

  await saveContent(firstPage, 'Written by Ada');
  await expect(locateText(firstPage, 'Version 2 · Ada Lindgren')).toBeVisible();
  await saveContent(secondPage, 'Written by Ben');

  await expect(locateText(secondPage, 'Version 3 · Ben Okoye')).toBeVisible();
  await expect(secondPage.getByText('replaced version 2, which Ada Lindgren saved')).toBeVisible();
  await pressButton(secondPage, 'View');
  await pressButton(secondPage, 'Restore this version');
  await expect(locateText(secondPage, 'Version 4 · Ben Okoye')).toBeVisible();
  await expect(locatePreview(secondPage).getByText('Written by Ada')).toBeVisible();
});

test('a Chinese search finds the text of a PDF and opens it', async ({ launchApp }) => {
  // Sofia uploaded the PDF, so her results refresh if its text is still being extracted.
  const page = await openFiles(launchApp, await getDemoUser('sofia'));

  await page.getByRole('searchbox').fill('报销');
  await pressRow(page, /请提交\s*报销\s*单据/);

  await expect(locatePreview(page).getByText('请提交报销单据')).toBeVisible();
});

test('a file sent to a chat opens in the previewer of the recipient', async ({ launchApp }) => {
  const { org, admin, members } = await createOrgWithFile();
  await createGroup(org, admin, members);
  const page = await openFiles(launchApp, admin);

  await selectFileAction(page, 'Plan.md', 'Send to a chat');
  await pressRow(page.getByRole('dialog'), 'Launch');

  const recipientPage = await launchApp(members[0]);
  await pressRow(recipientPage, 'Launch');
  await pressRow(recipientPage, 'Plan.md');
  await expect(locatePreview(recipientPage).getByRole('heading', { name: 'Plan' })).toBeVisible();
});
