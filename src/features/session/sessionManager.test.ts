import AsyncStorage from '@react-native-async-storage/async-storage';
import { CONVERSATION_ID, createChatApp } from '@/dev/testing/chatApp';
import { ORG, PHOTO, USER } from '@/dev/testing/fixtures';
import { advanceTime } from '@/dev/testing/testApp';
import { startTestSession } from '@/dev/testing/testSession';
import { api } from '@/src/services/api/generated';
import { startChatEvents } from '../chat/chatEvents';
import { startChatPersistence } from '../chat/chatPersistence';
import { draftChanged } from '../chat/draftsSlice';
import { sendMessage } from '../chat/messageWrites';

/** An offline session with a cached response, a conversation, a draft and a queued photo. */
async function startSessionWithData() {
  const app = createChatApp();
  const { store, services, sessionManager } = await startTestSession(app, [
    startChatPersistence,
    startChatEvents,
  ]);
  await store.dispatch(api.endpoints.listMembers.initiate({ orgId: ORG.id }));
  await app.setOnline(false);
  const attachment = await services.stagedFiles.stageFile(PHOTO);
  await store.dispatch(sendMessage({ id: CONVERSATION_ID, orgId: ORG.id }, { attachment }));
  store.dispatch(
    draftChanged({ conversationId: CONVERSATION_ID, draft: { text: 'draft', mentions: [] } }),
  );
  await advanceTime(1000);

  async function listStoredItems() {
    const keys = [...(await AsyncStorage.getAllKeys()), ...app.device.fileStore.files.keys()];
    return keys.filter((key) => key.startsWith(services.scope));
  }
  expect((await listStoredItems()).length).toBeGreaterThan(4);
  return { ...app, sessionManager, listStoredItems };
}

it('removes every stored row, file and cached image at sign-out', async () => {
  const session = await startSessionWithData();

  await session.sessionManager.signOut({ keepsUnsentEdits: false });
  await advanceTime(1000);

  expect(await session.listStoredItems()).toEqual([]);
  expect(session.device.fileStore.clearCaches).toHaveBeenCalled();
});

it('removes everything after a remote sign-out', async () => {
  const session = await startSessionWithData();

  session.realtime.emitEvent('status', 'unauthorized');
  await advanceTime(1000);

  expect(await session.listStoredItems()).toEqual([]);
});

it('sends the edits kept after an expired token when the user signs in again', async () => {
  const session = await startSessionWithData();
  session.realtime.emitEvent('status', 'token_expired');
  await advanceTime(1000);
  session.api.setResponse('POST /files', null);
  await session.setOnline(true);

  await session.sessionManager.signIn({ token: 'new-token', user: USER });
  await advanceTime(1000);

  expect(session.api.listRequests('POST /files')).toHaveLength(1);
  expect(session.listSendRequests()).toHaveLength(1);
});

it('revokes the token of an offline sign-out once the network returns', async () => {
  const session = await startSessionWithData();
  await session.sessionManager.signOut({ keepsUnsentEdits: false });
  await advanceTime(1000);

  await session.setOnline(true);

  expect(session.api.listRequests('DELETE /auth/session')).toMatchObject([
    { headers: { Authorization: 'Bearer token' } },
  ]);
});
