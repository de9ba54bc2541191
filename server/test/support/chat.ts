import { randomUUID } from 'node:crypto';
import { connectSocket } from './clients.js';
import { createOrgWithMembers } from './orgs.js';

/** An org in which `admin` and `member` share a group. Its creation notice is message 1. */
export async function createOrgWithGroup(server) {
  const fixture = await createOrgWithMembers(server);
  const { org, admin, member } = fixture;
  const { body } = await admin
    .post(`${org.path}/conversations`, { kind: 'group', title: 'Launch', memberIds: [member.id] })
    .expect(201);
  return { ...fixture, group: { ...body, path: `${org.path}/conversations/${body.id}` } };
}

export function emitMessage(socket, conversation, fields = {}) {
  const request = { clientId: randomUUID(), conversationId: conversation.id, text: 'hello' };
  return socket.emitEvent('message:send', { ...request, ...fields });
}

/** Sends over a new socket and returns the acknowledgement. */
export async function sendMessage(user, conversation, fields) {
  return emitMessage(await connectSocket(user), conversation, fields);
}

/** Returns the newest page, newest first, without notices. */
export async function listMessages(user, conversation, query = {}) {
  const { body } = await user.get(`${conversation.path}/messages`).query(query).expect(200);
  return body.items.filter((message) => message.kind !== 'notice');
}
