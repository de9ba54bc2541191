import { describe, expect, it } from 'vitest';
import { createTask, createTemplate, submitRequest } from './support/affairs.js';
import { createOrgWithGroup, sendMessage } from './support/chat.js';
import { createEvent } from './support/schedule.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

/** Each function makes `member` write one record that contains `text`. */
const WRITERS = {
  members: ({ member }, displayName) => member.patch('/me', { displayName }),
  messages: ({ member, group }, text) => sendMessage(member, group, { text }),
  tasks: ({ org, member }, description) => createTask(org, member, [member], { description }),
  async approvals(fixture, reason) {
    const field = { key: 'reason', label: 'Reason', type: 'text' };
    const template = await createTemplate(fixture, [fixture.admin], [field]);
    await submitRequest(fixture.member, template, { reason });
  },
  posts: ({ org, member }, text) => member.post(`${org.path}/circle-posts`, { text }),
  files: ({ org, member }, name) =>
    member.post(`${org.path}/file-items`, { name: `${name}.txt`, text: '' }),
  customers: ({ org, member }, name) => member.post(`${org.path}/customers`, { name }),
  events: ({ org, admin, member }, title) =>
    createEvent({ org, owner: member, attendee: admin }, { title }),
  notes: ({ member }, body) => member.post('/notes', { title: 'Note', body }),
};

async function searchOrg(user, org, searchText) {
  const { body } = await user.get(`${org.path}/search`).query({ searchText }).expect(200);
  return body.groups;
}

async function listHighlights(user, org, searchText) {
  const results = (await searchOrg(user, org, searchText)).flatMap(({ items }) => items);
  const segments = results.flatMap(({ title, text }) => [...title, ...text]);
  return segments.filter(({ isMatch }) => isMatch).map(({ text }) => text);
}

it.each(Object.keys(WRITERS))('finds %s', async (type) => {
  const fixture = await createOrgWithGroup(server);

  await WRITERS[type](fixture, 'Quarterly budget');

  expect(await searchOrg(fixture.member, fixture.org, 'budget')).toMatchObject([{ type }]);
});

it.each(['messages', 'tasks', 'approvals', 'events', 'notes'])(
  "omits another member's %s",
  async (type) => {
    const fixture = await createOrgWithGroup(server);

    await WRITERS[type](fixture, 'Quarterly budget');

    expect(await searchOrg(fixture.otherMember, fixture.org, 'budget')).toEqual([]);
  },
);

it.each([
  ['报销', '请提交报销单据', ['报销']],
  ['RESUME', 'Her résumé is in', ['résumé']],
  ['0%', 'Up 50% today', ['0%']],
  ['5_%', 'Up 50% today', []],
  ['needle', `${'filler '.repeat(10_000)}needle`, ['needle']],
])('highlights the literal matches of "%s"', async (searchText, text, highlights) => {
  const fixture = await createOrgWithGroup(server);

  await WRITERS.notes(fixture, text);

  expect(await listHighlights(fixture.member, fixture.org, searchText)).toEqual(highlights);
});

it('continues a group through the route of its type', async () => {
  const fixture = await createOrgWithGroup(server);
  const { org, member } = fixture;
  for (const number of [1, 2, 3, 4]) await WRITERS.posts(fixture, `Budget ${number}`);
  const [{ nextCursor: cursor }] = await searchOrg(member, org, 'budget');

  const { body } = await member
    .get(`${org.path}/search/posts`)
    .query({ searchText: 'budget', cursor });

  expect(body.items).toHaveLength(1);
});

describe('articles', () => {
  async function createOrgWithDraft() {
    const fixture = await createOrgWithGroup(server);
    const article = { title: 'Plan', bodyMarkdown: 'The **annual** budget' };
    await fixture.admin.post(`${fixture.org.path}/articles`, article).expect(201);
    return fixture;
  }

  it('matches text across Markdown syntax', async () => {
    const { org, admin } = await createOrgWithDraft();

    expect(await listHighlights(admin, org, 'annual budget')).toEqual(['annual budget']);
  });

  it('hides a draft from a member', async () => {
    const { org, member } = await createOrgWithDraft();

    expect(await searchOrg(member, org, 'budget')).toEqual([]);
  });
});

describe('messages', () => {
  async function createOrgWithMessage() {
    const fixture = await createOrgWithGroup(server);
    return { ...fixture, message: await WRITERS.messages(fixture, 'Quarterly budget') };
  }

  it('links to the chat at the message', async () => {
    const { org, admin, group } = await createOrgWithMessage();

    const [{ items }] = await searchOrg(admin, org, 'budget');

    expect(items).toMatchObject([
      { title: [{ text: 'Launch' }], link: `${group.path}?sequenceNumber=2` },
    ]);
  });

  it('omits a recalled message', async () => {
    const { org, member, group, message } = await createOrgWithMessage();

    await member.post(`${group.path}/messages/${message.id}/recall`).expect(200);

    expect(await searchOrg(member, org, 'budget')).toEqual([]);
  });

  it('omits what was sent before the caller joined the group', async () => {
    const { org, admin, otherMember, group } = await createOrgWithMessage();

    await admin.post(`${group.path}/members`, { memberIds: [otherMember.id] }).expect(204);

    expect(await searchOrg(otherMember, org, 'budget')).toEqual([]);
  });

  it('searches one conversation alone', async () => {
    const { org, admin, member } = await createOrgWithMessage();
    const { body: chat } = await admin.post(`${org.path}/conversations`, {
      kind: 'direct',
      memberIds: [member.id],
    });
    const { id } = await sendMessage(admin, chat, { text: 'Your budget' });

    const { body } = await admin
      .get(`${org.path}/search/messages`)
      .query({ searchText: 'budget', conversationId: chat.id });

    expect(body.items).toMatchObject([{ id, title: [{ text: 'Ben Member' }] }]);
  });
});
