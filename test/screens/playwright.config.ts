import { defineConfig } from '@playwright/test';
import e2e from '../e2e/playwright.config';

export default defineConfig(e2e, {
  timeout: 600_000,
  outputDir: '../../artifacts/screens-failures',
});
