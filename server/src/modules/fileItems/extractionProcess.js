// Takes an ExtractionTask as a JSON argument, runs it in a worker thread and prints the text. This
// thread stays free to enforce the limits. It is type-checked JavaScript, like the worker, so that
// plain Node can load it from src/ as well as from dist/.
import process from 'node:process';
import { setInterval, setTimeout } from 'node:timers';
import { Piscina } from 'piscina';

/** @import { ExtractionTask } from './extraction.js' */

const MEMORY_CHECK_INTERVAL_MS = 50;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** @type {(json: string) => ExtractionTask} */
const parseTask = JSON.parse;
const task = parseTask(process.argv[2] ?? '');

/** @param {'timeoutMs' | 'maxMemoryMegabytes'} limitName */
function exitPastLimit(limitName) {
  process.stderr.write(`Extraction exceeded ${limitName} ${task[limitName]}`);
  process.exit(1);
}

setTimeout(() => exitPastLimit('timeoutMs'), task.timeoutMs).unref();
// `resourceLimits` does not count buffers, which is where a compressed document expands.
setInterval(() => {
  const residentMegabytes = process.memoryUsage.rss() / BYTES_PER_MEGABYTE;
  if (residentMegabytes > task.maxMemoryMegabytes) exitPastLimit('maxMemoryMegabytes');
}, MEMORY_CHECK_INTERVAL_MS).unref();

/** @type {Piscina<ExtractionTask, string>} */
const workerPool = new Piscina({
  filename: import.meta.resolve('./extractionWorker.js'),
  maxThreads: 1,
  resourceLimits: { maxOldGenerationSizeMb: task.maxMemoryMegabytes },
});
process.stdout.write(await workerPool.run(task));
await workerPool.destroy();
