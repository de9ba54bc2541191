import { describe, expect, it, vi } from 'vitest';
import { listPosts } from '../src/modules/circles/queries.js';
import { connectSocket } from './support/clients.js';
import { uploadPhoto } from './support/media.js';
import { createOrgWithMembers } from './support/orgs.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createPost(user, org, fields = { text: 'Hello' }) {
  const { body } = await user.post(`${org.path}/circle-posts`, fields).expect(201);
  return { ...body, path: `${org.path}/circle-posts/${body.id}` };
}

/** `member` is the post's author. */
async function createOrgWithPost() {
  const fixture = await createOrgWithMembers(server);
  return { ...fixture, post: await createPost(fixture.member, fixture.org) };
}

async function createComment(user, post, text = 'Nice') {
  server.clock.advanceTime(1000);
  const { body } = await user.post(`${post.path}/comments`, { text }).expect(201);
  return { ...body, path: `${post.path}/comments/${body.id}` };
}

async function listNotifications(user) {
  return (await user.get('/me/notifications').expect(200)).body.items;
}

describe('posts', () => {
  it('lets another member download each of 9 images', async () => {
    const { org, member, otherMember } = await createOrgWithMembers(server);
    const photos = await Promise.all(Array.from({ length: 9 }, () => uploadPhoto(member, org)));

    await createPost(member, org, { imageUrls: photos.map((photo) => photo.url) });

    for (const { url } of photos) expect((await otherMember.get(url)).status).toBe(200);
  });

  it('refuses a tenth image and names the limit', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const { url } = await uploadPhoto(member, org);

    const { body } = await member.post(`${org.path}/circle-posts`, {
      imageUrls: Array(10).fill(url),
    });

    expect(body).toMatchObject({ status: 400, detail: 'imageUrls: Expected at most 9 images' });
  });

  it.each([
    [0, 400],
    [2000, 201],
    [2001, 400],
  ])('answers a text of %i characters with %i', async (length, expectedStatus) => {
    const { org, member } = await createOrgWithMembers(server);

    const response = await member.post(`${org.path}/circle-posts`, { text: 'a'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['member', 204],
    ['admin', 204],
    ['otherMember', 403],
  ])('answers a deletion by %s with %i', async (caller, expectedStatus) => {
    const fixture = await createOrgWithPost();

    expect((await fixture[caller].delete(fixture.post.path)).status).toBe(expectedStatus);
  });

  it.each([
    ['member', 200],
    ['admin', 403],
  ])('answers an edit by %s with %i', async (caller, expectedStatus) => {
    const fixture = await createOrgWithPost();

    const response = await fixture[caller].patch(fixture.post.path, { text: 'Edited' });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['', '/comments', '/likes'])(
    'returns 404 for {postId}%s of another org',
    async (suffix) => {
      const { post } = await createOrgWithPost();
      const { org, admin } = await createOrgWithMembers(server);

      expect((await admin.get(`${org.path}/circle-posts/${post.id}${suffix}`)).status).toBe(404);
    },
  );

  it.each([1, 8])(
    'loads a page of %i liked and commented posts in 2 queries',
    async (postCount) => {
      const { org, admin, member } = await createOrgWithMembers(server);
      for (let index = 0; index < postCount; index += 1) {
        const post = await createPost(member, org);
        await admin.put(`${post.path}/like`, { isLiked: true });
        await createComment(admin, post);
      }
      const transformResult = vi.fn(async ({ result }) => result);
      const db = server.db.withPlugin({ transformQuery: ({ node }) => node, transformResult });

      await listPosts({ db, orgId: org.id, userId: member.id, role: 'member' }, { limit: 50 });

      expect(transformResult).toHaveBeenCalledTimes(2);
    },
  );
});

describe('likes', () => {
  it('counts concurrent likes by one user once', async () => {
    const { admin, post } = await createOrgWithPost();

    await Promise.all(
      [1, 2].map(() => admin.put(`${post.path}/like`, { isLiked: true }).expect(204)),
    );

    expect((await admin.get(post.path)).body.likeIds).toEqual([admin.id]);
  });

  it('lists those who still like the post', async () => {
    const { admin, member, post } = await createOrgWithPost();
    for (const user of [admin, member]) await user.put(`${post.path}/like`, { isLiked: true });

    await admin.put(`${post.path}/like`, { isLiked: false });

    expect((await admin.get(`${post.path}/likes`)).body.items).toMatchObject([
      { displayName: 'Ben Member' },
    ]);
  });

  it('emits the change to other members', async () => {
    const { org, admin, otherMember, post } = await createOrgWithPost();
    const socket = await connectSocket(otherMember);

    await admin.put(`${post.path}/like`, { isLiked: true });

    expect(await socket.listEvents('resource:changed')).toEqual([
      { orgId: org.id, resource: 'circle-posts', id: post.id },
    ]);
  });
});

describe('comments', () => {
  it('embeds the count and the last 3 in the feed', async () => {
    const { org, admin, post } = await createOrgWithPost();
    for (const text of ['1', '2', '3', '4']) await createComment(admin, post, text);

    const { body } = await admin.get(`${org.path}/circle-posts`);

    expect(body.items[0]).toMatchObject({
      commentCount: 4,
      recentComments: [{ text: '2' }, { text: '3' }, { text: '4' }],
    });
  });

  it('returns 400 for 501 characters', async () => {
    const { admin, post } = await createOrgWithPost();

    const response = await admin.post(`${post.path}/comments`, { text: 'a'.repeat(501) });

    expect(response.status).toBe(400);
  });

  it('notifies the post’s author of others’ comments only', async () => {
    const { admin, member, post } = await createOrgWithPost();

    await createComment(member, post);
    await createComment(admin, post);

    expect(await listNotifications(member)).toMatchObject([
      { title: { en: 'Ada Admin commented on your post' }, link: post.path },
    ]);
  });

  it.each([
    ['otherMember', 204],
    ['admin', 204],
    ['member', 403],
  ])(
    'answers a deletion of otherMember’s comment by %s with %i',
    async (caller, expectedStatus) => {
      const fixture = await createOrgWithPost();
      const comment = await createComment(fixture.otherMember, fixture.post);

      expect((await fixture[caller].delete(comment.path)).status).toBe(expectedStatus);
    },
  );

  it.each([
    ['otherMember', 200],
    ['admin', 403],
  ])('answers an edit of otherMember’s comment by %s with %i', async (caller, expectedStatus) => {
    const fixture = await createOrgWithPost();
    const comment = await createComment(fixture.otherMember, fixture.post);

    const response = await fixture[caller].patch(comment.path, { text: 'Edited' });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('reports', () => {
  it('notifies the admins once per reporter', async () => {
    const { admin, otherMember, post } = await createOrgWithPost();

    await otherMember.post(`${post.path}/reports`).expect(204);
    await otherMember.post(`${post.path}/reports`).expect(204);

    expect(await listNotifications(admin)).toMatchObject([{ link: post.path }]);
  });

  it.each([
    ['admin', true],
    ['otherMember', true],
    ['member', false],
  ])('gives %s isReported %s after otherMember’s report', async (caller, isReported) => {
    const fixture = await createOrgWithPost();

    await fixture.otherMember.post(`${fixture.post.path}/reports`);

    expect((await fixture[caller].get(fixture.post.path)).body.isReported).toBe(isReported);
  });

  it('clears the reports that an admin dismisses', async () => {
    const { admin, otherMember, post } = await createOrgWithPost();
    await otherMember.post(`${post.path}/reports`);

    await admin.delete(`${post.path}/reports`).expect(204);

    expect((await admin.get(post.path)).body.isReported).toBe(false);
  });
});
