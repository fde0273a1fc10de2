import { fallsIn, type Agenda, type Item, type Trip, type Wait } from '@family-calendar/shared/schedule';
import type { Span } from '@family-calendar/shared/time';
import { shareWidth, type Extent, type Share } from './lanes';
import type { TimeScale } from './scale';

/** A shorter item is drawn this tall, so that it can be read and pressed. Trips never are. */
const LEAST_BLOCK_HEIGHT = 25;

type Unplaced = Extent & { item: Item; trip: Trip | null };

/** An item's block, or one of its trips. */
export type Piece = Unplaced & Share;

export interface DayLayout {
  pieces: Piece[];
  waits: (Extent & { wait: Wait })[];
  buffers: Extent[];
  /** The top of each "no breather" mark. */
  joins: number[];
}

function extentOf({ topOf }: TimeScale, { start, end }: Span): Extent {
  return { top: topOf(start), height: Math.max(0, topOf(end) - topOf(start)) };
}

export function blockExtent(scale: TimeScale, span: Span): Extent {
  const extent = extentOf(scale, span);
  const height = Math.max(extent.height, LEAST_BLOCK_HEIGHT);
  return { height, top: Math.min(extent.top, scale.height - height) };
}

/** Places the part of an agenda that lies on a scale. All-day items are left out. */
export function layOutAgenda(agenda: Agenda, scale: TimeScale): DayLayout {
  const isShown = (part: Span): boolean => fallsIn(part, scale.span);
  const blocks = agenda.items
    .filter((item) => !item.allDay && isShown(item))
    .map((item) => ({ item, trip: null, ...blockExtent(scale, item) }));
  const bands = agenda.trips
    .filter(isShown)
    .map((trip) => ({ item: trip.item, trip, ...extentOf(scale, trip) }));
  return {
    pieces: shareWidth<Unplaced>([...blocks, ...bands]),
    waits: agenda.waits.filter(isShown).map((wait) => ({ wait, ...extentOf(scale, wait) })),
    buffers: agenda.buffers.filter(isShown).map((buffer) => extentOf(scale, buffer)),
    joins: agenda.noBreather.filter((at) => isShown({ start: at, end: at })).map(scale.topOf),
  };
}

/** The block under a point, where `across` runs from 0 to 1 over the column's width. */
export function blockAt({ pieces }: DayLayout, across: number, top: number): Piece | undefined {
  return pieces.find(
    (piece) =>
      !piece.trip &&
      across >= piece.left &&
      across <= piece.left + piece.width &&
      top >= piece.top &&
      top < piece.top + piece.height,
  );
}
