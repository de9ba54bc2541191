import { buildPage, ORG, ORG_PATH, PEER, USER } from './fixtures';
import { createTestApp, fillField, pressButton } from './testApp';

export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';
export const CONVERSATION_PATH = `${ORG_PATH}/conversations/${CONVERSATION_ID}`;

function buildMessagePage(
  messages,
  { cursor, limit = 50, afterRevision, afterSequenceNumber, beforeSequenceNumber },
) {
  const counters = { revision: messages.length, lastSequenceNumber: messages.length };
  const start = cursor ? Number(cursor) : (afterRevision ?? afterSequenceNumber);
  if (start === undefined) {
    return buildPage(
      messages
        .slice(0, (beforeSequenceNumber ?? Infinity) - 1)
        .slice(-limit)
        .reverse(),
      counters,
    );
  }
  const nextCursor = start + limit < messages.length ? String(start + limit) : null;
  return buildPage(messages.slice(start, start + limit), { ...counters, nextCursor });
}

/** A test app with one group, whose history is served from the in-memory realtime server. */
export function createChatApp({ messageCount = 1, unreadCount = 0 } = {}) {
  const app = createTestApp();
  const { messages } = app.realtime;

  function storePeerMessage(fields = {}) {
    return app.realtime.storeMessage(CONVERSATION_ID, {
      sender: PEER,
      text: `Message ${messages.length + 1}`,
      ...fields,
    });
  }

  function buildConversation() {
    const readMark = app.realtime.receivedEvents.findLast((event) => event.name === 'read:mark');
    const lastReadSequenceNumber = readMark?.payload.sequenceNumber ?? messageCount - unreadCount;
    return {
      id: CONVERSATION_ID,
      orgId: ORG.id,
      kind: 'group',
      title: 'Spring launch',
      memberIds: [USER.id, PEER.id],
      peers: [PEER],
      managerId: USER.id,
      lastMessage: messages.at(-1) ?? null,
      lastMessageAt: USER.createdAt,
      firstSequenceNumber: 1,
      lastSequenceNumber: messages.length,
      lastReadSequenceNumber,
      revision: messages.length,
      unreadCount: messages
        .slice(lastReadSequenceNumber)
        .filter(({ senderId }) => senderId === PEER.id).length,
      unreadMentionCount: 0,
      isPinned: false,
      isMuted: false,
      canManage: true,
      canSend: true,
    };
  }

  for (let index = 0; index < messageCount; index += 1) storePeerMessage();
  app.api.setResponse(`GET ${ORG_PATH}/conversations`, () => buildPage([buildConversation()]));
  app.api.setResponse(`GET ${CONVERSATION_PATH}`, buildConversation);
  app.api.setResponse(`GET ${CONVERSATION_PATH}/members`, buildPage([PEER, USER]));
  app.api.setResponse(`GET ${CONVERSATION_PATH}/messages`, ({ params }) =>
    buildMessagePage(messages, params),
  );

  return {
    ...app,
    storePeerMessage,
    buildMessagePage: (params) => buildMessagePage(messages, params),
    listSendRequests: () =>
      app.realtime.receivedEvents
        .filter(({ name }) => name === 'message:send')
        .map(({ payload }) => payload),
  };
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}
