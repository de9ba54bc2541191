import { Piscina } from 'piscina';
import type { DocumentFormat } from './formats.js';

const MAX_HEAP_MEGABYTES = 512;
const MEMORY_CHECK_INTERVAL_MS = 50;
const WORKER_IDLE_TIMEOUT_MS = 10_000;

export interface ExtractionLimits {
  timeoutMs: number;
  maxMemoryGrowthBytes: number;
  /** Later text is not returned. */
  maxTextLength: number;
}

export interface ExtractionTask extends Pick<ExtractionLimits, 'maxTextLength'> {
  filePath: string;
  format: DocumentFormat;
}

const DEFAULT_LIMITS: ExtractionLimits = {
  timeoutMs: 30_000,
  maxMemoryGrowthBytes: 512 * 1024 * 1024,
  maxTextLength: 1024 * 1024,
};

const workerPool = new Piscina<ExtractionTask, string>({
  filename: new URL('./extractionWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
});

let previousExtraction: Promise<unknown> = Promise.resolve();

/** Aborting terminates the worker thread. */
async function runWithLimits(task: ExtractionTask, limits: ExtractionLimits): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`Extraction exceeded timeoutMs ${limits.timeoutMs}`)),
    limits.timeoutMs,
  );
  // `resourceLimits` does not count buffers, which is where a compressed document expands.
  let baselineBytes = process.memoryUsage.rss();
  const memoryCheck = setInterval(() => {
    const residentBytes = process.memoryUsage.rss();
    // The previous document's memory may be released only after this one has started.
    baselineBytes = Math.min(baselineBytes, residentBytes);
    if (residentBytes - baselineBytes <= limits.maxMemoryGrowthBytes) return;

    const detail = `Extraction exceeded maxMemoryGrowthBytes ${limits.maxMemoryGrowthBytes}`;
    controller.abort(new Error(detail));
  }, MEMORY_CHECK_INTERVAL_MS);

  try {
    return await workerPool.run(task, { signal: controller.signal });
  } catch (error) {
    controller.signal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(timer);
    clearInterval(memoryCheck);
  }
}

/**
 * Extracts a document's text in a worker thread. Documents are processed one at a time, so that
 * the limits measure only their own. Rejects for an unreadable document or an exceeded limit.
 */
export function extractText(
  filePath: string,
  format: DocumentFormat,
  limitOverrides: Partial<ExtractionLimits> = {},
): Promise<string> {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const task = { filePath, format, maxTextLength: limits.maxTextLength };
  const extraction = previousExtraction.then(() => runWithLimits(task, limits));
  previousExtraction = Promise.allSettled([extraction]);
  return extraction;
}
