import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const PATIENCE = 90_000;

/** Runs a server until `isReady` succeeds, and gives the function that kills it. */
export async function startProgram(
  [program, ...args]: string[],
  options: SpawnOptionsWithoutStdio,
  isReady: () => Promise<unknown>,
): Promise<() => Promise<void>> {
  const child = spawn(program!, args, options);
  const ended = once(child, 'close');
  let log = '';
  for (const output of [child.stdout, child.stderr]) {
    output.on('data', (text) => (log = log.slice(-4000) + text));
  }
  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await ended;
  }

  const deadline = Date.now() + PATIENCE;
  for (;;) {
    try {
      await isReady();
      return kill;
    } catch (cause) {
      if (child.exitCode !== null || Date.now() > deadline) {
        await kill();
        throw new Error(`${program} did not start:\n${log}`, { cause });
      }
      await setTimeout(200);
    }
  }
}
