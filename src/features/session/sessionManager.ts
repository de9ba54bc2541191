import type { Store } from '@reduxjs/toolkit';
import type { Session, User } from '@/src/services/api/generated';
import type { DeviceServices, Unsubscribe } from '@/src/services/device/types';
import {
  createSessionServices,
  type AppSession,
  type SessionServices,
} from '@/src/services/sessionServices';
import { createStore } from '@/src/store/createStore';
import type { SessionProcess } from '@/src/store/types';
import { startConnection } from '../connection/connectionProcess';
import { tokenRefused } from '../connection/connectionSlice';
import { startCacheRevalidation, startLiveInvalidation } from '../connection/invalidation';
import { startOrgCacheEviction } from '../orgs/orgsProcess';
import { startOutbox } from '../outbox/outboxProcess';
import { profileReceived } from '../profile/profileSlice';
import {
  deleteSessionData,
  enqueueRevocation,
  loadSession,
  revokeEndedSessions,
  saveSession,
} from './sessionStorage';

/** One session's store and services. Nothing in memory is shared between two sessions. */
export interface SessionRuntime {
  store: Store;
  services: SessionServices;
}

export interface SessionManager {
  /** Opens the stored session, or a signed-out one. */
  start(): Promise<void>;
  stop(): void;
  changeServer(serverUrl: string): Promise<void>;
  signIn(session: Session): Promise<void>;
  /** Kept edits are sent when the same user signs in again. */
  signOut(options: { keepsUnsentEdits: boolean }): Promise<void>;
}

export interface SessionManagerOptions {
  device: DeviceServices;
  defaultServerUrl: string;
  featureProcesses: SessionProcess[];
  /** Removes what features keep outside the session's storage scope. */
  signOutHandlers: ((device: DeviceServices) => Promise<void>)[];
  onRuntimeChange: (runtime: SessionRuntime) => void;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { device, defaultServerUrl, featureProcesses, signOutHandlers, onRuntimeChange } = options;
  const { reportError } = device.crashReporter;
  // The connection starts last, when every other process is ready for its events.
  const signedInProcesses = [
    startOutbox,
    startLiveInvalidation,
    startOrgCacheEviction,
    ...featureProcesses,
    startConnection,
  ];
  let controller = new AbortController();
  let currentServices: SessionServices | null = null;
  let stopWatchingNetwork: Unsubscribe | undefined;

  function closeSession(): void {
    controller.abort();
    currentServices?.storage.close();
    currentServices = null;
  }

  async function openSession(session: AppSession, user?: User): Promise<void> {
    closeSession();
    controller = new AbortController();
    const services = await createSessionServices(device, session, controller.signal);
    const { store, context } = await createStore(services);
    currentServices = services;

    if (user) context.dispatch(profileReceived(user));
    context.startListening({
      actionCreator: tokenRefused,
      // Only `unauthorized` means that the device was signed out on purpose.
      effect: ({ payload: code }) => signOut({ keepsUnsentEdits: code !== 'unauthorized' }),
    });
    const processes = [startCacheRevalidation, ...(session.credentials ? signedInProcesses : [])];
    for (const startProcess of processes) await startProcess(context);
    onRuntimeChange({ store, services });
  }

  async function switchSession(session: AppSession, user?: User): Promise<void> {
    await saveSession(device, session);
    await openSession(session, user);
  }

  async function signOut(signOutOptions: { keepsUnsentEdits: boolean }): Promise<void> {
    const services = currentServices;
    if (!services?.session.credentials) return;

    closeSession();
    await enqueueRevocation(device, services.session).catch(reportError);
    await deleteSessionData(services, signOutOptions).catch(reportError);
    for (const handleSignOut of signOutHandlers) await handleSignOut(device).catch(reportError);
    await switchSession({ serverUrl: services.session.serverUrl, credentials: null });
    revokeEndedSessions(device).catch(reportError);
  }

  return {
    async start() {
      await openSession(
        (await loadSession(device)) ?? { serverUrl: defaultServerUrl, credentials: null },
      );
      stopWatchingNetwork = device.networkMonitor.subscribe((isConnected) => {
        if (isConnected) revokeEndedSessions(device).catch(reportError);
      });
    },
    stop() {
      stopWatchingNetwork?.();
      closeSession();
    },
    changeServer: (serverUrl) => switchSession({ serverUrl, credentials: null }),
    async signIn({ token, user }) {
      if (!currentServices) throw new Error('signIn requires an open session');
      const { serverUrl } = currentServices.session;
      await switchSession({ serverUrl, credentials: { userId: user.id, token } }, user);
    },
    signOut,
  };
}
