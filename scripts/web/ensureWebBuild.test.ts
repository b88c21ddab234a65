import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../test/process/scratch';
import { ensureWebBuild } from './ensureWebBuild';

function smallProject() {
  const project = scratchFolder();
  const write = (name, text) => writeFileSync(join(project, name), text);
  mkdirSync(join(project, 'src'));
  write('src/index.ts', 'one');
  const build = vi.fn(async (output) => {
    mkdirSync(output);
    writeFileSync(join(output, 'app.js'), readFileSync(join(project, 'src/index.ts')));
  });
  const built = () => readFileSync(join(project, 'dist/web/app.js'), 'utf8');
  return { project, write, build, built };
}

test('builds only when the app or its packages changed', async () => {
  const { project, write, build, built } = smallProject();
  await ensureWebBuild(project, build);
  write('src/index.ts', 'one');
  write('src/index.test.ts', 'a test');
  write('README.md', 'words');
  await ensureWebBuild(project, build);
  expect(build).toHaveBeenCalledTimes(1);

  write('src/index.ts', 'two');
  await ensureWebBuild(project, build);
  expect(built()).toBe('two');
  write('package-lock.json', '{}');
  await ensureWebBuild(project, build);
  expect(build).toHaveBeenCalledTimes(3);
});

test('a build that fails leaves the last one whole, and is tried again', async () => {
  const { project, write, build, built } = smallProject();
  await ensureWebBuild(project, build);
  write('src/index.ts', 'two');
  build.mockRejectedValueOnce(new Error('Syntax error'));
  await expect(ensureWebBuild(project, build)).rejects.toThrow('Syntax error');
  expect(built()).toBe('one');
  expect(readdirSync(join(project, 'dist'))).toEqual(['web']);
  await ensureWebBuild(project, build);
  expect(built()).toBe('two');
});
