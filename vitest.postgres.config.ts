import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

/** Every test that starts a school, which here gets a database on a real PostgreSQL server. */
const apiTests = ['server', 'test']
  .flatMap((root) =>
    readdirSync(root, { recursive: true, encoding: 'utf8' }).map((name) => join(root, name)),
  )
  .filter((file) => file.endsWith('.test.ts'))
  .filter((file) => /\b(use|start)School\(/.test(readFileSync(file, 'utf8')));

export default defineConfig({
  test: {
    include: [...apiTests, 'test/{servers,soak}/**/*.test.ts'],
    globalSetup: 'test/servers/globalSetup.ts',
    testTimeout: process.env.SOAK ? 900_000 : 120_000,
    hookTimeout: 120_000,
  },
});
