import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { MINUTE } from '@family-calendar/shared/time';
import { startThread } from '../threads';
import type { Heard, WorkerSetup } from './messages';

/** Long enough for the first recording, which may have to fetch the model. */
const ANSWER_TIMEOUT_MS = 6 * MINUTE;
/** The model holds about 600 MB, which is given back when nobody is dictating. */
const IDLE_MS = 15 * MINUTE;
const MOST_WAITING = 8;
const HEAP_MB = 256;

export interface Transcriber {
  /** Null when too many recordings are waiting. Rejects when the model cannot be fetched or run. */
  hear(file: Uint8Array): Promise<Heard | null>;
  stop(): Promise<void>;
}

function startWorker(workerData: WorkerSetup): Worker {
  const resourceLimits = { maxOldGenerationSizeMb: HEAP_MB };
  return startThread(import.meta.url, 'speechWorker', { workerData, resourceLimits });
}

/** Hears one recording at a time, in a thread that starts on first use. Nothing of a recording is kept. */
export function createTranscriber(setup: WorkerSetup): Transcriber {
  let worker: Worker | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  const stopping = new AbortController();

  async function endWorker(): Promise<void> {
    clearTimeout(idleTimer);
    const running = worker;
    worker = undefined;
    await running?.terminate();
  }

  async function ask(file: Uint8Array): Promise<Heard> {
    stopping.signal.throwIfAborted();
    clearTimeout(idleTimer);
    worker ??= startWorker(setup).on('error', () => void endWorker());
    // A small Buffer is a view of a pool, and the decoders read from the start of what lies under a view.
    worker.postMessage(new Uint8Array(file));
    const deadline = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
    try {
      const [heard] = await once(worker, 'message', { signal: AbortSignal.any([stopping.signal, deadline]) });
      idleTimer = setTimeout(() => void endWorker(), IDLE_MS).unref();
      return heard as Heard;
    } catch (error) {
      await endWorker();
      throw deadline.aborted ? deadline.reason : error;
    }
  }

  return {
    async hear(file) {
      if (waiting >= MOST_WAITING) return null;
      waiting++;
      const heard = queue.then(() => ask(file)).finally(() => waiting--);
      queue = Promise.allSettled([heard]);
      return heard;
    },
    async stop() {
      stopping.abort();
      await endWorker();
    },
  };
}
