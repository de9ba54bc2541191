import { sql } from 'kysely';
import type { z } from 'zod';
import type { ServerContext } from '../context.js';

const MAX_ATTEMPT_COUNT = 8;

/** A job that a write enqueues. It may run more than once, so its handler must be idempotent. */
export interface QueuedJob<PayloadSchema extends z.ZodType = z.ZodType> {
  name: string;
  payloadSchema: PayloadSchema;
  /** Waiting jobs with a lower value start first. The default is 0. */
  priority?: number;
  handler(context: ServerContext, payload: z.output<PayloadSchema>): Promise<void>;
}

/** A job that runs on a cron `schedule` (UTC), in one process at a time. */
export interface ScheduledJob {
  name: string;
  schedule: string;
  handler(context: ServerContext): Promise<void>;
}

export function defineQueuedJob<PayloadSchema extends z.ZodType>(
  job: QueuedJob<PayloadSchema>,
): QueuedJob<PayloadSchema> {
  return job;
}

/** Enqueues one job per payload, in the caller's transaction. */
export async function enqueueJobs<PayloadSchema extends z.ZodType>(
  context: ServerContext,
  job: QueuedJob<PayloadSchema>,
  payloads: z.input<PayloadSchema>[],
): Promise<void> {
  if (payloads.length === 0) return;

  await sql`
    select count(graphile_worker.add_job(
      ${job.name}, payload, max_attempts := ${MAX_ATTEMPT_COUNT}, priority := ${job.priority ?? 0}
    ))
    from json_array_elements(${JSON.stringify(payloads)}) as payload
  `.execute(context.db);
}
