import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { onTestFinished, vi } from 'vitest';

/** Makes the disk of `folder` report `bytes` free. Returns a function that ends the pretence. */
export function leaveFree(folder: string, bytes: number): () => void {
  const { statfs } = fs.promises;
  const spy = vi.spyOn(fs.promises, 'statfs').mockImplementation(async (path) => {
    const real = await statfs(path);
    return String(path).startsWith(folder) ? { ...real, bavail: bytes / real.bsize } : real;
  });
  syncBuiltinESMExports();
  const restore = () => {
    spy.mockRestore();
    syncBuiltinESMExports();
  };
  onTestFinished(restore);
  return restore;
}
