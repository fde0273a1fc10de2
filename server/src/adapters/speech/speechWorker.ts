import { parentPort, workerData } from 'node:worker_threads';
import type { Heard, WorkerSetup } from './messages';
import { loadMoonshine, type Recognise } from './moonshine';
import { samplesOf } from './recording';
import { utterancesIn } from './utterances';
import { loadWeights } from './weights';

const { weightsFolder } = workerData as WorkerSetup;
let recognise: Recognise | undefined;

/** The model is loaded by the first recording that has sound in it. */
async function hear(file: Uint8Array): Promise<Heard> {
  const samples = await samplesOf(file);
  if (typeof samples === 'string') return { refusal: samples };
  const said: string[] = [];
  for (const utterance of utterancesIn(samples)) {
    recognise ??= await loadMoonshine(await loadWeights(weightsFolder));
    said.push(await recognise(utterance));
  }
  const text = said
    .join(' ')
    .replace(/\b(to)-(day|morrow|night)\b/gi, '$1$2')
    .trim();
  return /\w/.test(text) ? { text } : { refusal: 'silent' };
}

// A failure is left uncaught: it ends this thread and reaches the caller as the worker's error.
parentPort?.on('message', async (file: Uint8Array) => parentPort?.postMessage(await hear(file)));
