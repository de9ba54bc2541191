import { describe, expect, it } from 'vitest';
import { createOrgWithGroup, listMessages, sendMessage } from '../support/chat.js';
import { connectSocket } from '../support/clients.js';
import { uploadFile } from '../support/media.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function recallMessage(user, group, messageId) {
  return user.post(`${group.path}/messages/${messageId}/recall`);
}

describe('edit', () => {
  it('publishes the new text under a higher revision', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const { id } = await sendMessage(admin, group);
    const socket = await connectSocket(member);

    await admin.patch(`${group.path}/messages/${id}`, { text: 'edited' }).expect(200);

    expect(await socket.listEvents('message:updated')).toMatchObject([
      { id, text: 'edited', revision: 3, editedAt: '2027-01-04T08:00:00.000Z' },
    ]);
  });

  it("returns 403 for an admin editing a member's message", async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const { id } = await sendMessage(member, group);

    const response = await admin.patch(`${group.path}/messages/${id}`, { text: 'edited' });

    expect(response.status).toBe(403);
  });

  it('returns 409 for a recalled message', async () => {
    const { group, admin } = await createOrgWithGroup(server);
    const { id } = await sendMessage(admin, group);
    await recallMessage(admin, group, id);

    const response = await admin.patch(`${group.path}/messages/${id}`, { text: 'edited' });

    expect(response.body.code).toBe('message_recalled');
  });
});

describe('recall', () => {
  it('leaves a count of 1 when one of two unread messages is recalled', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const { id } = await sendMessage(admin, group);
    await sendMessage(admin, group);

    await recallMessage(admin, group, id).expect(200);

    expect((await member.get(group.path)).body.unreadCount).toBe(1);
  });

  it('removes the text from the message and from quotes of it', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const { id } = await sendMessage(admin, group, { text: 'secret' });
    await sendMessage(member, group, { quoteId: id });

    await recallMessage(admin, group, id).expect(200);

    expect(await listMessages(member, group)).toMatchObject([
      { quote: { text: '', isRecalled: true } },
      { text: '', isRecalled: true },
    ]);
  });

  it('removes the text from the conversation preview', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const { id } = await sendMessage(admin, group, { text: 'secret' });

    await recallMessage(admin, group, id).expect(200);

    expect((await member.get(group.path).expect(200)).text).not.toContain('secret');
  });

  it('revokes access to the attachment', async () => {
    const { org, group, admin, member } = await createOrgWithGroup(server);
    const attachment = await uploadFile(admin, org);
    const { id } = await sendMessage(admin, group, { attachment });

    await recallMessage(admin, group, id).expect(200);

    expect((await member.get(attachment.url)).status).toBe(404);
  });

  it("returns 403 for someone else's message", async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const { id } = await sendMessage(member, group);

    expect((await recallMessage(admin, group, id)).status).toBe(403);
  });
});

describe('reactions', () => {
  it('counts a repeated reaction once', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const reactionPath = `${group.path}/messages/${(await sendMessage(admin, group)).id}/reactions/like`;
    await member.put(reactionPath, { isSelected: true });

    const { body } = await member.put(reactionPath, { isSelected: true });

    expect(body.reactions).toEqual([{ type: 'like', userIds: [member.id] }]);
  });

  it("removes only the caller's reaction", async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const reactionPath = `${group.path}/messages/${(await sendMessage(admin, group)).id}/reactions/like`;
    await admin.put(reactionPath, { isSelected: true });
    await member.put(reactionPath, { isSelected: true });

    const { body } = await member.put(reactionPath, { isSelected: false });

    expect(body.reactions).toEqual([{ type: 'like', userIds: [admin.id] }]);
  });
});
