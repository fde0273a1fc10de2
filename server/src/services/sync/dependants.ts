import { ENTITY_NAMES, type EntityName, type Row } from '@family-calendar/shared/model';
import { isChild, type ChildEntity } from '@family-calendar/shared/rows';
import { isSameValue, type AnyRow, type StampedRow } from '@family-calendar/shared/sync';
import { privateItemsAt } from '../../db/sync/feed';
import type { HouseholdWrite } from './householdWrite';
import type { LoadedRows } from './loadedRows';
import { stopKeysOfPlace } from './stops';

export interface RowChange {
  entity: EntityName;
  before: StampedRow | undefined;
  after: StampedRow;
}

interface RowKey {
  entity: EntityName;
  id: string;
}

/** For each parent, the fields that decide what others see of its children, and those children. */
const CHILDREN: { [Entity in EntityName]?: { fields: readonly string[]; entities: readonly ChildEntity[] } } =
  {
    calendar: { fields: ['sharing', 'memberId', 'connectedBy'], entities: ['event'] },
    event: {
      fields: ['private', 'memberId', 'attendeeIds', 'deleted', 'location', 'travelMin'],
      entities: ['occurrence', 'checklistItem', 'tick'],
    },
    task: { fields: ['private', 'memberId'], entities: ['task'] },
  };

function keysOf(entity: EntityName, found: readonly StampedRow[]): RowKey[] {
  return found.map(({ row }) => ({ entity, id: row.id }));
}

function descendantsOf(rows: LoadedRows, { entity, id }: RowKey): RowKey[] {
  const children = (CHILDREN[entity]?.entities ?? []).flatMap((child) =>
    keysOf(child, rows.storedUnder(child, id)),
  );
  return entity === 'calendar'
    ? children.flatMap((child) => [child, ...descendantsOf(rows, child)])
    : children;
}

function dependantsOfRow(
  { rows, isRecovery }: HouseholdWrite,
  { entity, before, after }: RowChange,
): RowKey[] {
  // Outside a recovery, nothing can point at a row before it is there.
  if (!before && !isRecovery) return [];
  if (entity === 'place') return keysOf('placePair', rows.storedAll('placePair'));
  if (entity === 'member') {
    const wasChild = isChild(before?.row as Row<'member'> | undefined);
    if (wasChild === isChild(after.row as Row<'member'>)) return [];
    return ENTITY_NAMES.flatMap((name) => keysOf(name, rows.storedAll(name)));
  }
  const differs = (field: string): boolean => !isSameValue(before?.row[field], after.row[field]);
  return CHILDREN[entity]?.fields.some(differs) ? descendantsOf(rows, { entity, id: after.row.id }) : [];
}

/** The rows whose audience or redacted form may have changed with these. */
export async function dependantsOf(write: HouseholdWrite, changes: readonly RowChange[]): Promise<RowKey[]> {
  let dependants = await write.rows.settle(() => changes.flatMap((change) => dependantsOfRow(write, change)));
  for (const { entity, before, after } of changes) {
    if (entity !== 'place') continue;
    const versions: AnyRow[] = before ? [before.row, after.row] : [after.row];
    const stopKeys = (versions as Row<'place'>[]).flatMap(stopKeysOfPlace);
    dependants = dependants.concat(await privateItemsAt(write.trx, write.head.householdId, stopKeys));
  }
  return dependants;
}
