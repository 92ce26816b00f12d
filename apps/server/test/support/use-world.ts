import { afterAll, afterEach, expect } from 'vitest';
import { startWorld } from './world';

/** One server for the test file, emptied after each test, which must leave the ledger sound. */
export async function useWorld(options = {}) {
  const world = await startWorld(options);
  afterEach(async () => {
    const faults = await world.audit();
    await world.reset();
    expect(faults).toEqual([]);
  });
  afterAll(() => world.stop());
  return world;
}

/** The code that a call is refused with, or 'accepted'. */
export const refusal = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    (error) => error.code ?? Promise.reject(error),
  );
