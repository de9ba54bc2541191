import { toApiError } from '@/src/services/api/apiError';
import { callEndpoint } from '@/src/services/api/endpoints';
import { api } from '@/src/services/api/generated';
import type { DeviceServices } from '@/src/services/device/types';
import type { AppSession, SessionServices } from '@/src/services/sessionServices';
import { OUTBOX_KEY_PREFIX } from '../outbox/outboxStorage';

const SESSION_KEY = 'session';
const ENDED_SESSIONS_KEY = 'ended-sessions';
const REVOCATION_TIMEOUT_MS = 10_000;

export async function loadSession({ credentialStore }: DeviceServices): Promise<AppSession | null> {
  return JSON.parse((await credentialStore.getItem(SESSION_KEY)) ?? 'null');
}

export function saveSession(
  { credentialStore }: DeviceServices,
  session: AppSession,
): Promise<void> {
  return credentialStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function deleteSessionData(
  { device, storage, scope }: SessionServices,
  { keepsUnsentEdits }: { keepsUnsentEdits: boolean },
): Promise<void> {
  await storage.removeRows((key) => !(keepsUnsentEdits && key.startsWith(OUTBOX_KEY_PREFIX)));
  await device.fileStore.deleteDirectory(keepsUnsentEdits ? `${scope}/responses` : scope);
  await device.fileStore.clearCaches();
  await device.pushTokenProvider.setBadgeCount(0);
  await device.pushTokenProvider.dismissAll();
}

async function listEndedSessions({ credentialStore }: DeviceServices): Promise<AppSession[]> {
  return JSON.parse((await credentialStore.getItem(ENDED_SESSIONS_KEY)) ?? '[]');
}

/** Remembers a token until the server has revoked it, which stops its pushes. */
export async function enqueueRevocation(
  device: DeviceServices,
  session: AppSession,
): Promise<void> {
  const sessions = [...(await listEndedSessions(device)), session];
  await device.credentialStore.setItem(ENDED_SESSIONS_KEY, JSON.stringify(sessions));
}

/** A token whose server is unreachable stays queued for the next call. */
export async function revokeEndedSessions(device: DeviceServices): Promise<void> {
  for (const { serverUrl, credentials } of await listEndedSessions(device)) {
    const httpClient = device.createHttpClient({
      baseURL: serverUrl,
      headers: { Authorization: `Bearer ${credentials?.token}` },
      timeout: REVOCATION_TIMEOUT_MS,
    });
    const isRevoked = await callEndpoint(httpClient, api.endpoints.deleteSession, undefined).then(
      () => true,
      (error: unknown) => toApiError(error).status === 401,
    );
    if (!isRevoked) continue;

    const sessions = await listEndedSessions(device);
    const remainingSessions = sessions.filter(
      (session) => session.credentials?.token !== credentials?.token,
    );
    await device.credentialStore.setItem(ENDED_SESSIONS_KEY, JSON.stringify(remainingSessions));
  }
}
