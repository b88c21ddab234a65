import { expect, test } from 'vitest';
import { folderProblems } from './folderProblems';

const floors = ['backup', 'workflows', 'features', 'access', 'tables', 'providers', 'platform'];

test.each(floors.slice(1).map((lower, index) => [lower, floors[index]]))(
  '%s may be imported by %s, and may not import it',
  (lower, upper) => {
    const between = (from: string, to: string) =>
      folderProblems({
        [`server/${from}/a.ts`]: `import { b } from '../${to}/b';`,
        [`server/${to}/b.ts`]: '',
      });

    expect(between(upper, lower)).toEqual([]);
    expect(between(lower, upper)).toEqual([expect.stringContaining('one above it')]);
  },
);

test('no floor imports what is directly in the server', () => {
  const sources = { 'server/workflows/a.ts': "import '../app';", 'server/app.ts': '' };
  expect(folderProblems(sources)).toHaveLength(1);
});

test.each([
  "import { c } from '../c';",
  "import type { C } from '../c';",
  "export * from '../c';",
  "const c = await import('../c');",
  "import { c } from '..';",
])('a folder and its subfolder may not import each other: %s', (statement) => {
  const oneWay = {
    'src/a/index.ts': "import './b/b';",
    'src/a/c.tsx': '',
    'src/a/b/b.ts': '',
  };

  expect(folderProblems(oneWay)).toEqual([]);
  expect(folderProblems({ ...oneWay, 'src/a/b/d.ts': statement })).toEqual([
    expect.stringContaining('src/a/b/d.ts imports'),
  ]);
});

test('a ring through a third folder is named step by step', () => {
  const problems = folderProblems({
    'src/a/a.ts': "import '../b/b';",
    'src/b/b.ts': "import '../c/c';",
    'src/c/c.ts': "import '../a/other';",
    'src/a/other.ts': '',
  });

  expect(problems.map((problem) => problem.split('\n  '))).toEqual([
    [
      'Folders import each other:',
      'src/a/a.ts imports src/b/b.ts',
      'src/b/b.ts imports src/c/c.ts',
      'src/c/c.ts imports src/a/other.ts',
    ],
  ]);
});
