import { fallsIn, type Agenda, type Item, type Trip, type Wait } from '@family-calendar/shared/schedule';
import type { Span } from '@family-calendar/shared/time';
import { collide, shareWidth, type Extent, type Share } from './lanes';
import type { TimeScale } from './scale';

/** A shorter item is drawn this tall, so that it can be read and pressed. Trips never are. */
const LEAST_BLOCK_HEIGHT = 25;
/** In a narrow column a band holds only an icon, and leaves the room to the title beside it. */
const NARROW_BAND_WEIGHT = 0.4;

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

/** A short item that has only a trip after it grows upwards, so that the trip stays joined below it. */
function blockOf(scale: TimeScale, item: Item, trips: readonly Trip[]): Unplaced {
  const { top, height } = blockExtent(scale, item);
  const growsUp =
    height === LEAST_BLOCK_HEIGHT &&
    trips.some(({ start }) => start === item.end) &&
    !trips.some(({ end }) => end === item.start);
  return { item, trip: null, height, top: growsUp ? Math.max(0, scale.topOf(item.end) - height) : top };
}

/** What is left to see of a wait or a buffer beside blocks that are drawn taller than they last. */
function uncovered(extent: Extent, blocks: readonly Unplaced[]): Extent {
  let [top, bottom] = [extent.top, extent.top + extent.height];
  for (const block of blocks) {
    if (block.height > LEAST_BLOCK_HEIGHT || !block.item.blocking || !collide(block, extent)) continue;
    if (block.top <= top) top = Math.max(top, block.top + block.height);
    else if (block.top + block.height >= bottom) bottom = Math.min(bottom, block.top);
  }
  return { top, height: bottom - top };
}

/** Places the part of an agenda that lies on a scale. All-day items are left out. */
export function layOutAgenda(agenda: Agenda, scale: TimeScale, { narrow = false } = {}): DayLayout {
  const isShown = (part: Span): boolean => fallsIn(part, scale.span);
  const trips = agenda.trips.filter(isShown);
  const waits = agenda.waits.filter(isShown);
  const blocks = agenda.items
    .filter((item) => !item.allDay && isShown(item))
    .map((item) => blockOf(scale, item, trips));
  const bands = trips.map((trip) => ({ item: trip.item, trip, ...extentOf(scale, trip) }));
  const isInWait = ({ start, end }: Span): boolean =>
    waits.some((wait) => wait.start <= start && end <= wait.end);
  const isLeft = ({ height }: Extent): boolean => height > 0;
  return {
    pieces: shareWidth<Unplaced>([...blocks, ...bands], ({ trip }) =>
      trip && narrow ? NARROW_BAND_WEIGHT : 1,
    ),
    waits: waits.map((wait) => ({ wait, ...uncovered(extentOf(scale, wait), blocks) })).filter(isLeft),
    buffers: agenda.buffers
      .filter((buffer) => isShown(buffer) && !isInWait(buffer))
      .map((buffer) => uncovered(extentOf(scale, buffer), blocks))
      .filter(isLeft),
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
