import { createClient } from './clients.js';
import { createOrgWithMembers } from './orgs.js';

let visitorCount = 0;

/** An org whose website has `changes` applied. `sitePath` is the path of its public page. */
export async function createOrgWithWebsite(server, changes = { published: true }) {
  const fixture = await createOrgWithMembers(server);
  function updateWebsite(body) {
    return fixture.admin.patch(`${fixture.org.path}/website`, body);
  }

  const { body: website } = await updateWebsite(changes).expect(200);
  return {
    ...fixture,
    website,
    updateWebsite,
    sitePath: `/sites/${website.slug}`,
    visitor: createClient(server),
  };
}

/** The server must have `TRUST_PROXY` set to tell these addresses apart. */
export function generateClientAddress() {
  visitorCount += 1;
  return `2001:db8:${visitorCount}::1`;
}

export function submitPostForm(
  { visitor, sitePath },
  fields = {},
  clientAddress = generateClientAddress(),
) {
  return visitor
    .post(`${sitePath}/board`)
    .set('X-Forwarded-For', clientAddress)
    .type('form')
    .send({ authorName: 'Vera Visitor', text: 'Open on Sundays?', ...fields });
}

export async function listCommunityPosts({ org, admin }, status = 'all') {
  return (await admin.get(`${org.path}/community-posts?status=${status}`).expect(200)).body.items;
}

/** Submits the public form one second after the previous post. `path` is the post's API path. */
export async function createCommunityPost(fixture, fields) {
  fixture.admin.server.clock.advanceTime(1000);
  await submitPostForm(fixture, fields).expect(303);
  const [post] = await listCommunityPosts(fixture);
  return { ...post, path: `${fixture.org.path}/community-posts/${post.id}` };
}
