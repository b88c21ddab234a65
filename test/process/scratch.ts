import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** An empty folder that lasts for one test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'okt-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs a TypeScript program in a real process, which is killed when the test ends. */
export function launch(script, args = [], env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    env: { PATH: process.env.PATH, TMPDIR: tmpdir(), ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => {
      output += text;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  const stop = (signal) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));

  async function printed(pattern) {
    while (!pattern.test(output)) {
      const end = await Promise.race([once(child, 'output'), ended]);
      if ('status' in end) throw new Error(`It ended without printing ${pattern}:\n${output}`);
    }
    return output.match(pattern);
  }

  return { child, ended, stop, printed };
}
