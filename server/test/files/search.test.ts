import { readFile } from 'node:fs/promises';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import { beforeEach, expect, it } from 'vitest';
import { createChinesePdf, createPdf } from '../../dev/demo/media.js';
import { createFolder, createItem, listItems, saveText, uploadItem } from '../support/files.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let org, member;

beforeEach(async () => {
  ({ org, member } = await createOrgWithMembers(server));
});

async function searchItems(searchText) {
  await server.runQueuedJobs();
  return listItems(member, org, { searchText });
}

async function searchNames(searchText) {
  return (await searchItems(searchText)).map((item) => item.name);
}

function formatExcerpt(excerpt) {
  return excerpt.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

async function createEncryptedPdf() {
  const document = await PDFDocument.create();
  document.addPage();
  const hash = PDFHexString.of('ab'.repeat(32));
  const encryption = { Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -44 };
  document.context.trailerInfo.Encrypt = document.context.obj(encryption);
  return document.save({ useObjectStreams: false });
}

it.each([
  ['报销', '请提交报销单据', '请提交[报销]单据'],
  ['销', '请提交报销单据', '请提交报[销]单据'],
  ['报销单据', '请提交报销单据', '请提交[报销单据]'],
  ['CAFE', 'Le Café Noir', 'Le [Café] Noir'],
  ['café', 'Le Cafe\u0301 Noir', 'Le [Cafe\u0301] Noir'],
  ['strasse 5', '😀 Große Straße 5', '😀 Große [Straße 5]'],
  ['q1', 'ﬁnal Ｑ１ report', 'ﬁnal [Ｑ１] report'],
  ['two words', 'two\r\n  words', '[two words]'],
  ['50%', 'a 50% share', 'a [50%] share'],
])('finds and highlights %j in %j', async (searchText, text, expectedExcerpt) => {
  await createItem(member, org, { name: 'a.txt', text });

  const [item] = await searchItems(searchText);

  expect(formatExcerpt(item.match.text)).toBe(expectedExcerpt);
});

it.each(['%', 'b_d', 'b%t', '\\', '销报'])('matches %j only literally', async (searchText) => {
  await createItem(member, org, { name: 'budget.txt', text: 'budget 报销' });

  expect(await searchNames(searchText)).toEqual([]);
});

it('finds a phrase that spans two chunks', async () => {
  const text = `${'word '.repeat(199)}quarterly review ${'word '.repeat(300)}`;
  await createItem(member, org, { name: 'a.txt', text });

  const [item] = await searchItems('quarterly review');

  expect(formatExcerpt(item.match.text)).toMatch(/^…(word ){4}\[quarterly review\] word.*…$/);
});

it('leaves Markdown syntax out of an excerpt', async () => {
  await createItem(member, org, { name: 'a.md', text: '# Plan\n\nThe **spring** range' });

  const [item] = await searchItems('spring range');

  expect(formatExcerpt(item.match.text)).toBe('Plan The [spring range]');
});

it.each([
  ['a.pdf', 'quarterly', async () => (await createPdf('a.pdf', ['The quarterly review'])).content],
  ['b.pdf', '报销', async () => (await createChinesePdf('b.pdf', ['请提交报', '销单据'])).content],
  ['c.docx', 'quarterly', () => readFile(new URL('minutes.docx', import.meta.url))],
])('extracts the text of %s', async (name, searchText, createContent) => {
  await uploadItem(member, org, { name, content: await createContent() });

  expect(await searchNames(searchText)).toEqual([name]);
});

it.each([
  ['damaged report.pdf', () => '%PDF-1.7 truncated'],
  ['encrypted report.pdf', createEncryptedPdf],
  ['damaged report.docx', () => 'PK truncated'],
  ['GBK report.txt', () => Buffer.from('b1a8cffa', 'hex')],
])('finds %s by name only', async (name, createContent) => {
  await uploadItem(member, org, { name, content: await createContent() });

  expect(await searchItems('report')).toMatchObject([{ name, match: { text: null } }]);
});

it.each([1, 2, 3])('lists name matches first when the first page has %i', async (limit) => {
  for (const name of ['Budget 1', 'Budget 2', 'Notes 1', 'Notes 2']) {
    server.clock.advanceTime(1000);
    await createItem(member, org, { name, text: 'budget' });
  }
  await server.runQueuedJobs();

  const searchText = 'budget';
  const { body } = await member.get(`${org.path}/file-items`).query({ searchText, limit });
  const laterItems = await listItems(member, org, { searchText, cursor: body.nextCursor });

  const names = [...body.items, ...laterItems].map((item) => item.name);
  expect(names).toEqual(['Budget 2', 'Budget 1', 'Notes 2', 'Notes 1']);
});

it('returns the location of a result', async () => {
  const { id } = await createFolder(member, org, 'Finance');
  await createItem(member, org, { name: 'budget.txt', parentId: id });

  expect((await searchItems('budget'))[0].match.parentPath).toEqual([{ id, name: 'Finance' }]);
});

it('searches only the current version', async () => {
  const item = await createItem(member, org, { name: 'a.txt', text: 'winter' });
  await server.runQueuedJobs();

  await saveText(member, item, 'summer');

  expect([await searchNames('winter'), await searchNames('summer')]).toEqual([[], ['a.txt']]);
});

it('indexes a file that a rename turns into text', async () => {
  const item = await uploadItem(member, org, { name: 'a.bin', content: 'budget' });
  await server.runQueuedJobs();

  await member.patch(item.path, { name: 'a.txt' });

  expect(await searchNames('budget')).toEqual(['a.txt']);
});

it('omits the descendants of a deleted folder', async () => {
  const parent = await createFolder(member, org, 'Plans');
  await createItem(member, org, { name: 'budget.txt', text: 'budget', parentId: parent.id });

  await member.delete(parent.path);

  expect(await searchNames('budget')).toEqual([]);
});

it('omits the files of another org', async () => {
  const other = await createOrgWithMembers(server);
  await createItem(other.member, other.org, { name: 'budget.txt', text: 'budget' });

  expect(await searchNames('budget')).toEqual([]);
});
