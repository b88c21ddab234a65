import { randomBytes } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectTo, listenAt } from '../../localSocket';
import { OperatorError } from '../../OperatorError';

const CLAIM = /^lock-[0-9a-f]{12}$/;
const ATTEMPTS = 5;

type Release = () => Promise<void>;

/**
 * Takes `folder` for this process alone.
 *
 * A claim is a listening socket in the folder. The kernel answers for it while its process is busy
 * or paused, and stops the moment that process dies, so no timeout has to guess which it is. Each
 * process makes its claim before it looks for others, so two can never both find none.
 */
export async function lockFolder(folder: string): Promise<Release> {
  for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
    const name = `lock-${randomBytes(6).toString('hex')}`;
    const release = await claim(join(folder, name));
    if (!(await hasRival(folder, name))) return release;
    await release();
    // Two that start together both step back; a random wait lets one of them win.
    await sleep(Math.random() * 200);
  }
  throw new OperatorError(
    `Another process is using the data folder ${folder}. Stop it first, or set DATA_DIR to a different folder.`,
  );
}

async function claim(path: string): Promise<Release> {
  const server = createServer((socket) => socket.destroy()).unref();
  await listenAt(server, path);
  return async () => {
    await rm(path, { force: true });
    server.close();
  };
}

/** Also clears away the claims of dead processes. */
async function hasRival(folder: string, ownName: string): Promise<boolean> {
  for (const name of await readdir(folder)) {
    if (name === ownName || !CLAIM.test(name)) continue;
    if (await isHeld(join(folder, name))) return true;
    await rm(join(folder, name), { force: true });
  }
  return false;
}

async function isHeld(path: string): Promise<boolean> {
  try {
    const socket = await connectTo(path);
    socket?.destroy();
    return socket !== undefined;
  } catch {
    // Such as a paused holder's full queue. Only a plain refusal proves that it has gone.
    return true;
  }
}
