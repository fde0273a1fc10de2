import { audienceOf, redact, type Audience } from '@family-calendar/shared/access';
import type { EntityName } from '@family-calendar/shared/model';
import { withEdits } from '@family-calendar/shared/rows';
import { PlaceBook } from '@family-calendar/shared/schedule';
import { packFields, packStamps, type StampedRow } from '@family-calendar/shared/sync';
import { readEntries, saveEntry } from '../../db/sync/feed';
import type { FeedEntry } from '../../db/tables';
import type { HouseholdWrite } from './householdWrite';
import { sealOf } from './seals';
import { hiddenStopFields, stopKeyOf, whereaboutsOf } from './stops';

type Contents = Pick<FeedEntry, 'id' | 'audience' | 'whole' | 'others' | 'stopKey'>;

export function goneMarker(entity: EntityName, id: string): string {
  return JSON.stringify([entity, id]);
}

function sealedText(secret: string, entity: EntityName, { row, stamps }: StampedRow): string {
  const fields = packFields(entity, row);
  const text = JSON.stringify([entity, row.id, fields, packStamps(entity, fields, stamps)]);
  return `${text.slice(0, -1)},"${sealOf(secret, text)}"]`;
}

/** Whether someone outside the new audience may still hold the row. The rest never learn of it. */
function mayBeHeldByOthers(old: FeedEntry | undefined, audience: readonly string[]): boolean {
  if (!old) return false;
  const before = JSON.parse(old.audience ?? 'null') as Audience;
  return old.others !== null || before === null || before.some((memberId) => !audience.includes(memberId));
}

function contentsOf(
  { rows, head }: HouseholdWrite,
  places: () => PlaceBook,
  entity: EntityName,
  stamped: StampedRow,
  old: FeedEntry | undefined,
): Contents {
  const { row } = stamped;
  const audience = audienceOf(rows, entity, row);
  const where = whereaboutsOf(rows, entity, row);
  const whole = sealedText(head.secret, entity, stamped);
  const stopKey = where && stopKeyOf(rows, where);
  if (audience === null) return { id: row.id, whole, stopKey, audience, others: null };

  const redacted = redact(entity, row);
  let others = mayBeHeldByOthers(old, audience) ? goneMarker(entity, row.id) : null;
  if (redacted) {
    const hasOwnLocation = where !== null && where.location !== null;
    const shown = { ...redacted, ...(hasOwnLocation && hiddenStopFields(places(), head.secret, where)) };
    others = JSON.stringify([entity, row.id, packFields(entity, shown)]);
  }
  return { id: row.id, whole, stopKey, audience: JSON.stringify(audience), others };
}

function isUnchanged(old: FeedEntry | undefined, { audience, whole, others, stopKey }: Contents): boolean {
  return (
    old?.whole === whole && old.others === others && old.audience === audience && old.stopKey === stopKey
  );
}

/**
 * Works out what each member gets of these rows, and puts those that now read differently
 * at the end of the feed. Adds to `stirredStops` the stops that gained, lost or hid an item.
 */
export async function publish(
  write: HouseholdWrite,
  entity: EntityName,
  ids: readonly string[],
  stirredStops: Set<string>,
): Promise<void> {
  const { trx, rows, head } = write;
  const { householdId } = head;
  const oldEntries = new Map(
    (await readEntries(trx, householdId, entity, ids)).map((entry) => [entry.id, entry]),
  );
  const found = await rows.settle(() => {
    let book: PlaceBook | undefined;
    const places = (): PlaceBook => (book ??= new PlaceBook(withEdits(rows, [])));
    return ids.flatMap((id) => {
      const stamped = rows.stored(entity, id);
      return stamped ? [contentsOf(write, places, entity, stamped, oldEntries.get(id))] : [];
    });
  });

  for (const entry of found) {
    const old = oldEntries.get(entry.id);
    if (isUnchanged(old, entry)) continue;
    const { id, audience, stopKey, whole, others } = entry;
    const version = ++head.version;
    await saveEntry(trx, { householdId, entity, id, version, audience, stopKey, whole, others }, old);
    if (old?.stopKey === stopKey && old.audience === audience) continue;
    for (const key of [old?.stopKey, stopKey]) if (key) stirredStops.add(key);
  }
}
