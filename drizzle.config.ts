import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './server/features/*/schema.ts',
  out: './server/migrations',
  casing: 'snake_case',
});
