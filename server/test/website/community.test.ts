import { describe, expect, it } from 'vitest';
import { addMember } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createCommunityPost,
  createOrgWithWebsite,
  generateClientAddress,
  listCommunityPosts,
  submitPostForm,
} from '../support/website.js';

const server = setUpTestServer({ environment: { TRUST_PROXY: '1' } });
const REVIEWED_SITE = { published: true, reviewsPosts: true };
const RETAINED_FORM_PATTERN = /value="Vera Visitor".*>Open on Sundays\?<\/textarea>/s;

function parsePostTexts(html) {
  return [...html.matchAll(/<p dir="auto">(.*?)<\/p>/gs)].map(([, text]) => text);
}

async function listPublicTexts({ visitor, sitePath }, subpath = '') {
  return parsePostTexts((await visitor.get(sitePath + subpath).expect(200)).text);
}

describe('the public form', () => {
  it('shows a post as text', async () => {
    const fixture = await createOrgWithWebsite(server);

    await submitPostForm(fixture, { text: '<b>Hi</b> **there**' }).expect(303);

    expect(await listPublicTexts(fixture)).toEqual(['&lt;b&gt;Hi&lt;/b&gt; **there**']);
  });

  it('returns "not available" on an unpublished site', async () => {
    await submitPostForm(await createOrgWithWebsite(server, {})).expect(404, /not available/);
  });

  it.each([
    ['a blank name', { authorName: ' ' }],
    ['NUL', { text: 'a\0' }],
    ['2,001 characters', { text: 'x'.repeat(2001) }],
    ['a filled honeypot', { website: 'x' }],
  ])('stores nothing for %s', async (_description, fields) => {
    const fixture = await createOrgWithWebsite(server);

    await submitPostForm(fixture, fields).expect(400);

    expect(await listCommunityPosts(fixture)).toEqual([]);
  });

  it('keeps text that is too long and names the limit beside it', async () => {
    const fixture = await createOrgWithWebsite(server);

    await submitPostForm(fixture, { text: 'x'.repeat(2001) }).expect(
      400,
      />x{2001}<\/textarea>\s*<p.*at most 2000 characters/,
    );
  });

  it('counts a line break as one character', async () => {
    const fixture = await createOrgWithWebsite(server);

    await submitPostForm(fixture, { text: `${'x'.repeat(1998)}\r\nx` }).expect(303);
  });

  it('refuses an address’s sixth post and keeps its values', async () => {
    const fixture = await createOrgWithWebsite(server);
    const address = generateClientAddress();
    await Promise.all(
      Array.from({ length: 5 }, () => submitPostForm(fixture, {}, address).expect(303)),
    );

    await submitPostForm(fixture, {}, address)
      .expect('Retry-After', /^\d+$/)
      .expect(429, RETAINED_FORM_PATTERN);
  });

  it('refuses a site’s 101st post in 10 minutes', async () => {
    const fixture = await createOrgWithWebsite(server);
    await Promise.all(Array.from({ length: 100 }, () => submitPostForm(fixture).expect(303)));

    await submitPostForm(fixture).expect(429, /Try again in 10 min/);
  });
});

it('links from the board’s first 20 posts to older ones', async () => {
  const fixture = await createOrgWithWebsite(server);
  for (let index = 0; index < 22; index += 1) {
    await createCommunityPost(fixture, { text: `Post ${index}` });
  }
  const firstPage = await fixture.visitor.get(`${fixture.sitePath}/board`);

  const secondPage = await fixture.visitor.get(/rel="next" href="(.*)#/.exec(firstPage.text)[1]);

  expect(parsePostTexts(secondPage.text)).toEqual(['Post 1', 'Post 0']);
});

it('notifies only admins of a post', async () => {
  const fixture = await createOrgWithWebsite(server);

  const post = await createCommunityPost(fixture);

  expect((await fixture.admin.get('/me/notifications')).body.items).toMatchObject([
    { category: 'community', body: { en: 'Open on Sundays?' }, link: post.path },
  ]);
  expect((await fixture.member.get('/me/notifications')).body.items).toEqual([]);
});

describe('moderation', () => {
  it.each(['', '/board'])('omits a hidden post at the subpath "%s"', async (subpath) => {
    const fixture = await createOrgWithWebsite(server);
    const post = await createCommunityPost(fixture);

    await fixture.admin.patch(post.path, { hidden: true }).expect(200);

    expect(await listPublicTexts(fixture, subpath)).toEqual([]);
  });

  it('tells the visitor that a post awaits review, and omits it', async () => {
    const fixture = await createOrgWithWebsite(server, REVIEWED_SITE);

    const { text } = await submitPostForm(fixture).redirects(1);

    expect(text).toContain('Your post will appear once we have reviewed it.');
    expect(parsePostTexts(text)).toEqual([]);
  });

  it.each([
    ['an approved', [false]],
    ['a restored', [true, false]],
  ])('shows %s post', async (_description, hiddenValues) => {
    const fixture = await createOrgWithWebsite(server, REVIEWED_SITE);
    const post = await createCommunityPost(fixture);

    for (const hidden of hiddenValues) await fixture.admin.patch(post.path, { hidden });

    expect(await listPublicTexts(fixture)).toEqual(['Open on Sundays?']);
  });

  it.each(['unreviewed', 'visible', 'hidden'])(
    'lists the posts with the status %s',
    async (status) => {
      const fixture = await createOrgWithWebsite(server, REVIEWED_SITE);
      await createCommunityPost(fixture, { text: 'unreviewed' });
      for (const text of ['visible', 'hidden']) {
        const post = await createCommunityPost(fixture, { text });
        await fixture.admin.patch(post.path, { hidden: text === 'hidden' });
      }

      expect(await listCommunityPosts(fixture, status)).toMatchObject([{ text: status }]);
    },
  );

  it('marks the moderator’s notification of the post as read', async () => {
    const fixture = await createOrgWithWebsite(server, REVIEWED_SITE);
    const post = await createCommunityPost(fixture);

    await fixture.admin.patch(post.path, { hidden: false });

    const { body } = await fixture.admin.get('/me/notifications');
    expect(body.items).toMatchObject([{ isRead: true }]);
  });

  it('deletes a post', async () => {
    const fixture = await createOrgWithWebsite(server);
    const post = await createCommunityPost(fixture);

    await fixture.admin.delete(post.path).expect(204);

    await fixture.admin.get(post.path).expect(404);
  });

  it('writes one audit entry when a post is hidden twice', async () => {
    const fixture = await createOrgWithWebsite(server);
    const { org, admin } = fixture;
    const post = await createCommunityPost(fixture);

    await Promise.all([true, true].map((hidden) => admin.patch(post.path, { hidden })));

    const { body } = await admin.get(`${org.path}/audit-entries?category=website`);
    expect(body.items.map(({ action }) => action)).toEqual([
      'community_post_hidden',
      'website_published',
    ]);
  });

  it('returns 404 for another org’s post', async () => {
    const post = await createCommunityPost(await createOrgWithWebsite(server));
    const { org, admin } = await createOrgWithWebsite(server);

    await admin.delete(`${org.path}/community-posts/${post.id}`).expect(404);
  });
});

describe('the board summary', () => {
  async function createBoardWithReadMark(lastReadAt?) {
    const fixture = await createOrgWithWebsite(server, REVIEWED_SITE);
    const boardPath = `${fixture.org.path}/community-board`;
    const { createdAt } = await createCommunityPost(fixture);
    await fixture.admin
      .put(`${boardPath}/read-mark`, { lastReadAt: lastReadAt ?? createdAt })
      .expect(204);
    await createCommunityPost(fixture);
    return { ...fixture, boardPath };
  }

  it('counts the posts after the caller’s read mark', async () => {
    const { admin, boardPath } = await createBoardWithReadMark();

    expect((await admin.get(boardPath)).body).toMatchObject({
      newPostCount: 1,
      unreviewedPostCount: 2,
    });
  });

  it('ignores another admin’s read mark', async () => {
    const { org, boardPath } = await createBoardWithReadMark();
    const otherAdmin = await addMember(server, org, 'Dee Admin', 'admin');

    expect((await otherAdmin.get(boardPath)).body.newPostCount).toBe(2);
  });

  it('limits a read mark to the current time', async () => {
    const { admin, boardPath } = await createBoardWithReadMark('2099-01-01T00:00:00Z');

    expect((await admin.get(boardPath)).body.newPostCount).toBe(1);
  });

  it('never moves a read mark back', async () => {
    const { admin, boardPath } = await createBoardWithReadMark();

    await admin.put(`${boardPath}/read-mark`, { lastReadAt: '2020-01-01T00:00:00Z' });

    expect((await admin.get(boardPath)).body.newPostCount).toBe(1);
  });

  it('is deleted with its org, as is the site', async () => {
    const { org, admin, visitor, sitePath } = await createBoardWithReadMark();
    await admin.post(`${org.path}/website/previews`);

    await admin.delete(`${org.path}?name=Acme`).expect(204);

    await visitor.get(sitePath).expect(404);
  });
});
