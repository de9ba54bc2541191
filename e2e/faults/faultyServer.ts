import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the built server under server/dev/faultInjector.ts. Send one command at a time. */
export async function startFaultyServer() {
  const child = fork('dev/faultInjector.ts', { cwd: 'server', execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');

  async function readResult() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null) {
      throw new Error(`The fault injector exited with ${child.exitCode}`);
    }
    return message.result;
  }

  return {
    url: await readResult(),
    runCommand(command) {
      child.send(command);
      return readResult();
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
