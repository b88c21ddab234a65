import { defineConfig } from '@lingui/conf';
import { extractor } from './scripts/messages/extractor';

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [
    { path: 'src/locales/{locale}', include: ['src', 'server'], exclude: ['**/*.test.*'] },
  ],
  extractors: [extractor],
});
