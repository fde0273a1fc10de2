import type { Item } from '@family-calendar/shared/schedule';
import { askToChoose } from '../../components';

/** Which of the items under one tap is meant. Null means none. */
export async function chooseItem(items: readonly Item[]): Promise<Item | null> {
  if (items.length <= 1) return items[0] ?? null;
  const options = items.map((item) => ({ value: item, label: item.title }));
  return askToChoose({ title: 'Open which one?', options });
}
