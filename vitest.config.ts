import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,client,app,server,dev,bench}/**/*.test.ts'],
    // No test mocks a module, so files can share a worker's imports.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
