import { CONVERSATION_ID, CONVERSATION_PATH, createChatApp } from '@/dev/testing/chatApp';
import { rejectWith } from '@/dev/testing/fakeApi';
import { ORG } from '@/dev/testing/fixtures';
import { advanceTime } from '@/dev/testing/testApp';
import { startTestSession } from '@/dev/testing/testSession';
import { startChatEvents } from './chatEvents';
import { fetchNewestMessages } from './chatFetching';
import { startChatReconciliation } from './chatReconciliation';
import { markConversationRead } from './messageWrites';

async function startChat(options?) {
  const app = createChatApp(options);
  const { store } = await startTestSession(app, [startChatEvents, startChatReconciliation]);
  await store.dispatch(fetchNewestMessages({ id: CONVERSATION_ID, orgId: ORG.id }));
  await advanceTime(1000);

  return {
    ...app,
    store,
    listSequenceNumbers: () =>
      store
        .getState()
        .chat.timelines[CONVERSATION_ID].messages.map((message) => message.sequenceNumber),
    async missMessages(messageCount) {
      await app.setOnline(false);
      for (let index = 0; index < messageCount; index += 1) app.storePeerMessage();
    },
  };
}

function buildRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

it('has 120 missed messages and one that arrives during catch-up once, in order', async () => {
  const chat = await startChat();
  await chat.missMessages(120);
  chat.api.setResponse(`GET ${CONVERSATION_PATH}/messages`, ({ params }) => {
    const page = chat.buildMessagePage(params);
    if (params.cursor) chat.realtime.emitEvent('message:new', chat.storePeerMessage());
    return page;
  });

  await chat.setOnline(true);
  await advanceTime(5000);

  expect(chat.listSequenceNumbers()).toEqual(buildRange(1, 122));
});

it('reloads the newest page after more than 300 missed changes', async () => {
  const chat = await startChat();
  await chat.missMessages(399);

  await chat.setOnline(true);
  await advanceTime(5000);

  expect(chat.listSequenceNumbers()).toEqual(buildRange(351, 400));
});

it('fetches a message whose broadcast was lost when the next one shows the gap', async () => {
  const chat = await startChat();
  chat.storePeerMessage();

  chat.realtime.emitEvent('message:new', chat.storePeerMessage());
  await advanceTime(1000);

  expect(chat.listSequenceNumbers()).toEqual([1, 2, 3]);
});

it('sends a read mark made offline on reconnecting', async () => {
  const chat = await startChat({ messageCount: 3, unreadCount: 3 });
  await chat.setOnline(false);
  chat.store.dispatch(markConversationRead(CONVERSATION_ID, 3));

  await chat.setOnline(true);
  await advanceTime(1000);

  expect(chat.realtime.receivedEvents.at(-1)).toMatchObject({
    name: 'read:mark',
    payload: { sequenceNumber: 3 },
  });
  expect(chat.store.getState().chat.conversations[CONVERSATION_ID].unreadCount).toBe(0);
});

it('drops a group and its messages when the user is removed from it', async () => {
  const chat = await startChat();
  chat.api.setResponse(`GET ${CONVERSATION_PATH}`, rejectWith(404, 'not_found'));

  chat.realtime.emitEvent('resource:changed', {
    orgId: ORG.id,
    resource: 'conversations',
    id: CONVERSATION_ID,
  });
  await advanceTime(1000);

  const { conversations, timelines } = chat.store.getState().chat;
  expect([conversations, timelines]).toEqual([{}, {}]);
});
