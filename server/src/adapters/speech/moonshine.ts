import tokenizer from 'llama-tokenizer-js';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { SAMPLE_RATE } from './recording';
import type { Weights } from './weights';

const START_TOKEN = 1;
const END_TOKEN = 2;
/** Higher ids are the model's own marks, which the tokenizer does not know. */
const WORD_TOKENS = 32_000;
/** Nobody speaks faster. The cap stops the model repeating itself. */
const TOKENS_A_SECOND = 6.5;
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];

export type Recognise = (samples: Float32Array) => Promise<string>;

function output(outputs: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new Error(`The speech model gave no ${name}.`);
  return tensor;
}

function likeliestToken(logits: Tensor): number {
  const scores = logits.data as Float32Array;
  let best = 0;
  for (let token = 1; token < scores.length; token++)
    if ((scores[token] ?? 0) > (scores[best] ?? 0)) best = token;
  return best;
}

async function decodeGreedily(
  decoder: InferenceSession,
  heard: Tensor,
  mostTokens: number,
): Promise<number[]> {
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));
  const cache = Object.fromEntries<Tensor>(
    cacheNames.map((name) => [name, new Tensor('float32', [], EMPTY_CACHE_SHAPE)]),
  );
  const tokens: number[] = [];
  while (tokens.length < mostTokens) {
    const isFirst = tokens.length === 0;
    const outputs = await decoder.run({
      ...cache,
      input_ids: new Tensor('int64', [tokens.at(-1) ?? START_TOKEN], [1, 1]),
      encoder_hidden_states: heard,
      use_cache_branch: new Tensor('bool', [!isFirst], [1]),
    });
    const token = likeliestToken(output(outputs, 'logits'));
    if (token === END_TOKEN) break;
    tokens.push(token);
    // What the decoder remembers of the sound is worked out on the first step only.
    for (const name of cacheNames.filter((one) => isFirst || one.includes('decoder'))) {
      cache[name] = output(outputs, name.replace('past_key_values', 'present'));
    }
  }
  return tokens;
}

/** Moonshine tiny, which writes down English speech. */
export async function loadMoonshine(weights: Weights): Promise<Recognise> {
  // One thread leaves the other cores to the requests.
  env.wasm.numThreads = 1;
  const encoder = await InferenceSession.create(weights.encoder);
  const decoder = await InferenceSession.create(weights.decoder);
  return async (samples) => {
    const encoded = await encoder.run({ input_values: new Tensor('float32', samples, [1, samples.length]) });
    const mostTokens = Math.ceil((samples.length / SAMPLE_RATE + 1) * TOKENS_A_SECOND);
    const tokens = await decodeGreedily(decoder, output(encoded, 'last_hidden_state'), mostTokens);
    return tokenizer
      .decode(
        tokens.filter((token) => token < WORD_TOKENS),
        false,
        false,
      )
      .trim();
  };
}
