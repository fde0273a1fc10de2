import type { Item } from '@family-calendar/shared/schedule';
import { HOUR, type Instant, type Span } from '@family-calendar/shared/time';
import { blockAt, toQuarterHour } from '../../components/timeline';
import type { Column } from './column';

/** `across` counts columns from the left edge of the first; `top` is in points. */
export interface GridPoint {
  across: number;
  top: number;
}

/** A time in one of the columns. */
export interface Landing extends Span {
  index: number;
  column: Column;
}

export interface Grip {
  /** Null on empty time, where a new event is made. */
  item: Item | null;
  origin: Landing;
  /** The time under the finger when it took hold. */
  heldAt: Instant;
}

/** Less than this is an unsteady finger, not a move. */
const TREMOR = HOUR / 8;

function placeOf(
  columns: readonly Column[],
  { across, top }: GridPoint,
): { index: number; column: Column; at: Instant } | null {
  const index = Math.min(Math.max(Math.floor(across), 0), columns.length - 1);
  const column = columns[index];
  if (!column) return null;
  return { index, column, at: column.scale.instantAt(Math.min(Math.max(top, 0), column.scale.height - 1)) };
}

export function gripAt(columns: readonly Column[], point: GridPoint): Grip | null {
  const place = placeOf(columns, point);
  if (!place || point.across < 0) return null;
  const { index, column, at } = place;
  const item = blockAt(column.layout, point.across - index, point.top)?.item ?? null;
  const start = item?.start ?? toQuarterHour(at, Math.floor);
  return { item, heldAt: at, origin: { index, column, start, end: item?.end ?? start + HOUR } };
}

/** Where the held item would land: on a quarter hour, with its length kept. */
export function landingAt(columns: readonly Column[], { origin, heldAt }: Grip, point: GridPoint): Landing {
  const place = placeOf(columns, point);
  if (!place || Math.abs(place.at - heldAt) < TREMOR) return origin;
  const start = toQuarterHour(origin.start + place.at - heldAt);
  return { index: place.index, column: place.column, start, end: start + origin.end - origin.start };
}
