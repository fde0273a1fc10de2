import { ENTITY_NAMES, type EntityName, type Row } from '@family-calendar/shared/model';
import { ownerIdOf } from '@family-calendar/shared/rows';
import type { AnyRow } from '@family-calendar/shared/sync';
import type { Database } from '../../db/database';
import { readEntries, saveEntry } from '../../db/sync/feed';
import { RowTables } from '../../db/sync/rows';
import type { ServerContext } from '../context';
import { HouseholdWrite } from './householdWrite';
import type { LoadedRows } from './loadedRows';
import { goneMarker } from './publish';
import { writeAsServer } from './serverWrites';

export async function eraseHousehold(
  context: ServerContext,
  trx: Database,
  householdId: string,
): Promise<void> {
  await new RowTables(trx, householdId).eraseHousehold();
  await context.connection.signal(trx, { householdId, membersChanged: true });
}

function belongsTo(rows: LoadedRows, member: Row<'member'>, entity: EntityName, row: AnyRow): boolean {
  const isTheirs = (parent: EntityName, id: unknown): boolean => {
    const found = typeof id === 'string' ? rows.stored(parent, id) : undefined;
    return found !== undefined && belongsTo(rows, member, parent, found.row);
  };
  if (entity === 'profile') return row.id === member.id;
  if (entity === 'entitlement') return row.id === member.userId;
  if (entity === 'event') return ownerIdOf(rows, row as Row<'event'>) === member.id;
  if (entity === 'place') return row.privateTo === member.id && (row as Row<'place'>).sharedWith.length === 0;
  if (entity === 'placePair') return isTheirs('place', row.placeId) || isTheirs('place', row.otherPlaceId);
  // A duty at a child's event stays, and shows as a gap.
  if (entity !== 'duty' && row.memberId === member.id) return true;
  return isTheirs('event', row.eventId ?? row.sourceId) || isTheirs('task', row.taskId ?? row.parentId);
}

/** Removes a member for good: their own rows are erased here and on every device, not just marked deleted. */
export async function eraseMember(
  context: ServerContext,
  trx: Database,
  householdId: string,
  memberId: string,
): Promise<void> {
  const write = await HouseholdWrite.open(context, trx, householdId);
  if (!write) return;
  const { rows, head } = write;
  const theirs = await rows.settle(() => {
    const all = ENTITY_NAMES.map((entity) => ({ entity, stored: rows.storedAll(entity) }));
    const member = rows.get('member', memberId);
    return all.map(({ entity, stored }) => ({
      entity,
      ids: stored
        .filter(({ row }) => member && belongsTo(rows, member, entity, row))
        .map(({ row }) => row.id),
    }));
  });
  for (const { entity, ids } of theirs) {
    await write.tables.erase(entity, ids);
    for (const old of await readEntries(trx, householdId, entity, ids)) {
      const gone = { whole: goneMarker(entity, old.id), audience: null, others: null, stopKey: null };
      await saveEntry(trx, { ...old, ...gone, version: ++head.version }, old);
    }
    write.coreChanged = true;
  }
  await write.finish();
  const fields = { deleted: true, userId: null, displayName: 'Former member', label: null };
  await writeAsServer(context, trx, householdId, [{ entity: 'member', id: memberId, fields }]);
}
