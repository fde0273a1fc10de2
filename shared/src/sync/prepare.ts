import type { EntityName, Row, RowEdit, RowProblem } from '../model';
import { isSameValue, shapeOf, type AnyRow, type FieldValues } from './fields';
import { checkEdit, isProblem, missingField, rowProblem, type CheckedEdit } from './validation';

/** Finds a row as the user sees it, deleted or not. */
export type StoredRowLookup = (entity: EntityName, id: string) => Row<EntityName> | undefined;

export type PreparedEdits = { edits: RowEdit[] } | { problem: RowProblem; edit: RowEdit };

function oneEditPerRow(edits: readonly RowEdit[]): RowEdit[] {
  const byRow = new Map<string, RowEdit>();
  for (const { entity, id, fields } of edits) {
    const key = `${entity} ${id}`;
    const given = Object.entries(fields).filter(([name, value]) => name !== 'id' && value !== undefined);
    const merged = { ...byRow.get(key)?.fields, ...Object.fromEntries(given) };
    byRow.set(key, { entity, id, fields: merged } as RowEdit);
  }
  return [...byRow.values()];
}

function rowAfter(before: AnyRow | undefined, { entity, id, fields }: CheckedEdit): AnyRow {
  const startsAfresh = !before || (before.deleted && !('deleted' in fields) && !missingField(entity, fields));
  const { defaults, declaration } = shapeOf(entity);
  const after = { ...(startsAfresh ? { id, ...defaults } : before), ...fields } as AnyRow;
  return { ...after, ...declaration.derived?.(before, after) };
}

function fieldsToSend(entity: EntityName, before: AnyRow | undefined, after: AnyRow): FieldValues {
  const { names, groups, defaults, declaration } = shapeOf(entity);
  // A new row says so, in case another device has made and deleted it meanwhile.
  const fields: Record<string, unknown> = before ? {} : { deleted: after.deleted };
  for (const name of names) {
    if (declaration.serverOnly?.includes(name)) continue;
    if (isSameValue(after[name], (before ?? defaults)[name])) continue;
    for (const field of groups.get(name) ?? []) fields[field] = after[field];
  }
  return fields;
}

/**
 * Turns what a screen saves into what is queued: valid, one edit a row, with only the fields that
 * changed (so a stale form overwrites nothing) and the rest of their `together` groups.
 * Writing a whole row over a deleted one starts it afresh; `deleted: false` brings the old one back.
 */
export function prepareEdits(storedRow: StoredRowLookup, edits: readonly RowEdit[]): PreparedEdits {
  const prepared: RowEdit[] = [];
  for (const edit of oneEditPerRow(edits)) {
    const checked = checkEdit(edit);
    if (isProblem(checked)) return { problem: checked, edit };
    const { entity, id } = checked;
    const before = storedRow(entity, id) as AnyRow | undefined;
    if (!before && checked.fields.deleted === true && missingField(entity, checked.fields)) continue;
    const after = rowAfter(before, checked);
    const problem = rowProblem(entity, after);
    if (problem) return { problem, edit };
    const fields = fieldsToSend(entity, before, after);
    if (Object.keys(fields).length > 0) prepared.push({ entity, id, fields });
  }
  return { edits: prepared };
}
