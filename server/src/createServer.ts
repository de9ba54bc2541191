import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Kysely } from 'kysely';
import type { ServerContext, ServerDependencies } from './context.js';
import { createPool } from './db/connection.js';
import type { DB } from './db/generated.js';
import { createExpressApp } from './http/expressApp.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { runJobs } from './jobs/jobRunner.js';
import { serverModules } from './modules/index.js';
import { watchListenConnection } from './realtime/listenConnection.js';
import { createPublisher } from './realtime/publisher.js';
import { acceptSocketConnections, createSocketServer } from './realtime/socketServer.js';

const AUXILIARY_POOL_SIZE = 4;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface TeamhallServer {
  context: ServerContext;
  httpServer: http.Server;
  /** Resolves to the bound port. */
  listen(): Promise<number>;
  startJobRunner(): void;
  /** Stops accepting connections, then waits for running requests and jobs. */
  close(): Promise<void>;
}

export function createServer(options: ServerDependencies & { db: Kysely<DB> }): TeamhallServer {
  const { config, logger } = options;
  // Rate limits are counted while a request's transaction holds a connection. Sharing one pool
  // would deadlock once every connection is held by such a request.
  const auxiliaryPool = createPool(config.DATABASE_URL, logger, AUXILIARY_POOL_SIZE);
  const listenConnection = watchListenConnection(auxiliaryPool);
  const adapterReadiness = once(listenConnection, 'listening');
  const io = createSocketServer(auxiliaryPool, logger);
  // Events of other processes are lost while LISTEN is down. Clients catch up on reconnecting.
  listenConnection.on('listening', () =>
    io.sockets.sockets.forEach((socket) => socket.conn.close()),
  );
  const context: ServerContext = {
    ...options,
    modules: serverModules,
    publisher: createPublisher(io),
    rateLimiter: createRateLimiter(auxiliaryPool),
    runAfterCommit: (callback) => callback(),
  };
  const httpServer = http.createServer(createExpressApp(context));
  acceptSocketConnections(io, httpServer, context);
  const jobController = new AbortController();
  let jobCompletion: Promise<void> | undefined;

  return {
    context,
    httpServer,
    async listen() {
      await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
      await adapterReadiness;
      await once(httpServer.listen(config.PORT, config.HOST), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    startJobRunner() {
      jobCompletion = runJobs(context, jobController.signal);
    },
    async close() {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      jobController.abort();
      await Promise.all([io.close(), jobCompletion]);
      clearTimeout(timeout);
      await auxiliaryPool.end();
    },
  };
}
