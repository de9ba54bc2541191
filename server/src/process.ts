import { StartupError } from './config.js';

/** Runs an entry point. A `StartupError` ends the process with one line on stderr. */
export async function runEntryPoint(entryPoint: () => Promise<void>): Promise<void> {
  try {
    await entryPoint();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.once('SIGINT', resolve);
    process.once('SIGTERM', resolve);
  });
}
