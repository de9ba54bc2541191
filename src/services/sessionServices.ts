import type { AxiosInstance } from 'axios';
import { v5 as createNameBasedUuid } from 'uuid';
import type { DeviceServices } from './device/types';
import type { RealtimeClient } from './realtime/realtimeClient';
import { openResponseCache, type ResponseCache } from './storage/responseCache';
import { createScopedStorage, type ScopedStorage } from './storage/scopedStorage';
import { createStagedFiles, type StagedFiles } from './storage/stagedFiles';

const REQUEST_TIMEOUT_MS = 20_000;

/** A server and, unless signed out, a user on it. */
export interface AppSession {
  serverUrl: string;
  credentials: { userId: string; token: string } | null;
}

/** The services of one `AppSession`. Signing in or out replaces them, and the store with them. */
export interface SessionServices {
  device: DeviceServices;
  session: AppSession;
  /** Prefixes every storage key and file path of this server and user. */
  scope: string;
  authHeaders: Record<string, string>;
  httpClient: AxiosInstance;
  realtime: RealtimeClient;
  storage: ScopedStorage;
  responseCache: ResponseCache;
  stagedFiles: StagedFiles;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

export async function createSessionServices(
  device: DeviceServices,
  session: AppSession,
  signal: AbortSignal,
): Promise<SessionServices> {
  const { serverUrl, credentials } = session;
  const scope = createNameBasedUuid(
    `${serverUrl}#${credentials?.userId ?? ''}`,
    createNameBasedUuid.URL,
  );
  const storage = createScopedStorage(scope);
  const authHeaders: Record<string, string> = credentials
    ? { Authorization: `Bearer ${credentials.token}` }
    : {};

  return {
    device,
    session,
    scope,
    authHeaders,
    httpClient: device.createHttpClient({
      baseURL: serverUrl,
      headers: authHeaders,
      timeout: REQUEST_TIMEOUT_MS,
      paramsSerializer: { indexes: null },
      signal,
    }),
    realtime: device.createRealtimeClient(serverUrl, credentials?.token ?? ''),
    storage,
    responseCache: await openResponseCache(scope, storage, device),
    stagedFiles: createStagedFiles(scope, device.fileStore),
    signal,
  };
}
