import { hasOrganiser } from '@family-calendar/shared/access';
import type { RowEdit } from '@family-calendar/shared/model';
import {
  checkEdit,
  isProblem,
  mergeEdit,
  rowProblem,
  stampAt,
  type Stamp,
} from '@family-calendar/shared/sync';
import type { Database } from '../../db/database';
import { ApiError } from '../apiError';
import type { ServerContext } from '../context';
import type { RowChange } from './dependants';
import { HouseholdWrite } from './householdWrite';
import { LAST_ORGANISER } from './judge';
import type { LoadedRows } from './loadedRows';
import { saveRows } from './saveRows';

function mergedRows(rows: LoadedRows, edits: readonly RowEdit[], stamp: Stamp): RowChange[] {
  const changes = new Map<string, RowChange>();
  for (const unchecked of edits) {
    const edit = checkEdit(unchecked);
    if (isProblem(edit)) throw new ApiError('invalid', edit.message, edit.field);
    const key = `${edit.entity} ${edit.id}`;
    const before = rows.stored(edit.entity, edit.id);
    const after = mergeEdit(changes.get(key)?.after ?? before, edit, stamp);
    changes.set(key, { entity: edit.entity, before, after });
  }
  return [...changes.values()];
}

/** Writes rows with no role check and a stamp later than any other. The first call creates the household. */
export async function writeAsServer(
  context: ServerContext,
  trx: Database,
  householdId: string,
  edits: readonly RowEdit[],
): Promise<void> {
  const write =
    (await HouseholdWrite.open(context, trx, householdId)) ??
    (await HouseholdWrite.create(context, trx, householdId));
  const { rows, head, now } = write;
  const stamp = Math.max(stampAt(now), head.latestStamp + 1);
  const changes = await rows.settle(() => mergedRows(rows, edits, stamp));
  for (const { entity, after } of changes) {
    const problem = rowProblem(entity, after.row);
    if (problem) throw new ApiError('invalid', problem.message, problem.field);
  }
  await saveRows(write, changes, null);
  if (!(await rows.settle(() => hasOrganiser(rows)))) throw new ApiError('conflict', LAST_ORGANISER);
  await write.finish();
}
