import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { clusterPath } from '../../server/platform/database/pglite/openEmbedded';

const filesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

/** What `grep -ra` finds: for each of the words that occurs, the files that hold it. */
export function tracesIn(dataDir: string, words: string[]): Record<string, string[]> {
  const traces = {};
  for (const path of filesIn(dataDir)) {
    const bytes = readFileSync(path);
    for (const word of words.filter((each) => bytes.includes(each))) {
      (traces[word] ??= []).push(relative(dataDir, path));
    }
  }
  return traces;
}

/** The size of the embedded database's write-ahead log. */
export const logBytes = (dataDir: string): number =>
  filesIn(join(clusterPath(dataDir), 'pg_wal')).reduce((sum, path) => sum + statSync(path).size, 0);
