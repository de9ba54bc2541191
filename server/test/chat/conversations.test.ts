import { describe, expect, it } from 'vitest';
import { createOrgWithGroup, listMessages, sendMessage } from '../support/chat.js';
import { connectSocket, createUser } from '../support/clients.js';
import { uploadFile, uploadPhoto } from '../support/media.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function openDirectConversation(user, org, peer) {
  return user.post(`${org.path}/conversations`, { kind: 'direct', memberIds: [peer.id] });
}

describe('conversations', () => {
  it('gives two people one direct conversation when both open it at once', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);

    await Promise.all([
      openDirectConversation(admin, org, member).expect(201),
      openDirectConversation(member, org, admin).expect(201),
    ]);

    expect((await admin.get(`${org.path}/conversations`)).body.items).toHaveLength(1);
  });

  it('returns 404 for a peer outside the org', async () => {
    const { org, admin } = await createOrgWithMembers(server);

    const response = await openDirectConversation(admin, org, await createUser(server));

    expect(response.status).toBe(404);
  });

  it("hides two members' conversation from an admin", async () => {
    const { org, admin, member, otherMember } = await createOrgWithMembers(server);
    const { body } = await openDirectConversation(member, org, otherMember);

    const response = await admin.get(`${org.path}/conversations/${body.id}/messages`);

    expect(response.status).toBe(404);
  });

  it('returns 404 for a participant who names another of their orgs in the path', async () => {
    const { group, admin } = await createOrgWithGroup(server);
    const { body: otherOrg } = await admin.post('/orgs', { name: 'Other', type: 'school' });

    const response = await admin.get(`/orgs/${otherOrg.id}/conversations/${group.id}/messages`);

    expect(response.status).toBe(404);
  });

  it('sorts by last message', async () => {
    const { org, group, admin, member } = await createOrgWithGroup(server);
    server.clock.advanceTime(1000);
    const { body: direct } = await openDirectConversation(admin, org, member);
    server.clock.advanceTime(1000);
    await sendMessage(member, group, { text: 'newest' });

    const { body } = await admin.get(`${org.path}/conversations`);

    expect(body.items).toMatchObject([{ id: group.id, lastText: 'newest' }, { id: direct.id }]);
  });

  it('pins for the caller only', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);

    const { body } = await member.patch(group.path, { isPinned: true });

    expect(body.isPinned).toBe(true);
    expect((await admin.get(group.path)).body.isPinned).toBe(false);
  });

  it("counts only the mentions of a muted conversation toward the org's badge", async () => {
    const { org, group, admin, member } = await createOrgWithGroup(server);
    await member.patch(group.path, { isMuted: true });
    await sendMessage(admin, group);
    await sendMessage(admin, group, { mentionIds: [member.id] });

    expect((await member.get(org.path)).body.unreadCount).toBe(1);
  });

  it('lists shared photos apart from files and text', async () => {
    const { org, group, admin } = await createOrgWithGroup(server);
    const photo = await uploadPhoto(admin, org);
    await sendMessage(admin, group, { attachment: photo });
    await sendMessage(admin, group, { attachment: await uploadFile(admin, org) });

    const { body } = await admin.get(`${group.path}/shared-media?kind=image`);

    expect(body.items).toMatchObject([{ attachment: photo }]);
  });
});

describe('groups', () => {
  it('posts a notice when the group is renamed', async () => {
    const { group, admin } = await createOrgWithGroup(server);

    const { body } = await admin.patch(group.path, { title: 'Release' });

    expect(body).toMatchObject({
      title: 'Release',
      lastMessage: { kind: 'notice', text: 'Release', card: { action: 'renamed' } },
    });
  });

  it('lets only the manager rename, add and remove', async () => {
    const { group, admin, member, otherMember } = await createOrgWithGroup(server);

    const responses = await Promise.all([
      member.patch(group.path, { title: 'Mine' }),
      member.post(`${group.path}/members`, { memberIds: [otherMember.id] }),
      member.delete(`${group.path}/members/${admin.id}`),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
  });

  it('passes the manager role on when the manager leaves', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);

    await admin.delete(`${group.path}/members/${admin.id}`).expect(204);

    expect((await member.get(group.path)).body.canManage).toBe(true);
  });

  it('shows someone added neither earlier messages nor quotes of them', async () => {
    const { group, admin, otherMember } = await createOrgWithGroup(server);
    const { id: quoteId } = await sendMessage(admin, group, { text: 'before' });
    await admin.post(`${group.path}/members`, { memberIds: [otherMember.id] }).expect(204);
    const socket = await connectSocket(otherMember);

    await sendMessage(admin, group, { text: 'after', quoteId });

    const expectedMessages = [{ text: 'after', quote: null }];
    expect(await listMessages(otherMember, group)).toMatchObject(expectedMessages);
    expect(await socket.listEvents('message:new')).toMatchObject(expectedMessages);
  });

  it('denies someone added the attachments of earlier messages', async () => {
    const { org, group, admin, otherMember } = await createOrgWithGroup(server);
    const attachment = await uploadFile(admin, org);
    await sendMessage(admin, group, { attachment });

    await admin.post(`${group.path}/members`, { memberIds: [otherMember.id] }).expect(204);

    expect((await otherMember.get(attachment.url)).status).toBe(404);
  });

  it('delivers nothing more to someone removed', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const socket = await connectSocket(member);
    await admin.delete(`${group.path}/members/${member.id}`).expect(204);

    await sendMessage(admin, group);

    expect(await socket.listEvents('message:new')).toEqual([]);
    expect((await member.get(`${group.path}/messages`)).status).toBe(404);
  });
});
