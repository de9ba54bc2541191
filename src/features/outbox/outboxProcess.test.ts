import { CONVERSATION_ID, createChatApp } from '@/dev/testing/chatApp';
import { rejectWith } from '@/dev/testing/fakeApi';
import { ORG, ORG_PATH, PHOTO } from '@/dev/testing/fixtures';
import { advanceTime } from '@/dev/testing/testApp';
import { startTestSession } from '@/dev/testing/testSession';
import { waitForTimeout } from '@/src/utils/timers';
import { addGroupMembers, updateConversation } from '../chat/conversationWrites';
import { sendMessage } from '../chat/messageWrites';
import { canRetryEntry } from './outboxRules';
import { selectUnsentEntries } from './outboxSlice';
import { discardEntry, retryEntry } from './outboxStorage';

const GROUP = { id: CONVERSATION_ID, orgId: ORG.id, title: 'Launch', memberIds: [] };
const OTHER_GROUP = { ...GROUP, id: 'other' };
const UPDATE_ROUTE = `PATCH ${ORG_PATH}/conversations/${GROUP.id}`;

async function startOutbox(app = createChatApp({ messageCount: 0 })) {
  const { store, services, sessionManager } = await startTestSession(app);
  return {
    ...app,
    dispatch: store.dispatch,
    listEntries: () => selectUnsentEntries(store.getState()),
    async sendPhoto() {
      await store.dispatch(
        sendMessage(GROUP, { attachment: await services.stagedFiles.stageFile(PHOTO) }),
      );
    },
    restartApp() {
      sessionManager.stop();
      return startOutbox(app);
    },
  };
}

describe('edits', () => {
  it('merges unsent saves of one record into one request', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse(UPDATE_ROUTE, null);
    await outbox.setOnline(false);
    await outbox.dispatch(updateConversation(GROUP, { title: 'First', isPinned: true }));
    await outbox.dispatch(updateConversation(GROUP, { title: 'Second' }));

    await outbox.setOnline(true);

    expect(outbox.api.listRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { title: 'Second', isPinned: true } },
    ]);
  });

  it('does not merge into a request that the server may have applied', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse(UPDATE_ROUTE, rejectWith(504, 'http_error'));
    await outbox.dispatch(updateConversation(GROUP, { title: 'First' }));

    await outbox.dispatch(updateConversation(GROUP, { title: 'Second' }));

    expect(outbox.listEntries()).toHaveLength(2);
  });

  it('fails after three 5xx responses, all with one idempotency key', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse(UPDATE_ROUTE, rejectWith(500, 'internal_error'));

    await outbox.dispatch(updateConversation(GROUP, { title: 'First' }));
    await advanceTime(60_000);

    const [{ id, status }] = outbox.listEntries();
    expect(status).toBe('failed');
    expect(
      outbox.api.listRequests(UPDATE_ROUTE).map(({ headers }) => headers['Idempotency-Key']),
    ).toEqual([id, id, id]);
  });

  it('treats already_applied as success', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse(UPDATE_ROUTE, rejectWith(409, 'already_applied'));

    expect(await outbox.dispatch(updateConversation(GROUP, { title: 'First' }))).toBe('sent');
  });

  it('gives an online refusal to the caller and queues nothing', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse(UPDATE_ROUTE, rejectWith(403, 'not_allowed'));

    await expect(
      outbox.dispatch(updateConversation(GROUP, { title: 'First' })),
    ).rejects.toMatchObject({ code: 'not_allowed' });
    expect(outbox.listEntries()).toEqual([]);
  });

  it('holds back later edits of a refused record and sends those of others', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse(UPDATE_ROUTE, rejectWith(403, 'not_allowed'));
    outbox.api.setResponse(`PATCH ${ORG_PATH}/conversations/other`, null);
    await outbox.setOnline(false);
    await outbox.dispatch(updateConversation(GROUP, { title: 'Refused' }));
    await outbox.dispatch(addGroupMembers(GROUP, [{ id: 'ana', displayName: 'Ana' }]));
    await outbox.dispatch(updateConversation(OTHER_GROUP, { title: 'Accepted' }));

    await outbox.setOnline(true);

    expect(outbox.listEntries()).toMatchObject([
      { status: 'failed', summary: { text: 'Refused' } },
      { status: 'pending', mayBeApplied: false },
    ]);
  });
});

describe('messages', () => {
  it('sends text, a slow image and text queued offline in that order', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse('POST /files', () => waitForTimeout(30_000));
    await outbox.setOnline(false);
    await outbox.dispatch(sendMessage(GROUP, { text: 'before' }));
    await outbox.sendPhoto();
    await outbox.dispatch(sendMessage(GROUP, { text: 'after' }));

    await outbox.setOnline(true);
    await advanceTime(60_000);

    expect(outbox.realtime.messages).toMatchObject([
      { text: 'before' },
      { kind: 'image' },
      { text: 'after' },
    ]);
  });

  it('sends a later message past a failed one', async () => {
    const outbox = await startOutbox();
    outbox.realtime.fault = 'requestLost';
    await outbox.dispatch(sendMessage(GROUP, { text: 'failed' }));
    await advanceTime(60_000);
    outbox.realtime.fault = 'none';

    await outbox.dispatch(sendMessage(GROUP, { text: 'later' }));
    await advanceTime(0);

    expect(outbox.realtime.messages).toMatchObject([{ text: 'later' }]);
  });
});

describe('uploads', () => {
  it('retries a failed upload after a restart', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse('POST /files', rejectWith(507, 'storage_full'));
    await outbox.sendPhoto();
    await advanceTime(60_000);
    outbox.api.setResponse('POST /files', null);
    const restartedOutbox = await outbox.restartApp();

    await restartedOutbox.dispatch(retryEntry(restartedOutbox.listEntries()[0]));
    await advanceTime(0);

    expect(outbox.api.listRequests('POST /files')).toHaveLength(4);
    expect(outbox.realtime.messages).toMatchObject([{ kind: 'image' }]);
  });

  it('treats a 413 as final', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse('POST /files', rejectWith(413, 'file_too_large'));

    await outbox.sendPhoto();
    await advanceTime(60_000);

    expect(outbox.api.listRequests('POST /files')).toHaveLength(1);
    expect(outbox.listEntries().map(canRetryEntry)).toEqual([false]);
  });

  it('aborts the request and deletes the local copy on cancel', async () => {
    const outbox = await startOutbox();
    outbox.api.setResponse('POST /files', () => waitForTimeout(30_000));
    await outbox.sendPhoto();
    await advanceTime(1000);

    await outbox.dispatch(discardEntry(outbox.listEntries()[0]));
    await advanceTime(60_000);

    expect(outbox.api.listRequests('POST /files')[0].signal.aborted).toBe(true);
    expect([outbox.realtime.messages.length, outbox.device.fileStore.files.size]).toEqual([0, 0]);
  });
});
