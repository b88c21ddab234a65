import { once } from 'node:events';
import { chmod, mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import { connect, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

/** Listens at `path`, for its owner only. The file appears once connections are accepted. */
export async function listenAt(server: Server, path: string): Promise<void> {
  const pending = `${path}.new`;
  await rm(pending, { force: true });
  await withShortPath(pending, (short) => once(server.listen(short), 'listening'));
  await chmod(pending, 0o600);
  await rename(pending, path);
}

/** Gives nothing when no living process listens at `path`. */
export async function connectTo(path: string): Promise<Socket | undefined> {
  try {
    return await withShortPath(path, async (short) => {
      const socket = connect(short);
      // A later error reaches whoever reads the socket; with no reader it must not end the process.
      socket.on('error', () => {});
      await once(socket, 'connect');
      return socket;
    });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ECONNREFUSED') return undefined;
    throw error;
  }
}

/** A socket's address holds about 100 bytes, so its folder is reached through a short link. */
async function withShortPath<T>(path: string, use: (short: string) => Promise<T>): Promise<T> {
  const scratch = await mkdtemp(join(tmpdir(), 'okt-'));
  try {
    await symlink(dirname(path), join(scratch, 'd'));
    return await use(join(scratch, 'd', basename(path)));
  } finally {
    await rm(scratch, { recursive: true });
  }
}
