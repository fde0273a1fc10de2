import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RecentValues } from '../recentValues';

test('a value is made again only after it was the one used longest ago', () => {
  const values = new RecentValues(2);
  const made = [];
  for (const key of 'abacab') values.keep(key, () => made.push(key));
  assert.deepEqual(made, ['a', 'b', 'c', 'b']);
});
