import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    name: 'faults',
    root: import.meta.dirname,
    reporters: ['verbose'],
    // The long run of crashes in one, and everything else in turn beside it.
    maxWorkers: 2,
    // Generous, because they only bound a failure.
    testTimeout: 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 25 } },
  },
});
