import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

export const FIRST_SCRIPT_LIMIT = 500_000;

/** The gzipped size of the scripts that a build's page names: all that its first screen needs. */
export function firstScriptBytes(build: string): number {
  const page = readFileSync(join(build, 'index.html'), 'utf8');
  return [...page.matchAll(/<script src="([^"]+)"/g)]
    .map(([, address = '']) => gzipSync(readFileSync(join(build, address)), { level: 9 }).length)
    .reduce((total, bytes) => total + bytes);
}
