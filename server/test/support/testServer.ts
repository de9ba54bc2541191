import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeAll, beforeEach, inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createFakeGateways } from '../../dev/fakeGateways.js';
import { parseConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { connectDatabase } from '../../src/db/connection.js';
import { createRunnerOptions } from '../../src/jobs/jobRunner.js';
import { createLogger } from '../../src/logger.js';
import { generateRandomSignInCode } from '../../src/modules/auth/signInCodes.js';

/** A Monday. The clock stands still at this time until a test moves it. */
const START_TIME = '2027-01-04T08:00:00.000Z';

function createManualClock() {
  let timeMs = Date.parse(START_TIME);
  return {
    now: () => new Date(timeMs),
    setTime: (time) => void (timeMs = Date.parse(time)),
    advanceTime: (offsetMs) => void (timeMs += offsetMs),
  };
}

async function startServer({ environment, ...overrides }) {
  const config = parseConfig({
    PORT: '0',
    PUBLIC_URL: 'https://team.example.com',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'teamhall@example.com',
    ...environment,
  });
  const logger = overrides.logger ?? createLogger(process.env.LOG_LEVEL ?? 'silent');
  const dependencies = {
    config,
    logger,
    db: await connectDatabase(config.DATABASE_URL, logger),
    clock: createManualClock(),
    generateSignInCode: generateRandomSignInCode,
    ...createFakeGateways(),
    ...overrides,
  };
  const server = createServer(dependencies);
  const port = await server.listen();

  return {
    ...dependencies,
    environment,
    url: `http://127.0.0.1:${port}`,
    context: server.context,
    runQueuedJobs: () => runOnce(createRunnerOptions(server.context)),
    runScheduledJob: (name) => createRunnerOptions(server.context).taskList[name](),
    async close() {
      await server.close();
      await dependencies.db.destroy();
    },
  };
}

/** Gives the calling test file a listening server with its own database and media directory. */
export function setUpTestServer(overrides = {}) {
  const server = {};
  let database;
  let mediaDirectory;

  beforeAll(async () => {
    database = await createTemporaryDatabase(inject('templateDatabaseName'));
    mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'teamhall-media-'));
    const environment = {
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: mediaDirectory,
      ...overrides.environment,
    };
    Object.assign(server, await startServer({ ...overrides, environment }));
  });
  beforeEach(() => server.clock.setTime(START_TIME));
  afterAll(async () => {
    await server.close();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  });
  return server;
}

/** Starts another server on the same database and clock, for the duration of the current test. */
export async function startSecondServer(server, overrides = {}) {
  const environment = { ...server.environment, ...overrides.environment };
  const { clock, generateSignInCode } = server;
  const secondServer = await startServer({ clock, generateSignInCode, ...overrides, environment });
  onTestFinished(() => secondServer.close());
  return secondServer;
}
