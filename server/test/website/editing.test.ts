import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { connectSocket, createUser } from '../support/clients.js';
import { uploadFile, uploadPhoto } from '../support/media.js';
import { addMember, createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import { createOrgWithWebsite } from '../support/website.js';

const server = setUpTestServer();
const SECTION = { heading: 'About', bodyMarkdown: 'Text' };

async function getInitialWebsite(name) {
  const { org, admin } = await createOrgWithMembers(server, { name });
  return (await admin.get(`${org.path}/website`).expect(200)).body;
}

describe('a new org’s website', () => {
  it('is unpublished and named after the org', async () => {
    expect(await getInitialWebsite('Zoë’s Café & Bar!')).toMatchObject({
      title: 'Zoë’s Café & Bar!',
      slug: 'zoes-cafe-bar',
      url: 'https://team.example.com/sites/zoes-cafe-bar',
      sections: [],
      published: false,
    });
  });

  it('gets a suffix when its slug is taken', async () => {
    await getInitialWebsite('Duplicate');

    expect((await getInitialWebsite('Duplicate')).slug).toMatch(/^duplicate-[0-9a-f]{6}$/);
  });

  it.each(['北方工作室', 'X'])('gets a generic slug for the name %s', async (name) => {
    expect((await getInitialWebsite(name)).slug).toMatch(/^site-[0-9a-f]{6}$/);
  });

  it('has its creator’s language', async () => {
    const user = await createUser(server);
    await user.patch('/me', { language: 'zh' }).expect(200);

    const { body: org } = await user.post('/orgs', { name: 'Acme', type: 'family' });

    expect((await user.get(`/orgs/${org.id}/website`)).body.language).toBe('zh');
  });
});

describe('slugs', () => {
  it('reports a slug as available unless another org has it, in any letter case', async () => {
    await createOrgWithWebsite(server, { slug: 'other-org' });
    const { org, admin } = await createOrgWithWebsite(server, { slug: 'own-org' });

    const responses = await Promise.all(
      ['Other-Org', 'own-org', 'unused'].map((slug) =>
        admin.get(`${org.path}/website/slug-availability?slug=${slug}`),
      ),
    );

    expect(responses.map(({ body }) => body.isAvailable)).toEqual([false, true, true]);
  });

  it('refuses one of two orgs that claim a slug concurrently', async () => {
    const fixtures = [await createOrgWithWebsite(server), await createOrgWithWebsite(server)];

    const responses = await Promise.all(
      fixtures.map(({ updateWebsite }) => updateWebsite({ slug: 'contested' })),
    );

    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toMatchObject([
      { status: 409, code: 'slug_taken', errors: [{ field: 'slug' }] },
    ]);
  });
});

describe('PATCH website', () => {
  it.each([
    ['a short slug', { slug: 'ab' }],
    ['a slug with a slash', { slug: 'one/two' }],
    ['a slug that ends in a hyphen', { slug: 'abc-' }],
    ['an empty title', { title: ' ' }],
    ['CSS as the colour', { accentColor: '#000000;display:none' }],
    ['31 sections', { sections: Array(31).fill(SECTION) }],
    ['a repeated section id', { sections: Array(2).fill({ ...SECTION, id: randomUUID() }) }],
    [
      '100,002 characters in all',
      { sections: Array(2).fill({ ...SECTION, bodyMarkdown: 'x'.repeat(50_001) }) },
    ],
  ])('returns 400 for %s', async (_description, changes) => {
    const { updateWebsite } = await createOrgWithWebsite(server);

    await updateWebsite(changes).expect(400);
  });

  it('stores reordered sections with their ids', async () => {
    const { website, updateWebsite } = await createOrgWithWebsite(server, {
      sections: [SECTION, { ...SECTION, heading: 'Contact' }],
    });
    const sections = website.sections.toReversed();

    expect((await updateWebsite({ sections })).body.sections).toEqual(sections);
  });

  it('refuses a document as the logo', async () => {
    const { org, admin, updateWebsite } = await createOrgWithWebsite(server);
    const { url } = await uploadFile(admin, org);

    expect((await updateWebsite({ logoUrl: url })).body.code).toBe('image_required');
  });

  it('refuses an image that the admin cannot read', async () => {
    const { org, member, updateWebsite } = await createOrgWithWebsite(server);
    const { url } = await uploadPhoto(member, org);

    await updateWebsite({ sections: [{ ...SECTION, bodyMarkdown: `![](${url})` }] }).expect(404);
  });

  it.each([
    ['admin', 200],
    ['editor', 404],
  ])('answers an %s’s download of a draft’s logo with %i', async (role, expectedStatus) => {
    const { org, admin, updateWebsite } = await createOrgWithWebsite(server, {});
    const { url } = await uploadPhoto(admin, org);
    await updateWebsite({ logoUrl: url });
    const reader = await addMember(server, org, 'Reader', role);

    await reader.get(url).expect(expectedStatus);
  });

  it('writes an audit entry for each kind of change', async () => {
    const { org, admin } = await createOrgWithWebsite(server, {
      intro: 'Hello',
      slug: 'audited',
      published: true,
      reviewsPosts: true,
    });

    const { body } = await admin.get(`${org.path}/audit-entries?category=website`);

    expect(body.items.map(({ action }) => action).sort()).toEqual([
      'post_review_changed',
      'website_edited',
      'website_published',
      'website_slug_changed',
    ]);
  });

  it('publishes the change to admins only', async () => {
    const { org, admin, member, updateWebsite } = await createOrgWithWebsite(server);
    const [adminSocket, memberSocket] = await Promise.all([admin, member].map(connectSocket));
    const change = { orgId: org.id, resource: 'website', id: org.id };

    await updateWebsite({ intro: 'Hello' });

    await expect.poll(() => adminSocket.listEvents('resource:changed')).toContainEqual(change);
    expect(await memberSocket.listEvents('resource:changed')).not.toContainEqual(change);
  });
});
