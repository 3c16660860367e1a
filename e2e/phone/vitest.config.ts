import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    // Metro transforms about 1,600 modules per platform while its cache is empty.
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
