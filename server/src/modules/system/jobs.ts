import { sql } from 'kysely';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.js';
import type { ScheduledJob } from '../../jobs/job.js';

const IDEMPOTENCY_KEY_LIFETIME_MS = 90 * DAY_MS;
const MAX_JOB_DURATION_MS = 10 * MINUTE_MS;

/** graphile-worker itself waits 4 hours before it retries the jobs of a killed process. */
export const unlockAbandonedJobsJob: ScheduledJob = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  async handler({ db, clock }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < ${addMilliseconds(clock.now(), -MAX_JOB_DURATION_MS)}
      ))
    `.execute(db);
  },
};

export const deleteExpiredRowsJob: ScheduledJob = {
  name: 'delete_expired_rows',
  schedule: '10 * * * *',
  async handler({ db, clock }) {
    const now = clock.now();
    await db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', addMilliseconds(now, -IDEMPOTENCY_KEY_LIFETIME_MS))
      .execute();
    await db.deleteFrom('rateLimits').where('expire', '<', now.getTime()).execute();
  },
};
