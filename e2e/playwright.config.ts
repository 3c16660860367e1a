import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '@catch/dev/chromium';

const launchOptions = getLaunchOptions();
// Chromium would otherwise start a spare renderer process for each browser context.
launchOptions.args.push('--renderer-process-limit=1');

export default defineConfig({
  testDir: 'tests',
  outputDir: 'test-results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A worker often waits for frames and timers, so one more than the cores keeps them busy.
  workers: Math.min(4, availableParallelism() + 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
