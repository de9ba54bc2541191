import { io } from 'socket.io-client';
import { NETWORK_ERROR, TIMEOUT_ERROR } from '../api/apiError';
import type { RealtimeClient, RealtimeStatus, SocketFailure } from './realtimeClient';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 1000;

function isFailure(result: object): result is SocketFailure {
  return 'status' in result && result.status === 'failed';
}

export function createSocketIoClient(serverUrl: string, token: string): RealtimeClient {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
  });
  const statusListeners = new Set<(status: RealtimeStatus) => void>();
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function reportStatus(status: RealtimeStatus): void {
    for (const listener of statusListeners) listener(status);
  }

  function handleLoss(reason: string): void {
    if (reason === 'unauthorized' || reason === 'token_expired') return reportStatus(reason);

    // The library gives up after a handshake error or a disconnect by the server.
    if (!socket.active && reason !== 'io client disconnect') {
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
    reportStatus('disconnected');
  }

  socket.on('connect', () => reportStatus('connected'));
  socket.on('connect_error', (error) => handleLoss(error.message));
  socket.on('disconnect', handleLoss);

  return {
    connect() {
      // Disconnecting first cancels a pending back-off delay.
      if (!socket.connected) socket.disconnect().connect();
    },
    disconnect() {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
    subscribeToStatus(listener) {
      statusListeners.add(listener);
      return () => void statusListeners.delete(listener);
    },
    subscribe(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    async emitEvent(name, payload) {
      // The library would buffer the event and send it later, unknown to the outbox.
      if (!socket.connected) throw NETWORK_ERROR;

      const result = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck<string>(name, payload)
        .catch(() => Promise.reject(socket.connected ? TIMEOUT_ERROR : NETWORK_ERROR));
      if (isFailure(result)) throw result.error;
      return result;
    },
  };
}
