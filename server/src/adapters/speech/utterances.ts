import { SAMPLE_RATE } from './recording';

const FRAME = SAMPLE_RATE / 20;
/** About -54 dB: the hiss of a quiet room. */
const QUIET = 0.002;
const LEAST_SPEECH_FRAMES = 3;
const MARGIN_FRAMES = 5;
/** The model loses its place in longer stretches. */
const MOST_FRAMES = 20 * 15;

function loudness(samples: Float32Array): number[] {
  return Array.from({ length: Math.floor(samples.length / FRAME) }, (_, frame) =>
    Math.sqrt(
      samples.subarray(frame * FRAME, (frame + 1) * FRAME).reduce((sum, value) => sum + value * value, 0) /
        FRAME,
    ),
  );
}

/** The stretches that hold sound, cut at their quietest moments to a length that the model reads well. */
export function utterancesIn(samples: Float32Array): Float32Array[] {
  const levels = loudness(samples);
  const floor = Math.max(QUIET, Math.max(0, ...levels) / 30);
  const split = (from: number, to: number): Float32Array[] => {
    const loud = levels.slice(from, to).flatMap((level, index) => (level > floor ? [from + index] : []));
    if (loud.length < LEAST_SPEECH_FRAMES) return [];
    const first = Math.max(from, Math.min(...loud) - MARGIN_FRAMES);
    const last = Math.min(to, Math.max(...loud) + 1 + MARGIN_FRAMES);
    if (last - first <= MOST_FRAMES) return [samples.slice(first * FRAME, last * FRAME)];
    const later = levels.slice(first + MOST_FRAMES / 2, first + MOST_FRAMES);
    const cut = first + MOST_FRAMES / 2 + later.indexOf(Math.min(...later));
    return [...split(first, cut), ...split(cut, last)];
  };
  return split(0, levels.length);
}
