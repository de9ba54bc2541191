import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context.js';
import { createJobLogger } from './jobLogger.js';

const JOB_CONCURRENCY = 5;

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

export function startJobRunner(context: ServerContext): Promise<Runner> {
  const crontab = context.modules
    .flatMap((module) => module.scheduledJobs ?? [])
    .map((job) => `${job.schedule} ${job.name} ?max=3`)
    .join('\n');

  return run({ ...createRunnerOptions(context), concurrency: JOB_CONCURRENCY, crontab });
}
