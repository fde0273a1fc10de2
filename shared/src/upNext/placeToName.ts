import type { Item } from '../schedule';

/** Where an item is, unless its title says so already, as "Take Kit to School" does. */
export function placeToName({ title, stop }: Pick<Item, 'title' | 'stop'>): string | null {
  const name = stop?.name;
  return name && !` ${title}`.toLowerCase().endsWith(` ${name.toLowerCase()}`) ? name : null;
}
