import { describe, expect, it } from 'vitest';
import { createOrgWithGroup, emitMessage, listMessages, sendMessage } from '../support/chat.js';
import { addDevice, connectSocket } from '../support/clients.js';
import { uploadFile, uploadPhoto } from '../support/media.js';
import { updateMembership } from '../support/orgs.js';
import { setUpTestServer, startSecondServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('message:send', () => {
  it("delivers to participants and the sender's other device, and to nobody else", async () => {
    const { group, admin, member, otherMember } = await createOrgWithGroup(server);
    const sockets = await Promise.all(
      [member, await addDevice(server, admin), otherMember].map(connectSocket),
    );

    const { id } = await sendMessage(admin, group);

    const deliveries = await Promise.all(sockets.map((socket) => socket.listEvents('message:new')));
    expect(deliveries).toMatchObject([[{ id, text: 'hello' }], [{ id }], []]);
  });

  it('delivers to a participant on another server process', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const socket = await connectSocket(await addDevice(await startSecondServer(server), member));

    const { id } = await sendMessage(admin, group);

    await expect.poll(() => socket.listEvents('message:new')).toMatchObject([{ id }]);
  });

  it('delivers a message in the form in which it is listed', async () => {
    const { org, group, admin, member } = await createOrgWithGroup(server);
    const socket = await connectSocket(member);

    await sendMessage(admin, group, { attachment: await uploadPhoto(admin, org) });

    expect(await socket.listEvents('message:new')).toEqual(await listMessages(member, group));
  });

  it('acknowledges a repeated clientId with the stored message', async () => {
    const { group, admin } = await createOrgWithGroup(server);
    const { id } = await sendMessage(admin, group, { clientId: 'repeated', text: 'first' });

    const acknowledgement = await sendMessage(admin, group, { clientId: 'repeated' });

    expect(acknowledgement).toMatchObject({ id, status: 'sent', message: { id, text: 'first' } });
  });

  it('stores a repeated clientId once and leaves no gap in the sequence', async () => {
    const { group, admin } = await createOrgWithGroup(server);
    const socket = await connectSocket(admin);
    const repeatedFields = { clientId: 'repeated', text: 'first' };

    await Promise.all([1, 2, 3].map(() => emitMessage(socket, group, repeatedFields)));
    await emitMessage(socket, group, { text: 'second' });

    expect(await listMessages(admin, group)).toMatchObject([
      { text: 'second', sequenceNumber: 3 },
      { text: 'first', sequenceNumber: 2 },
    ]);
  });

  it('delivers concurrent messages in sequence order', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const sockets = await Promise.all([admin, member].map(connectSocket));

    await Promise.all(
      Array.from({ length: 100 }, (_, index) =>
        emitMessage(sockets[index % 2], group, { mentionIds: index % 3 ? [] : [member.id] }),
      ),
    );

    const messages = await sockets[0].listEvents('message:new');
    expect(messages.map((message) => message.sequenceNumber)).toEqual(
      Array.from({ length: 100 }, (_, index) => index + 2),
    );
  });

  it('stores the rest of a batch that holds a refused message', async () => {
    const { group, admin } = await createOrgWithGroup(server);
    const socket = await connectSocket(admin);
    const requests = [{}, {}, { quoteId: group.id }, {}];

    const results = await Promise.all(requests.map((fields) => emitMessage(socket, group, fields)));

    expect(results.map((result) => result.status)).toEqual(['sent', 'sent', 'failed', 'sent']);
  });

  it.each([' ', 'x'.repeat(5001), 'a\0b', 42])('refuses invalid text %#', async (text) => {
    const { group, admin } = await createOrgWithGroup(server);

    const { error } = await sendMessage(admin, group, { text });

    expect(error).toMatchObject({ status: 400, errors: [{ field: 'text' }] });
  });

  it('refuses a member who is not a participant', async () => {
    const { group, otherMember } = await createOrgWithGroup(server);

    expect((await sendMessage(otherMember, group)).error.status).toBe(404);
  });

  it('stops delivering to an open socket of someone who left the org', async () => {
    const { org, group, admin, member } = await createOrgWithGroup(server);
    const socket = await connectSocket(member);
    await updateMembership(server, org, member, { status: 'left' });

    await sendMessage(admin, group);

    expect(await socket.listEvents('message:new')).toEqual([]);
  });

  it('ignores a kind and card supplied by the client', async () => {
    const { group, admin } = await createOrgWithGroup(server);
    const card = { kind: 'red_packet', redPacketId: group.id };

    await sendMessage(admin, group, { kind: 'red_packet', card });

    expect(await listMessages(admin, group)).toMatchObject([{ kind: 'text', card: null }]);
  });

  it.each([
    ['image', uploadPhoto],
    ['file', uploadFile],
  ])('derives the kind %s from the upload', async (kind, uploadAttachment) => {
    const { org, group, admin } = await createOrgWithGroup(server);
    const attachment = await uploadAttachment(admin, org);

    await sendMessage(admin, group, { attachment: { url: attachment.url } });

    expect(await listMessages(admin, group)).toMatchObject([{ kind, attachment }]);
  });

  it('refuses an attachment that the sender cannot read', async () => {
    const { org, group, admin, member } = await createOrgWithGroup(server);
    const attachment = await uploadFile(member, org);

    expect((await sendMessage(admin, group, { attachment })).error.status).toBe(404);
  });

  it('returns 429 past the per-minute limit', async () => {
    const environment = { MESSAGE_RATE_LIMIT_PER_MINUTE: '1' };
    const { group, admin } = await createOrgWithGroup(
      await startSecondServer(server, { environment }),
    );
    await sendMessage(admin, group);

    expect((await sendMessage(admin, group)).error.status).toBe(429);
  });
});

describe('GET messages', () => {
  it.each([
    [{ limit: 2 }, ['c', 'b']],
    [{ beforeSequenceNumber: 4 }, ['b', 'a']],
    [{ afterSequenceNumber: 2 }, ['b', 'c']],
  ])('lists %o', async (query, expectedTexts) => {
    const { group, admin } = await createOrgWithGroup(server);
    for (const text of ['a', 'b', 'c']) await sendMessage(admin, group, { text });

    const messages = await listMessages(admin, group, query);

    expect(messages.map((message) => message.text)).toEqual(expectedTexts);
  });

  it('lists the current state of rows changed after a revision', async () => {
    const { group, admin } = await createOrgWithGroup(server);
    const { id } = await sendMessage(admin, group, { text: 'draft' });
    await sendMessage(admin, group, { text: 'unchanged' });
    const [message] = await listMessages(admin, group);
    await admin.patch(`${group.path}/messages/${id}`, { text: 'final' });

    const messages = await listMessages(admin, group, { afterRevision: message.revision });

    expect(messages).toMatchObject([{ id, text: 'final', sequenceNumber: 2, revision: 4 }]);
  });
});

describe('read:mark', () => {
  async function markRead(user, group, sequenceNumber) {
    const socket = await connectSocket(user);
    return socket.emitEvent('read:mark', { conversationId: group.id, sequenceNumber });
  }

  it('lowers the unread count of the conversation and of the org', async () => {
    const { org, group, admin, member } = await createOrgWithGroup(server);
    for (const text of ['a', 'b', 'c']) await sendMessage(admin, group, { text });

    await markRead(member, group, 2);

    expect((await member.get(group.path)).body.unreadCount).toBe(2);
    expect((await member.get(org.path)).body.unreadCount).toBe(2);
  });

  it.each([1, 999])('stays at the last message when %i is marked next', async (sequenceNumber) => {
    const { group, admin, member } = await createOrgWithGroup(server);
    await sendMessage(admin, group);
    await markRead(member, group, 2);

    expect((await markRead(member, group, sequenceNumber)).sequenceNumber).toBe(2);
  });

  it("reaches the sender and the reader's other device", async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    await sendMessage(admin, group);
    const sockets = await Promise.all([admin, await addDevice(server, member)].map(connectSocket));

    await markRead(member, group, 2);

    const expectedMarks = [{ userId: member.id, sequenceNumber: 2 }];
    expect(await sockets[0].listEvents('read:mark')).toMatchObject(expectedMarks);
    expect(await sockets[1].listEvents('read:mark')).toMatchObject(expectedMarks);
  });

  it('lists who has read a message', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    const { id } = await sendMessage(admin, group);
    await markRead(admin, group, 2);
    await markRead(member, group, 2);

    const { body } = await admin.get(`${group.path}/messages/${id}/readers`);

    expect(body).toMatchObject({ totalCount: 1, items: [{ id: member.id }] });
  });
});

it('relays typing:start to the other participants only', async () => {
  const { group, admin, member, otherMember } = await createOrgWithGroup(server);
  const sockets = await Promise.all([admin, member, otherMember].map(connectSocket));

  await sockets[0].emitEvent('typing:start', { conversationId: group.id });

  const events = await Promise.all(sockets.map((socket) => socket.listEvents('typing:start')));
  expect(events).toMatchObject([[], [{ user: { id: admin.id } }], []]);
});
