import type { Server } from 'socket.io';
import type { ServerEventPayloads } from './events.js';

const RELAY_EVENT_NAME = 'users:emit';

type EmitToUsers = <Name extends keyof ServerEventPayloads>(
  userIds: string[],
  name: Name,
  payload: ServerEventPayloads[Name],
) => void;

/** The only code that emits socket events. Call it through `context.runAfterCommit`. */
export interface Publisher {
  emitToUsers: EmitToUsers;
  /** Reaches only the sockets of this process, which costs no database notification. */
  emitToLocalUsers: EmitToUsers;
  /** Calls the `processEvents` handler `name` in every other server process. */
  emitToOtherProcesses(name: string, ids: string[]): void;
  disconnectDevice(deviceId: string): void;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getDeviceRoom(deviceId: string): string {
  return `device:${deviceId}`;
}

export function createPublisher(io: Server): Publisher {
  const emitToLocalUsers: EmitToUsers = (userIds, name, payload) => {
    // Socket.IO treats an empty room list as "every socket".
    if (userIds.length > 0) io.local.to(userIds.map(getUserRoom)).emit(name, payload);
  };
  io.on(RELAY_EVENT_NAME, emitToLocalUsers);

  return {
    // The adapter's own broadcast would make local sockets wait for the database notification.
    emitToUsers(userIds, name, payload) {
      emitToLocalUsers(userIds, name, payload);
      io.serverSideEmit(RELAY_EVENT_NAME, userIds, name, payload);
    },
    emitToLocalUsers,
    emitToOtherProcesses: (name, ids) => io.serverSideEmit(name, ids),
    disconnectDevice: (deviceId) => io.in(getDeviceRoom(deviceId)).disconnectSockets(true),
  };
}
