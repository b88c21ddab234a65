import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const testFilesIn = (...roots: string[]): string[] =>
  roots
    .flatMap((root) =>
      readdirSync(root, { recursive: true, encoding: 'utf8' }).map((name) => join(root, name)),
    )
    .filter((file) => file.endsWith('.test.ts'));

const changesItsProcess = (file: string): boolean =>
  /\bvi\.(?!fn|wait)|process\.env\.\w+ =/.test(readFileSync(file, 'utf8'));

/** Loading the server takes longer than most files' tests, so files share a process where they can. */
export const projectsOf = (files: string[]) =>
  [true, false].map((isolate) => ({
    extends: true as const,
    test: {
      name: isolate ? 'alone' : 'together',
      isolate,
      include: files.filter((file) => changesItsProcess(file) === isolate),
    },
  }));
