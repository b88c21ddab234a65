import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const INPUT = /^(src|assets|public|package(-lock)?\.json|tsconfig\.json|(app|babel|metro)\..+)$/;
const TEST_FILE = /\.test\.tsx?$/;

/** Changes when anything that the browser app is built from does. File times play no part. */
export function inputsHash(project: string): string {
  const files = readdirSync(project)
    .filter((name) => INPUT.test(name))
    .flatMap((name) => filesIn(join(project, name)))
    .filter((file) => !TEST_FILE.test(file));
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    const content = readFileSync(file);
    hash.update(`${relative(project, file)}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesIn(join(path, name)));
}
