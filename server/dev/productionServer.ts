import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Kysely } from 'kysely';
import { systemClock } from '../src/clock.js';
import { connectDatabase } from '../src/db/connection.js';
import type { DB } from '../src/db/generated.js';
import { createLogger } from '../src/logger.js';
import { createSessionToken } from '../src/modules/auth/sessions.js';
import { createTemporaryDatabase } from './databases.js';

export interface ProductionServer {
  url: string;
  db: Kysely<DB>;
  environment: NodeJS.ProcessEnv;
  getProcessId(): number;
  /** Sends SIGKILL and starts another process on the same port. */
  killAndRestart(): Promise<void>;
}

interface ServerProcess {
  id: number;
  port: string;
  /** Rejects if the process had already exited. */
  kill(): Promise<void>;
}

export interface SignedInUser {
  id: string;
  token: string;
}

async function readListeningPort(output: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface({ input: output })) {
    const port = /"port":(\d+)/.exec(line)?.[1];
    if (port) return port;
  }
  throw new Error('The server exited before it listened');
}

async function startProcess(env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env,
  });
  const exit = once(child, 'exit');
  const port = await readListeningPort(child.stdout);
  child.stdout.resume();

  return {
    port,
    id: Number(child.pid),
    async kill() {
      if (!child.kill('SIGKILL')) throw new Error(`The server had exited with ${child.exitCode}`);
      await exit;
    },
  };
}

/** Runs `operation` against the built server, on loopback, with an existing database. */
export async function runWithServerOnDatabase<Result>(
  databaseUrl: string,
  operation: (server: ProductionServer) => Promise<Result>,
  environmentOverrides: NodeJS.ProcessEnv = {},
): Promise<Result> {
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'teamhall-media-'));
  const db = await connectDatabase(databaseUrl, createLogger('silent'));
  const environment = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'teamhall@example.com',
    MESSAGE_RATE_LIMIT_PER_MINUTE: '1000000',
    ...environmentOverrides,
  };
  let serverProcess = await startProcess(environment);
  const { port } = serverProcess;

  try {
    return await operation({
      url: `http://127.0.0.1:${port}`,
      db,
      environment,
      getProcessId: () => serverProcess.id,
      async killAndRestart() {
        await serverProcess.kill();
        serverProcess = await startProcess({ ...environment, PORT: port });
      },
    });
  } finally {
    await serverProcess.kill();
    await db.destroy();
    await rm(mediaDirectory, { recursive: true });
  }
}

/** Runs `operation` against the built server, on loopback, with a temporary database. */
export async function runWithProductionServer<Result>(
  operation: (server: ProductionServer) => Promise<Result>,
  environmentOverrides?: NodeJS.ProcessEnv,
): Promise<Result> {
  const database = await createTemporaryDatabase();
  return runWithServerOnDatabase(database.url, operation, environmentOverrides).finally(
    database.drop,
  );
}

export async function createUser({ db }: ProductionServer, name: string): Promise<SignedInUser> {
  const { id } = await db
    .insertInto('users')
    .values({ displayName: name, createdAt: new Date() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const device = { userId: id, name: 'Load client', platform: 'other' } as const;
  return { id, token: await createSessionToken({ db, clock: systemClock }, device) };
}

export function sendJson(
  server: Pick<ProductionServer, 'url'>,
  user: SignedInUser,
  method: string,
  urlPath: string,
  body?: object,
): Promise<Response> {
  return fetch(server.url + urlPath, {
    method,
    headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
}

export function requestUpload(
  server: ProductionServer,
  user: SignedInUser,
  fields: { id?: string; orgId: string; fileName: string },
  content: Buffer | string,
): Promise<Response> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  body.set('file', new Blob([content]), fields.fileName);
  const headers = { Authorization: `Bearer ${user.token}` };
  return fetch(`${server.url}/files`, { method: 'POST', headers, body });
}

export async function postJson(
  server: ProductionServer,
  user: SignedInUser,
  urlPath: string,
  body: object,
): Promise<unknown> {
  const response = await sendJson(server, user, 'POST', urlPath, body);
  if (!response.ok) throw new Error(`POST ${urlPath} failed: ${await response.text()}`);
  return response.json();
}
