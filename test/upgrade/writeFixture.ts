import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { dumpRows, type Layout } from '../../server/backup/rows';
import type { School } from '../support/school';
import { fillSchool, type Filled } from './fillSchool';

// npx tsx test/upgrade/writeFixture.ts FOLDER
// Records what the release that is checked out in FOLDER stores and answers.

export interface Fixture extends Filled {
  layout: Layout;
  rows: Record<string, unknown[]>;
  /** Base64, by storage key. */
  files: Record<string, string>;
}

const dataDir = await mkdtemp(join(tmpdir(), 'okt-fixture-'));
const { startSchool } = await import(resolve(process.argv[2] ?? '.', 'test/support/school.ts'));
const school: School = await startSchool({ settings: { dataDir } });
const filled = await fillSchool(school);

const rows: Fixture['rows'] = {};
const layout = await school.db.transaction((tx) =>
  dumpRows(tx, async ({ table, json }) => void (rows[table] ??= []).push(...JSON.parse(json))),
);
const files: Fixture['files'] = {};
for (const entry of await readdir(dataDir, { recursive: true, withFileTypes: true })) {
  if (!entry.isFile()) continue;
  files[entry.name] = await readFile(join(entry.parentPath, entry.name), 'base64');
}
await school.close();
await rm(dataDir, { recursive: true });

const fixture: Fixture = { ...filled, layout, rows, files };
const path = new URL(`fixtures/schema-${layout.schemaVersion}.json`, import.meta.url);
await writeFile(path, JSON.stringify(fixture));
