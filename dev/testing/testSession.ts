import { createSessionManager } from '@/src/features/session/sessionManager';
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
  return { ...runtime, sessionManager };
}
