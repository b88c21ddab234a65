// tsx scripts/checkFolders.ts FOLDER...
import { readdirSync, readFileSync } from 'node:fs';
import { folderProblems } from './lint/folderProblems';

const files = process.argv
  .slice(2)
  .flatMap((root) =>
    readdirSync(root, { recursive: true, encoding: 'utf8' }).map((name) => `${root}/${name}`),
  )
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file));

const problems = folderProblems(
  Object.fromEntries(files.map((file) => [file, readFileSync(file, 'utf8')])),
);
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
