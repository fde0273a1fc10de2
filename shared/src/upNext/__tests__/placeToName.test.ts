import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Stop } from '../../schedule';
import { placeToName } from '..';

test('a place is not named twice', () => {
  const named = (title: string, name: string) => placeToName({ title, stop: { name } as Stop });
  assert.deepEqual(
    [named('Dentist', 'dentist'), named('Take Kit to School', 'School'), named('Carpool', 'Pool')],
    [null, null, 'Pool'],
  );
});
