import { defineConfig } from 'vitest/config';

const exclude = ['**/node_modules/**', 'tests/faults/**'];
const globalSetup = ['apps/server/test/support/global-setup.ts'];
// Generous, because they only bound a failure: no test waits for time to pass.
const patient = { testTimeout: 90_000, hookTimeout: 90_000, expect: { poll: { timeout: 20_000, interval: 25 } } };

export default defineConfig({
  test: {
    globalSetup,
    projects: [
      { test: { name: 'unit', include: ['{packages,apps}/*/src/**/*.test.ts'], exclude, ...patient } },
      { test: { name: 'server', include: ['apps/server/test/**/*.test.ts'], exclude, ...patient } },
      {
        test: {
          name: 'browser',
          // Loading the server's modules anew would cost seconds for each file.
          isolate: false,
          include: ['tests/**/*.test.ts'],
          exclude: [...exclude, 'tests/{postgres,faults}/**'],
          ...patient,
        },
      },
      // These need a Postgres server, and are left out of `npm test`.
      { test: { name: 'postgres', include: ['tests/postgres/*.test.ts'], ...patient } },
    ],
  },
});
