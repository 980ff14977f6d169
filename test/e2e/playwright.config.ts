import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from '../support/browser';

export default defineConfig({
  globalSetup: '../support/browser.ts',
  outputDir: '../../artifacts/e2e-failures',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
