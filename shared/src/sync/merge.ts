import type { EntityName } from '../model';
import type { Stamp } from './clock';
import { shapeOf, stampKeyOf, type AnyRow, type FieldValues } from './fields';

/** When each group of fields was last written. One that never was has no entry. */
export type Stamps = Readonly<Record<string, Stamp>>;

export interface StampedRow {
  row: AnyRow;
  stamps: Stamps;
}

/**
 * Writes each field unless a later edit holds it. On a tie the newcomer wins, which keeps the
 * order of clamped changes. Editing a deleted row does not bring it back; `deleted: false` does.
 */
export function mergeEdit(
  stored: StampedRow | undefined,
  { entity, id, fields }: { entity: EntityName; id: string; fields: FieldValues },
  stamp: Stamp,
): StampedRow {
  const shape = shapeOf(entity);
  const row: Record<string, unknown> = { ...(stored?.row ?? { id, ...shape.defaults }) };
  const stamps: Record<string, Stamp> = { ...(stored?.stamps ?? { deleted: stamp }) };
  for (const [field, value] of Object.entries(fields)) {
    const key = stampKeyOf(shape, field);
    if (stamp < (stamps[key] ?? 0)) continue;
    row[field] = value;
    stamps[key] = stamp;
  }
  return { row: row as AnyRow, stamps };
}

/** The newer of each field from two copies of a row; `stored` itself when `held` has nothing newer. */
export function mergeCopies(entity: EntityName, stored: StampedRow, held: StampedRow): StampedRow {
  const shape = shapeOf(entity);
  let merged = stored;
  for (const [key, stamp] of Object.entries(held.stamps)) {
    const group = shape.groups.get(key);
    if (!group || stamp <= (stored.stamps[key] ?? 0)) continue;
    const fields = Object.fromEntries(group.map((field) => [field, held.row[field]]));
    merged = mergeEdit(merged, { entity, id: stored.row.id, fields }, stamp);
  }
  return merged;
}
