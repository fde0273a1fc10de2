import type { MemberDay } from '@family-calendar/shared/family';
import type { Item, Trip } from '@family-calendar/shared/schedule';
import { overlaps, type Instant, type Span } from '@family-calendar/shared/time';
import { lanesOf } from '../../components/timeline';
import { THUMB } from '../../theme/tokens';
import type { Axis } from './axis';

const MOST_LANES = 3;
const LEAST_WIDTH = 3;
const LEAST_CAPTION_WIDTH = 52;

export interface Place {
  lane: number;
  left: number;
  width: number;
}

interface Caption {
  item: Item;
  left: number;
  width: number;
  /** Its bar is too near the end of the axis for it to start there. */
  flushRight: boolean;
}

interface TrackLayout {
  lanes: number;
  bars: (Place & { item: Item })[];
  /** Takes and collects. Those too close to tell apart share one. */
  handovers: (Place & { items: Item[] })[];
  bands: (Place & { trip: Trip })[];
  captions: Caption[];
  /** How many items have no lane. The row's list still has them. */
  leftOut: number;
}

function isHandover(item: Item): boolean {
  return item.kind === 'duty' && item.duty.kind !== 'stay';
}

/** Each runs up to the next. Where bars crowd, those that are still to come are named first. */
function captionsOf(bars: TrackLayout['bars'], axis: Axis, now: Instant | null): Caption[] {
  const isPast = ({ item }: { item: Item }): number => Number(now !== null && item.end <= now);
  // A narrow bar has no room for a word or a thumb, so its title goes below it and a tap unfolds the row.
  const narrow = bars.filter(({ width }) => width < THUMB);
  const named: Omit<Caption, 'width'>[] = [];
  for (const bar of narrow.sort((a, b) => isPast(a) - isPast(b) || a.left - b.left)) {
    const left = Math.min(bar.left, axis.height - LEAST_CAPTION_WIDTH);
    if (named.every((other) => Math.abs(other.left - left) >= LEAST_CAPTION_WIDTH))
      named.push({ item: bar.item, left, flushRight: left < bar.left });
  }
  return named
    .sort((a, b) => a.left - b.left)
    .map((one, index) => ({ ...one, width: (named[index + 1]?.left ?? axis.height) - one.left }));
}

export function layOutTrack(
  { items, trips }: Pick<MemberDay, 'items' | 'trips'>,
  axis: Axis,
  now: Instant | null,
): TrackLayout {
  const across = ({ start, end }: Span): Omit<Place, 'lane'> => {
    const width = Math.max(axis.topOf(end) - axis.topOf(start), LEAST_WIDTH);
    return { left: Math.min(axis.topOf(start), axis.height - width), width };
  };
  const timed = items.filter(({ allDay }) => !allDay);
  // Lanes go by time and not by drawn width, so a second lane always means a real overlap.
  const lanes = lanesOf(
    timed
      .filter((item) => !isHandover(item))
      .map((item) => ({ item, top: item.start, height: Math.max(1, item.end - item.start) })),
  );
  const bars = lanes
    .slice(0, MOST_LANES)
    .flatMap((pieces, lane) => pieces.map(({ item }) => ({ item, lane, ...across(item) })));

  const handovers: TrackLayout['handovers'] = [];
  for (const item of timed.filter(isHandover)) {
    const place = across(item);
    const last = handovers[handovers.length - 1];
    if (last && place.left - last.left < 4 * LEAST_WIDTH) last.items.push(item);
    else handovers.push({ items: [item], lane: 0, ...place });
  }

  const laneOf = new Map(bars.map(({ item, lane }) => [item.id, lane]));
  return {
    lanes: Math.min(Math.max(lanes.length, 1), MOST_LANES),
    bars,
    handovers,
    bands: trips.map((trip) => ({ trip, lane: laneOf.get(trip.item.id) ?? 0, ...across(trip) })),
    // Under several lanes a caption could be any bar's, so only a bar with none below it gets one.
    captions: captionsOf(
      bars.filter((bar) => !bars.some((other) => other.lane > bar.lane && overlaps(other.item, bar.item))),
      axis,
      now,
    ),
    leftOut: lanes.slice(MOST_LANES).flat().length,
  };
}
