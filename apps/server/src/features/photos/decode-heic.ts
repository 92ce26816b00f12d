import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

export interface Decoded {
  width: number;
  height: number;
  /** RGBA, upright. Null when the picture has more pixels than allowed. */
  pixels: Uint8ClampedArray | null;
}

const TIMEOUT_MS = 60_000;

/** Text, because the server ships as one bundled file and a worker would need a second. */
const WORKER_SOURCE = `
const { parentPort, workerData: { decoderPath, bytes, maxPixels } } = require('node:worker_threads');
require(decoderPath).all({ buffer: bytes }).then(async ([{ width, height, decode }]) => {
  const pixels = width * height > maxPixels ? null : (await decode()).data;
  parentPort.postMessage({ width, height, pixels }, pixels ? [pixels.buffer] : []);
});`;

/** The decoder is WebAssembly that runs for seconds and never returns its memory, so each photo gets its own thread. */
export function decodeHeic(bytes: Uint8Array, maxPixels: number): Promise<Decoded> {
  const decoderPath = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    // It prints its complaints, which would break `--json` and the log.
    stdout: true,
    stderr: true,
    workerData: { decoderPath, bytes, maxPixels },
  });
  const timer = setTimeout(() => void worker.terminate(), TIMEOUT_MS);
  return new Promise<Decoded>((resolve, reject) => {
    worker.once('message', resolve).on('error', reject).once('exit', reject);
  }).finally(() => {
    clearTimeout(timer);
    return worker.terminate();
  });
}
