import { callApi, createOrgWithMembers } from '../support/api';
import {
  chooseFiles,
  fillField,
  locateText,
  pressButton,
  pressRow,
  selectTab,
} from '../support/app';
import { managementTest as test } from '../support/screenshots';

async function openFiles(page, t) {
  await selectTab(page, t('common.tabs.me'));
  await pressButton(page, t('files.title'));
}

async function openPdf(page, name) {
  await pressRow(page, name);
  await page.getByTitle(name).contentFrame().locator('.textLayer span').first().waitFor();
}

test('file tree', async ({ page, openScreen, goBack, saveScreenshot, t }) => {
  await openFiles(page, t);
  await saveScreenshot(page, 'files-top-level');
  await openScreen(t('files.trash.title'), 'files-trash');
  await goBack();
  await page.getByRole('searchbox').fill('budget');
  await saveScreenshot(page, 'files-search');
  await pressButton(page, t('common.clear'));
  await openScreen(/^Spring launch/, 'files-folder');

  const menuLabel = t('files.actionsFor', { name: 'Checklist.md' });
  await openScreen(menuLabel, 'files-menu');
  await openScreen(t('files.move.action'), 'files-move');
  await goBack();
  await pressButton(page, menuLabel);
  await openScreen(t('files.rename'), 'files-rename');
  await goBack();
  await pressButton(page, t('files.actionsFor', { name: 'Contracts' }));
  await openScreen(t('common.delete'), 'files-delete');
});

test('file previews', async ({ page, openScreen, goBack, saveScreenshot, t }) => {
  await openFiles(page, t);
  await pressRow(page, 'Spring launch');
  await openScreen('Checklist.md', 'files-markdown');
  await openScreen(t('common.edit'), 'files-editor');
  await goBack();
  await pressButton(page, t('common.more'));
  await openScreen(t('files.versions.title'), 'files-versions');
  await openScreen(t('files.version', { version: 2 }), 'files-version');
  for (let count = 0; count < 3; count += 1) await goBack();
  await openScreen('Poster.jpg', 'files-image');
  await goBack();
  await openScreen('Carton outline.dxf', 'files-details');
  await goBack();

  await page.getByRole('link', { name: t('files.all') }).click();
  await pressRow(page, 'Finance');
  await openScreen('Bank export.txt', 'files-not-utf8');
  await goBack();
  await openPdf(page, '报销制度.pdf');
  await saveScreenshot(page, 'files-pdf');
});

test('attachment preview', async ({ page, saveScreenshot, t }) => {
  await selectTab(page, t('common.tabs.collaboration'));
  await pressRow(page, 'Sofia Rossi');
  await openPdf(page, 'Q1 budget.pdf');
  await saveScreenshot(page, 'files-attachment');
});

test('file states', async ({ launchApp, saveScreenshot, t }) => {
  const { org, admin, members } = await createOrgWithMembers();
  const page = await launchApp(admin);
  await openFiles(page, t);
  await saveScreenshot(page, 'files-empty');
  await pressButton(page, t('files.add.title'));
  await saveScreenshot(page, 'files-add');
  await pressButton(page, t('files.add.text'));
  await fillField(page, t('files.name'), 'Agenda');
  await fillField(page, t('files.content'), 'Budget at 10:00');
  await saveScreenshot(page, 'files-new-text');
  await pressButton(page, t('common.create'));

  await pressRow(page, 'Agenda.txt');
  await pressButton(page, t('common.edit'));
  const { items } = await callApi(admin, 'GET', `${org.path}/file-items`);
  const contentPath = `${org.path}/file-items/${items[0].id}/content`;
  await callApi(members[0], 'PUT', contentPath, { text: 'Budget at 11:00', baseVersion: 1 });
  await fillField(page, t('files.content'), 'Budget at 10:00\nHiring at 10:30');
  const toast = locateText(page, t('common.saved.sent'));
  await toast.waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'files-outdated');
  await pressButton(page, t('common.save'));
  await locateText(page, t('common.view')).waitFor();
  await toast.waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'files-conflict');
  await pressButton(page, t('common.back'));

  await page.route('**/files', () => {});
  await page.route('**/files', (route) => route.fulfill({ status: 400 }), { times: 1 });
  await pressButton(page, t('files.add.title'));
  const files = ['Price list.xlsx', 'Samples.zip', 'Slides.pptx'].map((name) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.alloc(2000),
  }));
  await chooseFiles(page, t('media.sources.documents'), files);
  await locateText(page, t('files.upload.failed')).waitFor();
  await saveScreenshot(page, 'files-uploads');
});
