import { RECORDING_LIMITS } from '@family-calendar/shared/protocol';
import decode from 'audio-decode';
import audioType from 'audio-type';
import type { SpeechRefusal } from './messages';

export const SAMPLE_RATE = 16_000;

const FORMATS = new Map<string | undefined, 'm4a' | 'webm' | 'opus' | 'wav' | 'mp3'>([
  ['m4a', 'm4a'],
  ['mp4', 'm4a'],
  ['webm', 'webm'],
  ['opus', 'opus'],
  ['wav', 'wav'],
  ['mp3', 'mp3'],
]);
const SOURCE_RATES = { least: 8000, most: 192_000 };
/** Small, because a few kilobytes of compressed silence hold a minute of sound. */
const CHUNK_BYTES = 2048;
/** A recorder that is stopped at the limit runs a little over. */
const GRACE_SECONDS = 0.5;
const MOST_MP4_FRAMES = ((RECORDING_LIMITS.seconds + 1) * 96_000) / 1024;

/** Frames in the sample tables of an MP4 file. It is 0 for a fragmented one, which can be decoded bit by bit. */
function mp4Frames(file: Buffer): number {
  const box = 'stsz\0\0\0\0';
  let frames = 0;
  for (let at = file.indexOf(box); at !== -1; at = file.indexOf(box, at + 1))
    frames += file.readUInt32BE(at + 12);
  return frames;
}

async function* chunksOf(file: Uint8Array, size: number): AsyncGenerator<Uint8Array> {
  for (let at = 0; at < file.length; at += size) yield new Uint8Array(file.subarray(at, at + size));
}

function mixedDown(channels: readonly Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0]?.length ?? 0);
  for (const channel of channels) {
    for (let index = 0; index < mono.length; index++)
      mono[index] = (mono[index] ?? 0) + (channel[index] || 0) / channels.length;
  }
  return mono;
}

/** Each new sample is the mean of those that it replaces, which also keeps high sounds from folding down. */
function resampled(parts: readonly Float32Array[], rate: number): Float32Array {
  const source = new Float32Array(
    new Uint8Array(Buffer.concat(parts.map(({ buffer }) => new Uint8Array(buffer)))).buffer,
  );
  const step = rate / SAMPLE_RATE;
  return Float32Array.from({ length: Math.floor(source.length / step) }, (_, index) => {
    const [from, to] = [index * step, (index + 1) * step];
    let sum = 0;
    for (let at = Math.floor(from); at < to; at++)
      sum += (source[at] ?? 0) * (Math.min(at + 1, to) - Math.max(at, from));
    return sum / step;
  });
}

async function decoded(file: Buffer): Promise<Float32Array | SpeechRefusal> {
  const format = FORMATS.get(audioType(file));
  if (!format) return 'notAudio';
  // A phone writes the tables last, so its file is decoded in one go and has to be measured first.
  const frames = format === 'm4a' ? mp4Frames(file) : 0;
  if (frames > MOST_MP4_FRAMES) return 'tooLong';
  const parts: Float32Array[] = [];
  let seconds = 0;
  let rate = SAMPLE_RATE;
  for await (const { channelData, sampleRate } of decode(
    chunksOf(file, frames > 0 ? file.length : CHUNK_BYTES),
    format,
  )) {
    if (!(sampleRate >= SOURCE_RATES.least && sampleRate <= SOURCE_RATES.most)) return 'notAudio';
    rate = sampleRate;
    seconds += (channelData[0]?.length ?? 0) / rate;
    if (seconds > RECORDING_LIMITS.seconds + GRACE_SECONDS) return 'tooLong';
    parts.push(mixedDown(channelData));
  }
  return resampled(parts, rate);
}

/** A recording as 16 kHz mono samples. Decoding stops as soon as it is known to be too long. */
export function samplesOf(file: Uint8Array): Promise<Float32Array | SpeechRefusal> {
  // Whatever a decoder throws, it was handed a file that it cannot play.
  return decoded(Buffer.from(file.buffer, file.byteOffset, file.length)).catch(() => 'notAudio' as const);
}
