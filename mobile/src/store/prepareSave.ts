import { deletionOf, type RowEdit } from '@family-calendar/shared/model';
import { prepareEdits, type FieldValues, type StoredRowLookup } from '@family-calendar/shared/sync';
import type { Timers } from '../platform/ports';
import { rowKey } from './copy/heldRow';
import { inSlices } from './inSlices';

export interface PreparedSave {
  edits: RowEdit[];
  /** Saving these puts back what the edits changed, and nothing else. */
  undo: RowEdit[];
}

function inverseOf({ entity, id, fields }: RowEdit, before: FieldValues | undefined): RowEdit {
  if (!before || (before.deleted && fields.deleted === false)) return deletionOf(entity, id);
  return { entity, id, fields: Object.fromEntries(Object.keys(fields).map((name) => [name, before[name]])) };
}

/** Throws, in words for the user, if any of the edits is not valid. */
export async function prepareSave(
  timers: Timers,
  stored: StoredRowLookup,
  edits: readonly RowEdit[],
): Promise<PreparedSave> {
  const byRow = new Map<string, RowEdit[]>();
  for (const edit of edits) {
    const key = rowKey(edit.entity, edit.id);
    byRow.set(key, [...(byRow.get(key) ?? []), edit]);
  }
  const save: PreparedSave = { edits: [], undo: [] };
  await inSlices(timers, [...byRow.values()], (slice) => {
    const prepared = prepareEdits(stored, slice.flat());
    if ('problem' in prepared) throw new Error(`Not saved. ${prepared.problem.message}`, { cause: prepared });
    save.edits.push(...prepared.edits);
    save.undo.push(...prepared.edits.map((edit) => inverseOf(edit, stored(edit.entity, edit.id))));
  });
  save.undo.reverse();
  return save;
}
