import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const PARENT_SCRIPT_LIMIT = 500_000;
/** The other roles' screens, and a library that only calls through ZEGOCLOUD fetch. */
const NOT_FETCHED = /^(therapistScreens|staffScreens|ZegoExpressWebRTC)-/;

/** All the script that a parent's browser fetches from a build, as Brotli sends it. */
export function parentScriptBytes(build: string): number {
  const folder = join(build, '_expo/static/js/web');
  return readdirSync(folder)
    .filter((name) => name.endsWith('.js.br') && !NOT_FETCHED.test(name))
    .reduce((total, name) => total + statSync(join(folder, name)).size, 0);
}
