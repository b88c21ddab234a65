import { readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';
import { testFilesIn } from './test/support/vitestProjects';

/** Every test that starts a school, which here gets a database on a real PostgreSQL server. */
const apiTests = testFilesIn('server', 'test').filter((file) =>
  /\b(use|start)School\(/.test(readFileSync(file, 'utf8')),
);

export default defineConfig({
  test: {
    include: [...apiTests, 'test/{servers,soak}/**/*.test.ts'],
    globalSetup: 'test/servers/globalSetup.ts',
    testTimeout: process.env.SOAK ? 900_000 : 120_000,
    hookTimeout: 120_000,
  },
});
