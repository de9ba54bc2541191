import { once } from 'node:events';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context.js';
import { createJobLogger } from './jobLogger.js';

const JOB_CONCURRENCY = 5;
const RESTART_DELAY_MS = 1000;

export function createRunnerOptions(context: ServerContext): RunnerOptions {
  const taskList: TaskList = {};
  for (const { queuedJobs = [], scheduledJobs = [] } of context.modules) {
    for (const job of queuedJobs) {
      taskList[job.name] = (payload) => job.handler(context, job.payloadSchema.parse(payload));
    }
    for (const job of scheduledJobs) taskList[job.name] = () => job.handler(context);
  }

  return {
    connectionString: context.config.DATABASE_URL,
    maxPoolSize: JOB_CONCURRENCY,
    logger: createJobLogger(context.logger),
    noHandleSignals: true,
    taskList,
  };
}

function startWorkers(context: ServerContext): Promise<Runner> {
  const crontab = context.modules
    .flatMap((module) => module.scheduledJobs ?? [])
    .map((job) => `${job.schedule} ${job.name} ?max=3`)
    .join('\n');

  return run({
    ...createRunnerOptions(context),
    concurrency: JOB_CONCURRENCY,
    crontab,
    // Without batching, a connection lost while a job's outcome is saved is an unhandled rejection.
    // With it, graphile-worker stops its runner instead.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs, and replaces a runner that has stopped, until `signal` aborts and running jobs end. */
export async function runJobs(context: ServerContext, signal: AbortSignal): Promise<void> {
  const abortEvent = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startWorkers(context);
      const isAborted = await Promise.race([abortEvent.then(() => true), runner.promise]);
      if (isAborted) await runner.stop();
    } catch (error) {
      context.logger.error({ error }, 'The job runner failed and will restart');
      await waitForTimeout(RESTART_DELAY_MS);
    }
  }
}
