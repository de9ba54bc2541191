// The dev server on a database and media directory that are deleted at exit, for end-to-end tests.
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runEntryPoint } from '../src/process.js';
import { createTemporaryDatabase } from './databases.js';
import { runDevServer } from './devServer.js';

await runEntryPoint(async () => {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'teamhall-media-'));
  try {
    await runDevServer(database.url, mediaDirectory);
  } finally {
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  }
});
