import { defineConfig } from '@playwright/test';
import browsers from './playwright.config';

// The calls that need PostgreSQL and coturn besides Chromium.
export default defineConfig(browsers, { testDir: 'test/servers', testMatch: '*.spec.ts' });
