import { audienceOf, isAmong, type Audience } from '@family-calendar/shared/access';
import type { Row } from '@family-calendar/shared/model';
import { isSameValue } from '@family-calendar/shared/sync';
import { hasSharedItemAt, privateItemsAt } from '../../db/sync/feed';
import type { RowChange } from './dependants';
import type { HouseholdWrite } from './householdWrite';
import { stopKeysOfPlace } from './stops';

/** Everyone if anything shared is there; else those with a private item there. With no items, it stays as it is. */
async function whoKnows(
  { trx, head }: HouseholdWrite,
  place: Row<'place'>,
  known: Audience,
): Promise<Audience> {
  const stopKeys = stopKeysOfPlace(place);
  if (place.savedByHand || (await hasSharedItemAt(trx, head.householdId, stopKeys))) return null;
  const items = await privateItemsAt(trx, head.householdId, stopKeys);
  const viewers = [...new Set(items.map(({ audience }) => audience))]
    .map((audience) => JSON.parse(audience) as string[])
    // Typing the same name into a private item of one's own does not open someone else's place.
    .filter((audience) => audience.some((memberId) => isAmong(known, memberId)))
    .flat();
  return viewers.length === 0 ? known : [...new Set(viewers)].sort();
}

/** The places that become private, or public again, now that items or places have changed. */
export async function placePrivacyChanges(
  write: HouseholdWrite,
  writerId: string | null,
  stirredStops: ReadonlySet<string>,
): Promise<RowChange[]> {
  const { rows } = write;
  const changes: RowChange[] = [];
  for (const before of await rows.settle(() => rows.storedAll('place'))) {
    const place = before.row as Row<'place'>;
    if (place.deleted || !stopKeysOfPlace(place).some((key) => stirredStops.has(key))) continue;
    const known = audienceOf(rows, 'place', place);
    if (writerId !== null && !isAmong(known, writerId)) continue;
    const audience = await whoKnows(write, place, known);
    if (isSameValue(audience, known)) continue;
    const [privateTo = null, ...sharedWith] = audience ?? [];
    changes.push({ entity: 'place', before, after: { ...before, row: { ...place, privateTo, sharedWith } } });
  }
  return changes;
}
