import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { MINUTE_MS } from '../src/clock.js';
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

it.each([
  [9, 'killed-process'],
  [11, null],
])('sets the owner of a job locked %i minutes ago to %s', async (minuteCount, expectedOwner) => {
  const { rows } = await sql`select id from graphile_worker.add_job('abandoned')`.execute(
    server.db,
  );
  await server.db
    .updateTable(sql`graphile_worker._private_jobs`.as('job'))
    .set({ lockedBy: 'killed-process', lockedAt: server.clock.now() })
    .where('id', '=', rows[0].id)
    .execute();
  server.clock.advanceTime(minuteCount * MINUTE_MS);

  await server.runScheduledJob('unlock_abandoned_jobs');

  const jobQuery = server.db.selectFrom('graphileWorker.jobs').where('id', '=', rows[0].id);
  expect(await jobQuery.select('lockedBy').execute()).toEqual([{ lockedBy: expectedOwner }]);
});
