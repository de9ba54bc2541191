// A child process of the fault test. It runs the built server and executes commands sent over IPC.
import { on } from 'node:events';
import { sql } from 'kysely';
import { z } from 'zod';
import { createUser, runWithProductionServer, type ProductionServer } from './productionServer.js';

const commandSchema = z.enum(['createUser', 'killServer', 'terminateDatabaseConnections']);

const COMMANDS: Record<
  z.infer<typeof commandSchema>,
  (server: ProductionServer) => Promise<unknown>
> = {
  createUser: (server) => createUser(server, 'Test user'),
  killServer: (server) => server.killAndRestart(),
  async terminateDatabaseConnections({ db }) {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
    `.execute(db);
  },
};

await runWithProductionServer(async (server) => {
  const messages = on(process, 'message', { close: ['disconnect'] });
  process.send?.({ result: server.url });
  for await (const [command] of messages) {
    process.send?.({ result: await COMMANDS[commandSchema.parse(command)](server) });
  }
});
