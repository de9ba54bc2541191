import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { ScheduledJob } from '../../jobs/job.js';

const IDEMPOTENCY_KEY_LIFETIME_MS = 90 * DAY_MS;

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
