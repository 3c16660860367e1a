import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,client,app,server,dev,bench}/**/*.test.ts'],
    // No test mocks a module, so files can share a worker's imports.
    isolate: false,
    // The default leaves one core idle, which halves a two-core machine.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
