import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,tools}/**/*.test.ts'],
    // Loading Nest once per worker, not once per file, halves the run time.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    env: { TZ: 'UTC' },
  },
});
