import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { defineQueuedJob, enqueueJobs } from '../src/jobs/job.js';
import { runJobs } from '../src/jobs/jobRunner.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

/** A job is completed by deleting its row, so the trigger fails exactly that statement. */
function terminateConnectionOnCompletion() {
  return sql`
    create function terminate_connection() returns trigger language plpgsql as
      'begin perform pg_terminate_backend(pg_backend_pid()); return old; end';
    create trigger terminate_connection before delete on graphile_worker._private_jobs
      for each row when (old.payload ->> 'name' = 'first') execute function terminate_connection();
  `.execute(server.db);
}

it("runs later jobs after losing the connection that saves a job's completion", async () => {
  const names = [];
  const job = defineQueuedJob({
    name: 'record_name',
    payloadSchema: z.object({ name: z.string() }),
    handler: async (_context, { name }) => void names.push(name),
  });
  const logger = Object.assign(Object.create(server.logger), {
    error: () => names.push('failure'),
  });
  const controller = new AbortController();
  const context = { ...server.context, logger, modules: [{ queuedJobs: [job] }] };
  const completion = runJobs(context, controller.signal);
  onTestFinished(() => {
    controller.abort();
    return completion;
  });
  await terminateConnectionOnCompletion();
  await enqueueJobs(context, job, [{ name: 'first' }]);
  await expect.poll(() => names).toContain('failure');

  await enqueueJobs(context, job, [{ name: 'second' }]);

  await expect.poll(() => names).toContain('second');
});
