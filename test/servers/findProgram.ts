import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The first of `names` on the PATH. Without one, it fails with `advice`. */
export function findProgram(names: string[], advice: string): string {
  const found = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
  if (!found) throw new Error(`${names[0]} is not on the PATH. ${advice}`);
  return found;
}
