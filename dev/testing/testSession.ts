import { createSessionManager } from '@/src/features/session/sessionManager';
import { api } from '@/src/services/api/generated';
import { SERVER_URL } from './testApp';

/** Starts a test app's store and background processes without rendering it. */
export async function startTestSession(app, featureProcesses = []) {
  let runtime;
  const sessionManager = createSessionManager({
    device: app.device,
    defaultServerUrl: SERVER_URL,
    featureProcesses,
    signOutHandlers: [],
    onRuntimeChange: (nextRuntime) => (runtime = nextRuntime),
  });
  await sessionManager.start();
  await runtime.store.dispatch(api.endpoints.getProfile.initiate());
  await runtime.store.dispatch(api.endpoints.listOrgs.initiate({}));
  return { ...runtime, sessionManager };
}
