import { ENTITY_NAMES, type EntityName, type Row } from '@family-calendar/shared/model';
import { hasPro, type RowLists } from '@family-calendar/shared/rows';
import { decodeRow, type WireRow } from '@family-calendar/shared/sync';
import type { Database } from '../../db/database';
import { lockHead, readHead } from '../../db/sync/heads';
import { RowTables } from '../../db/sync/rows';
import type { ServerContext } from '../context';
import { LoadedRows } from './loadedRows';
import { notInHousehold, readPage, rowsAsJson } from './pull';

/** Call before reading what the transaction will then change. */
export async function lockHousehold(trx: Database, householdId: string): Promise<void> {
  if (!(await lockHead(trx, householdId))) throw notInHousehold();
}

/** Not redacted. */
export function readLiveRows<Entity extends EntityName>(
  db: Database,
  householdId: string,
  entity: Entity,
): Promise<Row<Entity>[]> {
  const rows = new LoadedRows(new RowTables(db, householdId));
  return rows.settle(() => rows.all(entity));
}

export function householdHasPro({ db, clock }: ServerContext, householdId: string): Promise<boolean> {
  const rows = new LoadedRows(new RowTables(db, householdId));
  return rows.settle(() => hasPro(rows, clock()));
}

/** The live rows, exactly as this member's devices get them. */
export async function rowsSeenBy(db: Database, householdId: string, memberId: string): Promise<RowLists> {
  const seen = new Map(ENTITY_NAMES.map((entity) => [entity, new Map<string, unknown>()]));
  for (let since = 0, more = true; more;) {
    const head = await readHead(db, householdId);
    if (!head) throw notInHousehold();
    const page = await readPage(db, head, memberId, since, 0);
    for (const wire of JSON.parse(rowsAsJson(page)) as WireRow[]) {
      const decoded = decodeRow(wire);
      if (decoded?.row?.deleted === false) seen.get(decoded.entity)?.set(decoded.id, decoded.row);
      else if (decoded) seen.get(decoded.entity)?.delete(decoded.id);
    }
    // A row that changed during the reading has moved past the head that the page was read under.
    since = page.envelope.since;
    more = page.envelope.more || (await readHead(db, householdId))?.version !== since;
  }
  return Object.fromEntries([...seen].map(([entity, rows]) => [entity, [...rows.values()]]));
}
