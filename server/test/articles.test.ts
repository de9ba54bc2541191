import { describe, expect, it } from 'vitest';
import { buildExcerpt } from '../src/modules/articles/excerpt.js';
import { findMarkdownUploadUrls } from '../src/modules/media/markdownUploads.js';
import { connectSocket } from './support/clients.js';
import { uploadFile, uploadPhoto } from './support/media.js';
import { createOrgWithMembers } from './support/orgs.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createArticle(user, org, fields = {}) {
  const { body } = await user
    .post(`${org.path}/articles`, { title: 'Plan', bodyMarkdown: 'Text', ...fields })
    .expect(201);
  return { ...body, path: `${org.path}/articles/${body.id}` };
}

async function listTitles(user, org, query = {}) {
  const { body } = await user.get(`${org.path}/articles`).query(query).expect(200);
  return body.items.map((article) => article.title);
}

describe('drafts', () => {
  it('returns 404 to a member', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    const draft = await createArticle(admin, org);

    expect((await member.get(draft.path)).status).toBe(404);
  });

  it.each(['draft', 'all'])('lists a draft under status %s for editors only', async (status) => {
    const { org, admin, member } = await createOrgWithMembers(server);
    await createArticle(admin, org);

    expect(await listTitles(admin, org, { status })).toEqual(['Plan']);
    expect(await listTitles(member, org, { status })).toEqual([]);
  });

  it('emits no event to a member', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    const socket = await connectSocket(member);

    await createArticle(admin, org);

    expect(await socket.listEvents('resource:changed')).toEqual([]);
  });
});

describe('publishing', () => {
  it('keeps publishedAt when a published article is edited', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const article = await createArticle(admin, org, { isPublished: true });
    server.clock.advanceTime(60_000);

    const { body } = await admin.patch(article.path, { title: 'Revised' });

    expect(body).toMatchObject({
      title: 'Revised',
      bodyMarkdown: 'Text',
      publishedAt: '2027-01-04T08:00:00.000Z',
    });
  });

  it('unpins an article that is unpublished', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const article = await createArticle(admin, org, { isPublished: true, isPinned: true });

    const { body } = await admin.patch(article.path, { isPublished: false });

    expect(body).toMatchObject({ publishedAt: null, isPinned: false });
  });

  it('pages pinned articles first, then the newest', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    for (const title of ['Pinned', 'Older', 'Newer']) {
      await createArticle(admin, org, { title, isPublished: true, isPinned: title === 'Pinned' });
      server.clock.advanceTime(1000);
    }

    const { body: firstPage } = await member.get(`${org.path}/articles?limit=1`);

    expect(firstPage.items[0].title).toBe('Pinned');
    expect(await listTitles(member, org, { cursor: firstPage.nextCursor })).toEqual([
      'Newer',
      'Older',
    ]);
  });

  it('notifies members once when two requests publish concurrently', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    const draft = await createArticle(admin, org);
    const changes = { isPublished: true, notifiesMembers: true };

    await Promise.all([admin.patch(draft.path, changes), admin.patch(draft.path, changes)]);

    expect((await member.get('/me/notifications')).body.items).toMatchObject([
      { category: 'news', link: draft.path },
    ]);
  });

  it('notifies nobody without notifiesMembers', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);

    await createArticle(admin, org, { isPublished: true });

    expect((await member.get('/me/notifications')).body.items).toEqual([]);
  });

  it('returns 404 for an article of another org', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const other = await createOrgWithMembers(server);
    const article = await createArticle(other.admin, other.org);

    const response = await admin.patch(`${org.path}/articles/${article.id}`, { isPublished: true });

    expect(response.status).toBe(404);
  });
});

describe('images', () => {
  const UPLOAD_URL = '/files/00000000-0000-4000-8000-000000000001';

  it.each([
    [true, 200],
    [false, 404],
  ])(
    'with isPublished %s answers a member’s download with %i',
    async (isPublished, expectedStatus) => {
      const { org, admin, member } = await createOrgWithMembers(server);
      const { url } = await uploadPhoto(admin, org);
      await createArticle(admin, org, { isPublished, bodyMarkdown: `![](${url})` });

      expect((await member.get(url)).status).toBe(expectedStatus);
    },
  );

  it('revokes access to the cover of a deleted article', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    const { url } = await uploadPhoto(admin, org);
    const article = await createArticle(admin, org, { isPublished: true, coverUrl: url });

    await admin.delete(article.path).expect(204);

    expect((await member.get(url)).status).toBe(404);
  });

  it('refuses a cover that is not a photo', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const { url } = await uploadFile(admin, org);

    const { body } = await admin.post(`${org.path}/articles`, { title: 'Plan', coverUrl: url });

    expect(body.errors).toMatchObject([{ field: 'coverUrl', code: 'image_required' }]);
  });

  it('refuses an upload that the writer cannot read', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    const { url } = await uploadPhoto(member, org);

    const response = await admin.post(`${org.path}/articles`, {
      title: 'Plan',
      bodyMarkdown: `![](${url})`,
    });

    expect(response.status).toBe(404);
  });

  it.each([
    [`![a](${UPLOAD_URL}) ![b](${UPLOAD_URL})`, [UPLOAD_URL]],
    [`![a][photo]\n\n[photo]: ${UPLOAD_URL}`, [UPLOAD_URL]],
    [`\`![a](${UPLOAD_URL})\``, []],
    [`![a](https://example.com${UPLOAD_URL})`, []],
  ])('finds the uploads of %j', (markdown, expectedUrls) => {
    expect(findMarkdownUploadUrls(markdown)).toEqual(expectedUrls);
  });
});

it.each([
  ['# Heading\n\n![alt](a.png)\n\nA **bold**\n[link](https://example.com)', 'A bold link'],
  ['字'.repeat(161), `${'字'.repeat(160)}…`],
  ['', ''],
])('builds a plain-text excerpt, case %#', (markdown, expectedExcerpt) => {
  expect(buildExcerpt(markdown)).toBe(expectedExcerpt);
});
