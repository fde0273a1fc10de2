import type { HouseholdRows } from '../rows';
import { childrenAt, dutyTitle } from './duties';
import { inItemOrder } from './items';
import type { DutyItem, Item } from './types';

/** The other duties of the same kind, place and time: the rest of one school run. */
export function dutiesAlongside(item: Item, among: readonly Item[]): DutyItem[] {
  if (item.kind !== 'duty') return [];
  return among.filter(
    (other): other is DutyItem =>
      other.start === item.start &&
      other.id !== item.id &&
      other.duty?.kind === item.duty.kind &&
      other.stop?.key === item.stop?.key,
  );
}

/** "Collect Maya and Leo from School". Any other item keeps its title. */
export function jointTitle(rows: HouseholdRows, item: Item, among: readonly Item[]): string {
  const others = dutiesAlongside(item, among);
  if (item.kind !== 'duty' || others.length === 0) return item.title;
  const { title } = item.occurrence;
  // In the order of the day, so that each duty of the run gets the same title.
  const run = [item, ...others].sort(inItemOrder);
  const children = new Set(run.flatMap(({ occurrence }) => childrenAt(rows, occurrence)));
  const isOneTitle = others.every(({ occurrence }) => occurrence.title === title);
  return dutyTitle([...children], isOneTitle ? title : (item.stop?.name ?? title), item.duty.kind);
}
