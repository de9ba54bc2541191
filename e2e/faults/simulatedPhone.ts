import { create as createAxiosInstance } from 'axios';
import { createFakeDevice } from '@/dev/testing/fakeDevice';
import { startChatEvents } from '@/src/features/chat/chatEvents';
import { fetchConversationList, fetchNewestMessages } from '@/src/features/chat/chatFetching';
import { startChatPersistence } from '@/src/features/chat/chatPersistence';
import { startChatReconciliation } from '@/src/features/chat/chatReconciliation';
import { ORG_LIST_ARGS } from '@/src/features/orgs/orgsProcess';
import { createSessionManager } from '@/src/features/session/sessionManager';
import { saveSession } from '@/src/features/session/sessionStorage';
import { api } from '@/src/services/api/generated';
import { createSocketIoClient } from '@/src/services/realtime/socketIoClient';
import { startFaultyProxy } from './faultyProxy';

/** The app's real store, outbox and socket client, without screens, behind a faulty proxy. */
export async function startSimulatedPhone(serverUrl, user, group) {
  const proxy = await startFaultyProxy(serverUrl);
  const postListArgs = { orgId: group.orgId, limit: 200 };
  const device = {
    ...createFakeDevice(),
    createHttpClient: (defaults) => createAxiosInstance({ ...defaults, proxy: false }),
    createRealtimeClient: createSocketIoClient,
    networkMonitor: {
      subscribe(listener) {
        phone.signalNetwork = () => listener(true);
        listener(true);
        return () => {};
      },
    },
  };
  const sessionManager = createSessionManager({
    device,
    featureProcesses: [startChatPersistence, startChatEvents, startChatReconciliation],
    signOutHandlers: [],
    onRuntimeChange: ({ store }) => (phone.store = store),
  });

  /** Subscribes to the queries that the screens would. */
  async function launchApp() {
    await sessionManager.start();
    await Promise.all([
      phone.store.dispatch(api.endpoints.getProfile.initiate()),
      phone.store.dispatch(api.endpoints.listOrgs.initiate(ORG_LIST_ARGS)),
      phone.store.dispatch(api.endpoints.listCirclePosts.initiate(postListArgs)),
    ]);
  }

  function stopApp() {
    sessionManager.stop();
    phone.store.dispatch(api.util.resetApiState());
    proxy.dropConnections();
  }

  const phone = {
    user,
    proxy,
    listPosts: () =>
      api.endpoints.listCirclePosts.select(postListArgs)(phone.store.getState()).data?.items ?? [],
    listMessages: () => phone.store.getState().chat.timelines[group.id]?.messages ?? [],
    /** Loads the timeline as the chat screen does, unless the store already has one. */
    async openChat() {
      if (phone.store.getState().chat.timelines[group.id]) return;
      await phone.store.dispatch(fetchConversationList(group.orgId));
      await phone.store.dispatch(fetchNewestMessages(group));
    },
    async restartApp() {
      stopApp();
      await launchApp();
    },
    close() {
      stopApp();
      proxy.close();
    },
  };

  const credentials = { userId: user.id, token: user.token };
  await saveSession(device, { serverUrl: proxy.url, credentials });
  await launchApp();
  await phone.openChat();
  return phone;
}
