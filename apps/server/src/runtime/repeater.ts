import type { Logger } from 'pino';

export interface Repeater {
  /** Runs the job now or, if it is running, once more after that. Resolves when that run has ended. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs a job on a timer and on demand, never two at once. A failure is logged, and the next run tries again. */
export function repeat(job: () => Promise<void>, everyMs: number, log: Logger): Repeater {
  let last = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  function run(): Promise<void> {
    if (isQueued || isStopped) return last;
    isQueued = true;
    last = last
      .then(() => {
        isQueued = false;
        return job();
      })
      .catch((err) => log.error({ err }, 'A background job failed'));
    return last;
  }

  const timer = setInterval(run, everyMs);
  return {
    run,
    stop(): Promise<void> {
      isStopped = true;
      clearInterval(timer);
      return last;
    },
  };
}
