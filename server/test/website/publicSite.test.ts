import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { uploadPhoto } from '../support/media.js';
import { updateMembership } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import { createOrgWithWebsite } from '../support/website.js';

const server = setUpTestServer();

async function createWebsiteWithLogo(changes) {
  const fixture = await createOrgWithWebsite(server, changes);
  const logo = await uploadPhoto(fixture.admin, fixture.org);
  await fixture.updateWebsite({ logoUrl: logo.url }).expect(200);
  return { ...fixture, logoPath: `${fixture.sitePath}/images/${logo.id}` };
}

describe('a published site', () => {
  it('shows the title and the sections in order', async () => {
    const { visitor, sitePath } = await createOrgWithWebsite(server, {
      sections: ['Bread', 'Cakes'].map((heading) => ({ heading, bodyMarkdown: '' })),
      published: true,
    });

    const { text } = await visitor.get(sitePath).expect(200);

    const headings = [...text.matchAll(/<h\d[^>]*>(.*?)</g)].map(([, heading]) => heading);
    expect(headings).toEqual(['Acme', 'Bread', 'Cakes', 'Community']);
  });

  it('allows no script, and no inline style but its palette', async () => {
    const { visitor, sitePath } = await createOrgWithWebsite(server);

    const { text, headers } = await visitor.get(sitePath);

    const cssHash = createHash('sha256')
      .update(/<style>(.*)<\/style>/.exec(text)[1])
      .digest('base64');
    expect(headers['content-security-policy']).toBe(
      `default-src 'none'; style-src 'self' 'sha256-${cssHash}'; img-src 'self'; font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
    );
  });

  it('has link-preview tags with absolute URLs', async () => {
    const { visitor, sitePath, logoPath } = await createWebsiteWithLogo({
      intro: 'Fresh\nbread',
      published: true,
    });

    const { text } = await visitor.get(sitePath);

    const tags = [...text.matchAll(/"og:(\w+)" content="(.*)"/g)].map((match) => match.slice(1));
    expect(Object.fromEntries(tags)).toMatchObject({
      title: 'Acme',
      description: 'Fresh bread',
      url: `https://team.example.com${sitePath}`,
      image: `https://team.example.com${logoPath}`,
    });
  });

  it('uses the site’s language for its own text', async () => {
    const { visitor, sitePath } = await createOrgWithWebsite(server, {
      language: 'zh',
      published: true,
    });

    expect((await visitor.get(sitePath)).text).toMatch(/<html lang="zh-CN">.*你的称呼/s);
  });

  it('serves every asset that the page links', async () => {
    const { visitor, sitePath } = await createOrgWithWebsite(server);
    const { text } = await visitor.get(sitePath);

    for (const path of text.match(/\/site-assets\/[^"]+/g)) await visitor.get(path).expect(200);
  });

  it.each([
    ['full', 'image/jpeg'],
    ['thumbnail', 'image/webp'],
  ])('serves its logo at the size %s', async (size, expectedType) => {
    const { visitor, logoPath } = await createWebsiteWithLogo();

    await visitor.get(`${logoPath}?size=${size}`).expect(200).expect('Content-Type', expectedType);
  });

  it.each([{ published: false }, { logoUrl: null }])(
    'stops serving its logo after %j',
    async (changes) => {
      const { visitor, logoPath, updateWebsite } = await createWebsiteWithLogo();
      const { headers } = await visitor.get(logoPath);

      await updateWebsite(changes);

      await visitor.get(logoPath).set('If-None-Match', headers.etag).expect(404);
    },
  );

  it('does not serve an image of another record', async () => {
    const { org, admin, visitor, sitePath } = await createOrgWithWebsite(server);
    const photo = await uploadPhoto(admin, org);
    await admin.patch(org.path, { logoUrl: photo.url }).expect(200);

    await visitor.get(`${sitePath}/images/${photo.id}`).expect(404);
  });
});

describe('an unpublished site', () => {
  it.each(['', '/board'])('returns "not available" at the subpath "%s"', async (subpath) => {
    const { visitor, sitePath } = await createOrgWithWebsite(server, {});

    await visitor.get(sitePath + subpath).expect(404, /not available/);
  });

  it.each(['unknown-slug', '%00'])('returns the same page as /sites/%s', async (slug) => {
    const { visitor, sitePath } = await createOrgWithWebsite(server, {
      language: 'zh',
      accentColor: '#FF0000',
    });
    const { text } = await visitor.get(sitePath);

    await visitor.get(`/sites/${slug}`).expect(404, text);
  });

  it('answers in the visitor’s language', async () => {
    const { visitor, sitePath } = await createOrgWithWebsite(server, {});

    await visitor
      .get(sitePath)
      .set('Accept-Language', 'zh-CN')
      .expect(404, /无法访问/);
  });
});

describe('a preview', () => {
  async function createPreview() {
    const fixture = await createWebsiteWithLogo({ intro: 'Draft intro' });
    const { body } = await fixture.admin.post(`${fixture.org.path}/website/previews`).expect(201);
    return { ...fixture, previewPath: body.path };
  }

  it('shows an unpublished site and its images without a bearer token', async () => {
    const { visitor, previewPath } = await createPreview();

    const { text } = await visitor.get(previewPath).expect(200, /Draft intro/);

    const [, logoSrc] = /<img class="logo" src="(.*?)"/.exec(text);
    await visitor.get(logoSrc.replaceAll('&amp;', '&')).expect(200);
  });

  it('disables the post form', async () => {
    const { visitor, previewPath } = await createPreview();

    await visitor.get(previewPath).expect(200, /<fieldset disabled>/);
  });

  it('expires after 15 minutes', async () => {
    const { visitor, previewPath } = await createPreview();

    server.clock.advanceTime(15 * MINUTE_MS);

    await visitor.get(previewPath).expect(404);
  });

  it.each([{ role: 'member' }, { status: 'left' }])(
    'ends when its user’s membership becomes %j',
    async (changes) => {
      const { org, admin, visitor, previewPath } = await createPreview();

      await updateMembership(server, org, admin, changes);

      await visitor.get(previewPath).expect(404);
    },
  );

  it('does not open another org’s site', async () => {
    const { visitor, sitePath, previewPath } = await createPreview();
    const otherFixture = await createOrgWithWebsite(server, {});

    await visitor.get(previewPath.replace(sitePath, otherFixture.sitePath)).expect(404);
  });

  it('has its token deleted after expiry', async () => {
    await createPreview();
    server.clock.advanceTime(15 * MINUTE_MS);

    await server.runScheduledJob('delete_expired_preview_tokens');

    expect(await server.db.selectFrom('websitePreviewTokens').selectAll().execute()).toEqual([]);
  });
});
