import { defineConfig } from 'vitest/config';

// Everything that needs only Node. Screen tests (*.test.tsx) run under Jest's phone presets.
export default defineConfig({
  test: {
    include: ['{src,server,scripts,test}/**/*.test.ts'],
    exclude: ['test/{e2e,servers,soak}/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
