import { parentPort, workerData } from 'node:worker_threads';
import { isRefusal, type Refusal } from '@errand/contract';
import { previewArea, previewBoundary } from './import-area';
import { examinePlaces } from './import-places';

const jobs = { previewArea, previewBoundary, examinePlaces };

export type Jobs = typeof jobs;
export type JobReply<Result> = { result: Result } | { refusal: Pick<Refusal, 'code' | 'details'> };

function runJob({ job, args }: { job: keyof Jobs; args: unknown[] }): JobReply<unknown> {
  try {
    return { result: Reflect.apply(jobs[job], undefined, args) };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { refusal: { code: error.code, details: error.details } };
  }
}

parentPort?.postMessage(runJob(workerData));
