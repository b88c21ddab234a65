import { posix } from 'node:path';
import ts from 'typescript';

/** From the top down. What is directly in `server`, or in a folder not named here, is above all. */
const FLOORS = ['workflows', 'features', 'access', 'tables', 'providers', 'platform'];

interface Import {
  file: string;
  target: string;
}

const depthOf = (file: string): number => FLOORS.indexOf(file.split('/')[1] ?? '');

/** Relative imports of every kind: types, re-exports and `import()` too. */
function importsOf(file: string, sources: Record<string, string>): Import[] {
  return ts
    .preProcessFile(sources[file]!)
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .flatMap(({ fileName }) => {
      const path = posix.join(posix.dirname(file), fileName);
      const endings = ['', '.ts', '.tsx', '/index.ts', '/index.tsx'];
      const target = endings.map((ending) => path + ending).find((name) => name in sources);
      return target ? { file, target } : [];
    });
}

const isUpward = ({ file, target }: Import): boolean =>
  [file, target].every((path) => path.startsWith('server/')) && depthOf(target) < depthOf(file);

/** Each ring of folders, as one import for each of its steps. */
function ringsIn(imports: Import[]): Import[][] {
  const steps = new Map<string, Map<string, Import>>();
  for (const each of imports) {
    const [from, to] = [posix.dirname(each.file), posix.dirname(each.target)];
    if (from !== to) steps.set(from, (steps.get(from) ?? new Map()).set(to, each));
  }

  const rings: Import[][] = [];
  const visited = new Set<string>();
  function visit(folder: string, trail: Import[]): void {
    const start = trail.findIndex(({ file }) => posix.dirname(file) === folder);
    if (start >= 0) rings.push(trail.slice(start));
    if (visited.has(folder)) return;
    visited.add(folder);
    for (const [next, step] of steps.get(folder) ?? []) visit(next, [...trail, step]);
  }
  for (const folder of steps.keys()) visit(folder, []);
  return rings;
}

const inWords = ({ file, target }: Import): string => `\n  ${file} imports ${target}`;

/**
 * Imports that go up a floor of the server, and folders that import each other, directly or through
 * others. A folder and its subfolder count as two. `sources` holds each file's text by its path.
 */
export function folderProblems(sources: Record<string, string>): string[] {
  const imports = Object.keys(sources).flatMap((file) => importsOf(file, sources));
  return [
    ...imports.filter(isUpward).map((each) => `A floor imports one above it:${inWords(each)}`),
    ...ringsIn(imports).map((ring) => `Folders import each other:${ring.map(inWords).join('')}`),
  ];
}
