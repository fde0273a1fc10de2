import { formatCount } from '../../lib/format';

/** The lightest days that reach a threshold. An ordinary event drains 1, and 2 in the evening. */
export function drainExample(threshold: number): string {
  const drain = Math.ceil(threshold / 2);
  const inDaytime = (count: number): string => formatCount(count, 'daytime event');
  const evening = drain > 2 ? `${inDaytime(drain - 2)} and an evening out` : 'one evening out';
  return drain === 1
    ? 'A single event makes a drained day.'
    : `${inDaytime(drain)}, or ${evening}, make a drained day.`;
}
