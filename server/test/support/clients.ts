import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createSessionToken } from '../../src/modules/auth/sessions.js';

/** An HTTP client. Each method returns a supertest request. */
export function createClient(server, token) {
  function createMethod(method) {
    return (path, body) => {
      const request = supertest(server.url)[method](path);
      if (token) request.auth(token, { type: 'bearer' });
      return body === undefined ? request : request.send(body);
    };
  }

  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return {
    server,
    token,
    ...Object.fromEntries(methods.map((name) => [name, createMethod(name)])),
  };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** A client for another device of `user`. */
export async function addDevice(server, user) {
  const device = { userId: user.id, name: 'Test phone', platform: 'ios' };
  return { ...user, ...createClient(server, await createSessionToken(server.context, device)) };
}

/** A signed-in user: the `users` row merged with an HTTP client. */
export async function createUser(server, displayName = 'Test User') {
  const user = await server.db
    .insertInto('users')
    .values({ displayName, email: generateEmail(), createdAt: server.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  return addDevice(server, user);
}

/** Connects a socket that records the events it receives, until the current test ends. */
export async function connectSocket({ server, token }) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  return {
    isConnected: () => socket.connected,
    emitEvent: (name, payload) => socket.emitWithAck(name, payload),
    /** Makes a round trip first, so that every event the server has emitted so far is included. */
    async listEvents(name) {
      await socket.emitWithAck('read:mark', {});
      return events.filter((event) => event.name === name).map((event) => event.payload);
    },
  };
}
