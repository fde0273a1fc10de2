import {
  dutiesAlongside,
  fallsIn,
  type Agenda,
  type Item,
  type Trip,
  type Wait,
} from '@family-calendar/shared/schedule';
import type { Span } from '@family-calendar/shared/time';
import { THUMB } from '../../theme/tokens';
import { collide, shareWidth, type Extent, type Share } from './lanes';
import type { TimeScale } from './scale';

/** A shorter item is drawn this tall, so that it can be read and pressed. Trips never are. */
const LEAST_BLOCK_HEIGHT = 25;
/** In a narrow column a band holds only an icon, and leaves the room to the title beside it. */
const NARROW_BAND_WEIGHT = 0.4;
const LEAST_SLIVER = 5;

interface Unplaced extends Extent {
  item: Item;
  /** Further duties that the block stands for. */
  others: readonly Item[];
  trip: Trip | null;
}

/** An item's block, or one of its trips. */
export type Piece = Unplaced & Share;

export interface PlacedAgenda {
  pieces: Piece[];
  waits: (Extent & { wait: Wait })[];
  buffers: (Extent & { byTrip: boolean })[];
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

function isSameCall(a: Item, b: Item): boolean {
  if (a.redacted || b.redacted || a.end !== b.end || a.duty?.state !== b.duty?.state) return false;
  return dutiesAlongside(a, [b]).length > 0;
}

/** One block an item, except that duties at one place and time share a block. */
function blocksOf(scale: TimeScale, items: readonly Item[], trips: readonly Trip[]): Unplaced[] {
  const blocks: Unplaced[] = [];
  for (const item of items) {
    const shared = blocks.find((block) => isSameCall(block.item, item));
    if (shared) {
      shared.others = [...shared.others, item];
      continue;
    }
    const { top, height } = blockExtent(scale, item);
    // With only a trip after it, a short item grows upwards, so that the trip stays joined below it.
    const growsUp =
      height === LEAST_BLOCK_HEIGHT &&
      trips.some(({ start }) => start === item.end) &&
      !trips.some(({ end }) => end === item.start);
    blocks.push({
      item,
      others: [],
      trip: null,
      height,
      top: growsUp ? Math.max(0, scale.topOf(item.end) - height) : top,
    });
  }
  return blocks;
}

/** A trip home that its short item would cover keeps its length and hangs below that block, if there is room. */
function bandsOf(scale: TimeScale, trips: readonly Trip[], blocks: readonly Unplaced[]): Unplaced[] {
  const bands = trips.map((trip): Unplaced => ({
    item: trip.item,
    others: [],
    trip,
    ...extentOf(scale, trip),
  }));
  return bands.map((band) => {
    const block = blocks.find(({ item }) => item === band.item || isSameCall(item, band.item));
    if (band.trip?.leg !== 'home' || band.trip.start !== block?.item.end || !collide(block, band))
      return band;
    const hung = { ...band, top: block.top + block.height };
    const isInTheWay = (other: Unplaced): boolean => other !== band && collide(other, hung);
    return hung.top + hung.height > scale.height || [...blocks, ...bands].some(isInTheWay) ? band : hung;
  });
}

/** What is left to see of a wait or a buffer beside pieces that are drawn beyond their time. */
function uncovered(extent: Extent, pieces: readonly Unplaced[]): Extent {
  let [top, bottom] = [extent.top, extent.top + extent.height];
  for (const piece of pieces) {
    if (!piece.item.blocking || !collide(piece, extent)) continue;
    if (piece.top <= top) top = Math.max(top, piece.top + piece.height);
    else if (piece.top + piece.height >= bottom) bottom = Math.min(bottom, piece.top);
  }
  return { top, height: bottom - top };
}

/** Places the part of an agenda that lies on a scale. All-day items are left out. */
export function layOutAgenda(agenda: Agenda, scale: TimeScale, { narrow = false } = {}): PlacedAgenda {
  const isShown = (part: Span): boolean => fallsIn(part, scale.span);
  const trips = agenda.trips.filter(isShown);
  const waits = agenda.waits.filter(isShown);
  const blocks = blocksOf(
    scale,
    agenda.items.filter((item) => !item.allDay && isShown(item)),
    trips,
  );
  const pieces = shareWidth([...blocks, ...bandsOf(scale, trips, blocks)], ({ trip }) =>
    trip && narrow ? NARROW_BAND_WEIGHT : 1,
  );
  const isInWait = ({ start, end }: Span): boolean =>
    waits.some((wait) => wait.start <= start && end <= wait.end);
  const isByTrip = ({ start, end }: Span): boolean =>
    trips.some((trip) => trip.start === end || trip.end === start);
  const isLeft = ({ height }: Extent): boolean => height >= LEAST_SLIVER;
  return {
    pieces,
    waits: waits.map((wait) => ({ wait, ...uncovered(extentOf(scale, wait), pieces) })).filter(isLeft),
    buffers: agenda.buffers
      .filter((buffer) => isShown(buffer) && !isInWait(buffer))
      .map((buffer) => ({ byTrip: isByTrip(buffer), ...uncovered(extentOf(scale, buffer), pieces) }))
      .filter(isLeft),
    joins: agenda.noBreather.filter((at) => isShown({ start: at, end: at })).map(scale.topOf),
  };
}

/** The block under a point, where `across` runs from 0 to 1 over the column's width. */
export function blockAt({ pieces }: PlacedAgenda, across: number, top: number): Piece | undefined {
  return pieces.find(
    (piece) =>
      !piece.trip &&
      across >= piece.left &&
      across <= piece.left + piece.width &&
      top >= piece.top &&
      top < piece.top + piece.height,
  );
}

/** What a tap on a piece may mean: one narrower than a thumb cannot be told from the blocks beside it. */
export function itemsUnderThumb({ pieces }: PlacedAgenda, tapped: Piece, columnWidth: number): Item[] {
  const isNarrow = tapped.width * columnWidth < THUMB;
  const meant = pieces.filter(
    (piece) => piece === tapped || (isNarrow && !piece.trip && collide(piece, tapped)),
  );
  const items = meant.flatMap(({ item, others }) => [item, ...others]);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
