import { ENTITY_NAMES, type EntityName } from '@family-calendar/shared/model';
import type { HouseholdRows } from '@family-calendar/shared/rows';
import { mergeEdit } from '@family-calendar/shared/sync';
import type { Instant } from '@family-calendar/shared/time';
import { dependantsOf, type RowChange } from './dependants';
import type { HouseholdWrite } from './householdWrite';
import { isCore, type LoadedRows } from './loadedRows';
import { placePrivacyChanges } from './placePrivacy';
import { publish } from './publish';

/** The moment up to which the household's organisers have paid. */
export function proUntil(rows: HouseholdRows): Instant {
  const ends = rows.all('member').map(({ role, userId }) => {
    const entitlement = role === 'organiser' && userId !== null ? rows.get('entitlement', userId) : undefined;
    return entitlement?.isPro && !entitlement.deleted ? (entitlement.expiresAt ?? Infinity) : 0;
  });
  return Math.max(0, ...ends);
}

/** A calendar's events are deleted with it, since no device holds them all, and come back with it. */
function followingEvents(rows: LoadedRows, { entity, before, after }: RowChange): RowChange[] {
  if (entity !== 'calendar' || !before || before.row.deleted === after.row.deleted) return [];
  const { id, deleted } = after.row;
  return rows
    .storedUnder('event', id)
    .filter(({ row, stamps }) =>
      deleted ? !row.deleted : row.deleted && stamps.deleted === before.stamps.deleted,
    )
    .map((event) => ({
      entity: 'event',
      before: event,
      after: mergeEdit(
        event,
        { entity: 'event', id: event.row.id, fields: { deleted } },
        after.stamps.deleted ?? 0,
      ),
    }));
}

function inEntityOrder<Item extends { entity: EntityName }>(items: readonly Item[]): [EntityName, Item[]][] {
  const present = new Set(items.map(({ entity }) => entity));
  return ENTITY_NAMES.filter((name) => present.has(name)).map((name) => [
    name,
    items.filter(({ entity }) => entity === name),
  ]);
}

async function storeAndPublish(write: HouseholdWrite, changes: readonly RowChange[]): Promise<Set<string>> {
  const stirredStops = new Set<string>();
  for (const [entity, group] of inEntityOrder(changes)) {
    await write.rows.save(
      entity,
      group.map(({ after }) => after),
    );
    write.coreChanged ||= isCore(entity);
    write.membersChanged ||= entity === 'member';
    if (entity === 'place') for (const { after } of group) stirredStops.add(`id ${after.row.id}`);
  }
  const changed = changes.map(({ entity, after }) => ({ entity, id: after.row.id }));
  for (const [entity, keys] of inEntityOrder([...changed, ...(await dependantsOf(write, changes))])) {
    await publish(write, entity, [...new Set(keys.map(({ id }) => id))], stirredStops);
  }
  return stirredStops;
}

/** The one way in which rows change: it keeps the tables, the feed and everything that follows in step. */
export async function saveRows(
  write: HouseholdWrite,
  changes: readonly RowChange[],
  writerId: string | null,
): Promise<void> {
  const { rows, head, now } = write;
  if (changes.some(({ entity }) => entity === 'member' || entity === 'entitlement')) {
    head.proHeldUntil = Math.max(head.proHeldUntil, Math.min(now, await rows.settle(() => proUntil(rows))));
  }
  for (const { after } of changes)
    head.latestStamp = Math.max(head.latestStamp, ...Object.values(after.stamps));

  const following = await rows.settle(() => changes.flatMap((change) => followingEvents(rows, change)));
  const stirredStops = await storeAndPublish(write, [...following, ...changes]);
  if (stirredStops.size > 0)
    await storeAndPublish(write, await placePrivacyChanges(write, writerId, stirredStops));
}
