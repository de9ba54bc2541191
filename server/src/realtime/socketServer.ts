import type http from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { ServerContext, UserContext } from '../context.js';
import { parseInput } from '../http/errors.js';
import { convertErrorToProblem } from '../http/problems.js';
import { authenticateToken } from '../modules/auth/sessions.js';
import { getDeviceRoom, getUserRoom } from './publisher.js';
import type { SocketEvent, SocketFailure } from './socketEvent.js';

type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, UserContext>;

export function createSocketServer(pool: pg.Pool, logger: Logger): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ error }, 'Socket.IO adapter failed'),
    }),
  });
}

async function handleEvent(
  context: UserContext,
  event: SocketEvent,
  payload: unknown,
): Promise<object | SocketFailure> {
  try {
    return await event.handler(context, parseInput(event.payloadSchema, payload));
  } catch (error) {
    return { status: 'failed', error: convertErrorToProblem(error, context.logger) };
  }
}

/** Sends the packets of one flush in one system call instead of one call per packet. */
function coalesceWrites(socket: Socket): void {
  const tcpSocket = socket.request.socket;
  socket.conn.on('flush', () => {
    tcpSocket.cork();
    process.nextTick(() => tcpSocket.uncork());
  });
}

function subscribeToProcessEvents(io: SocketServer, context: ServerContext): void {
  for (const event of context.modules.flatMap((module) => module.processEvents ?? [])) {
    io.on(event.name, (ids: string[]) => {
      event.handler(context, ids).catch((error: unknown) => {
        context.logger.error({ error }, `Process event "${event.name}" failed`);
      });
    });
  }
}

export function acceptSocketConnections(
  io: SocketServer,
  httpServer: http.Server,
  context: ServerContext,
): void {
  const events = context.modules.flatMap((module) => module.createSocketEvents?.(context) ?? []);

  io.use((socket, next) => {
    authenticateToken(context, socket.handshake.auth.token).then(
      (userContext) => {
        socket.data = userContext;
        next();
      },
      (error: unknown) => next(new Error(convertErrorToProblem(error, context.logger).code)),
    );
  });

  io.on('connection', async (socket) => {
    coalesceWrites(socket);
    for (const event of events) {
      socket.on(event.name, async (payload: unknown, acknowledge?: (result: object) => void) => {
        const result = await handleEvent(socket.data, event, payload);
        // The client chooses the arguments, so the second one may be any value.
        if (typeof acknowledge === 'function') acknowledge(result);
      });
    }
    await socket.join([getUserRoom(socket.data.userId), getDeviceRoom(socket.data.deviceId)]);
  });

  subscribeToProcessEvents(io, context);
  io.attach(httpServer);
}
