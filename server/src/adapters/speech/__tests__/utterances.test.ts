import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_RATE } from '../recording';
import { utterancesIn } from '../utterances';

/** The lengths, in seconds, of what is found in a recording that has sound whenever `isLoud` says so. */
function secondsFound(seconds: number, isLoud: (second: number) => boolean) {
  const samples = Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, index) =>
    isLoud(index / SAMPLE_RATE) ? Math.sin(index) / 4 : 0,
  );
  return utterancesIn(samples).map(({ length }) => length / SAMPLE_RATE);
}

test('silence around speech is cut off, and a click is no speech', () => {
  assert.deepEqual(
    secondsFound(20, (second) => second >= 8 && second < 10),
    [2.5],
  );
  assert.deepEqual(
    secondsFound(2, (second) => second >= 1 && second < 1.02),
    [],
  );
});

test('long speech is cut at its pauses', () => {
  assert.deepEqual(
    secondsFound(30, (second) => second % 10 < 9),
    [9, 9.25, 9.5],
  );
});
