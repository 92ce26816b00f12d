import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@errand/contract';
import pLimit from 'p-limit';
import { importRefusal } from './import-refusal';
import type { JobReply, Jobs } from './import-worker';

/** Under the two minutes after which a request is given up. */
const TIMEOUT_MS = 90_000;
const MAX_HEAP_MB = 1024;
const MAX_WAITING_JOBS = 8;
const oneAtATime = pLimit(1);

function startWorker(workerData: object): Worker {
  const entry = new URL(`./import-worker${extname(import.meta.url)}`, import.meta.url);
  const options = { workerData, execArgv: [], resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB } };
  if (entry.pathname.endsWith('.js')) return new Worker(entry, options);
  // Run from source, a thread needs a TypeScript loader of its own.
  const source = `import('tsx/esm/api').then(({ register }) => (register(), import(${JSON.stringify(entry)})))`;
  return new Worker(source, { ...options, eval: true });
}

async function askWorker<Result>(workerData: object): Promise<JobReply<Result>> {
  const worker = startWorker(workerData);
  try {
    const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return reply;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw importRefusal('file_too_large', 'The file takes too much time or memory to read. Split or simplify it.');
  } finally {
    await worker.terminate();
  }
}

/** Reading a city's file takes seconds and much memory, so each gets a thread, and live tasks carry on meanwhile. */
export async function offThread<Job extends keyof Jobs>(
  job: Job,
  ...args: Parameters<Jobs[Job]>
): Promise<ReturnType<Jobs[Job]>> {
  if (oneAtATime.pendingCount >= MAX_WAITING_JOBS) throw new Refusal('rate_limited', { minutes: 1 });
  const reply = await oneAtATime(() => askWorker<ReturnType<Jobs[Job]>>({ job, args }));
  if ('refusal' in reply) throw new Refusal(reply.refusal.code, reply.refusal.details);
  return reply.result;
}
