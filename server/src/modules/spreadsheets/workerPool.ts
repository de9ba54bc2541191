import { Piscina } from 'piscina';

const TASK_TIMEOUT_MS = 60_000;

const workerPool = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

/** Calls the default export of `moduleUrl` in a worker thread, which a timeout terminates. */
export function runInWorker<Handler extends (task: never) => Promise<unknown>>(
  moduleUrl: URL,
  task: Parameters<Handler>[0],
): Promise<Awaited<ReturnType<Handler>>> {
  return workerPool.run(task, {
    filename: moduleUrl.href,
    signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
  });
}
