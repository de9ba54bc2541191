import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createItem, downloadText, saveText, uploadItem } from '../support/files.js';
import { uploadPhoto } from '../support/media.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const MEGABYTE = 1024 * 1024;
const server = setUpTestServer();
let org, admin, member, file;

beforeEach(async () => {
  ({ org, admin, member } = await createOrgWithMembers(server));
  file = await uploadItem(member, org, { name: 'Plan.md', content: '# Plan' });
});

it('increments the version on a save', async () => {
  const { body } = await saveText(admin, file, '# New plan');

  expect(body).toMatchObject({
    version: 2,
    content: { text: '# New plan' },
    replacedVersion: null,
  });
});

describe('when two people open version 1 and both save', () => {
  let secondResponse;

  beforeEach(async () => {
    await saveText(admin, file, 'By Ada').expect(200);
    secondResponse = await saveText(member, file, 'By Ben').expect(200);
  });

  it('keeps the last write as version 3', async () => {
    const { body } = await admin.get(file.path);

    expect(body).toMatchObject({ version: 3, content: { text: 'By Ben' } });
  });

  it('warns the second writer with the replaced version and its author', () => {
    expect(secondResponse.body.replacedVersion).toMatchObject({
      version: 2,
      author: { displayName: 'Ada Admin' },
    });
  });

  it('gives both writers a link to the replaced version', async () => {
    const inboxes = await Promise.all([admin, member].map((user) => user.get('/me/notifications')));

    const expectedLink = `${file.path}/versions/2`;
    expect(inboxes.map(({ body }) => body.items[0].link)).toEqual([expectedLink, expectedLink]);
  });

  it('lists every version, newest first', async () => {
    const { body } = await admin.get(`${file.path}/versions`);

    expect(body.items.map(({ version }) => version)).toEqual([3, 2, 1]);
  });

  it('returns the text of version 2', async () => {
    expect((await member.get(`${file.path}/versions/2`)).body.content.text).toBe('By Ada');
  });

  it('restores version 2 as version 4', async () => {
    const { body } = await member.post(`${file.path}/versions/2/restoration`);

    expect(body).toMatchObject({ version: 4, content: { text: 'By Ada' }, replacedVersion: null });
  });
});

it('warns exactly one of two concurrent writers', async () => {
  const responses = await Promise.all([saveText(admin, file, 'A'), saveText(member, file, 'B')]);

  const outcomes = responses.map(({ body }) => [body.version, body.replacedVersion?.version]);
  expect(outcomes.sort()).toEqual([
    [2, undefined],
    [3, 2],
  ]);
});

it('does not warn about the previous save of the same editing session', async () => {
  const editSessionId = randomUUID();
  await saveText(member, file, 'First', { editSessionId });

  const { body } = await saveText(member, file, 'Second', { editSessionId });

  expect(body).toMatchObject({ version: 3, replacedVersion: null });
});

describe('encodings', () => {
  it('returns text without its byte-order mark and carriage returns', async () => {
    const item = await uploadItem(member, org, { content: '\uFEFFa\r\nb' });

    expect((await member.get(item.path)).body.content).toEqual({
      status: 'editable',
      text: 'a\nb',
    });
  });

  it.each([
    ['a\nb', 'a\nb\nc'],
    ['\uFEFFa\nb', '\uFEFFa\nb\nc'],
    ['a\r\nb', 'a\r\nb\r\nc'],
    ['\uFEFFa\r\nb', '\uFEFFa\r\nb\r\nc'],
    ['a\r\n\nb', 'a\r\n\nb\nc'],
  ])('stores %j with an appended line as %j', async (content, expectedContent) => {
    const item = await uploadItem(member, org, { content });
    const { text } = (await member.get(item.path)).body.content;

    const { body } = await saveText(member, item, `${text}\nc`);

    expect(await downloadText(member, body.url)).toBe(expectedContent);
  });

  describe.each([
    ['GBK', Buffer.from('b1a8cffa', 'hex')],
    ['Latin-1', Buffer.from('café', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFtext', 'utf16le')],
    ['UTF-16 without a byte-order mark', Buffer.from('text', 'utf16le')],
  ])('a file in %s', (_encoding, content) => {
    it('has no text', async () => {
      const item = await uploadItem(member, org, { content });

      expect((await member.get(item.path)).body.content).toEqual({ status: 'not_utf8', text: '' });
    });

    it('cannot be saved over', async () => {
      const item = await uploadItem(member, org, { content });

      const { body } = await saveText(member, item, 'New');

      expect(body).toMatchObject({ status: 409, code: 'text_not_utf8' });
    });
  });
});

describe('limits', () => {
  it('returns the first megabyte of a larger text without splitting a character', async () => {
    const item = await uploadItem(member, org, { content: '报'.repeat(400_000) });

    const { body } = await admin.get(`${org.path}${item.url}/text`);

    expect([body.status, body.text.length]).toEqual(['too_large', 349_525]);
  });

  it('returns 409 for a save over a larger text', async () => {
    const item = await uploadItem(member, org, { content: 'a'.repeat(MEGABYTE + 1) });

    await saveText(member, item, 'Short').expect(409);
  });

  it.each([
    [200, 'a'],
    [413, 'é'],
  ])('returns %i for 1,048,576 times "%s"', async (expectedStatus, character) => {
    await saveText(member, file, character.repeat(MEGABYTE)).expect(expectedStatus);
  });

  it('returns 409 for a save over a PDF', async () => {
    const item = await uploadItem(member, org, { name: 'a.pdf', content: '%PDF-1.4' });

    expect((await saveText(member, item, 'Text')).body.code).toBe('not_a_text_file');
  });
});

describe('images in Markdown', () => {
  it('lets members read a photo that the writer inserts', async () => {
    const photo = await uploadPhoto(member, org);
    await saveText(member, file, `![](${photo.url})`);

    const { body } = await admin.get(`${org.path}${photo.url}/inline-image`);

    expect(body.dataUri).toMatch(/^data:image\/webp;base64,./);
  });

  it('keeps a photo private when its owner saves a url that someone else typed', async () => {
    const photo = await uploadPhoto(admin, org);
    const item = await createItem(member, org, { name: 'a.md', text: `![](${photo.url})` });

    await saveText(admin, item, `Edited ![](${photo.url})`).expect(200);

    await member.get(`${org.path}${photo.url}/inline-image`).expect(404);
  });
});
