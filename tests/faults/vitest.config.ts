import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

/** The long run of crashes takes one worker from the start, and everything else takes turns on the other. */
class CrashesFirst extends BaseSequencer {
  override async sort(files) {
    const isLong = ({ moduleId }) => Number(moduleId.endsWith('crashes.test.ts'));
    return files.toSorted((a, b) => isLong(b) - isLong(a));
  }
}

export default defineConfig({
  test: {
    name: 'faults',
    root: import.meta.dirname,
    reporters: ['verbose'],
    sequence: { sequencer: CrashesFirst },
    maxWorkers: 2,
    // Generous, because they only bound a failure.
    testTimeout: 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 25 } },
  },
});
