import { runEntryPoint } from '../src/process.js';
import { DEV_DATABASE_URL, prepareDevDatabase } from './databases.js';
import { runDevServer } from './devServer.js';

await runEntryPoint(async () => {
  await prepareDevDatabase();
  await runDevServer(DEV_DATABASE_URL, '.data/media');
});
