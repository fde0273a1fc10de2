import type { RowEdit } from '@family-calendar/shared/model';
import type { HouseholdRows } from '@family-calendar/shared/rows';
import { shapeOf, type FieldValues } from '@family-calendar/shared/sync';

/**
 * What the rows now hold in the fields that the edits wrote. Once this differs, the save was refused
 * or someone has changed those fields, and undoing it would overwrite their work.
 */
export function writtenValues(rows: HouseholdRows | undefined, edits: readonly RowEdit[]): string {
  return JSON.stringify(
    edits.map(({ entity, id, fields }) => {
      const row = rows?.get(entity, id) as FieldValues | undefined;
      const serverOnly: readonly string[] = shapeOf(entity).declaration.serverOnly ?? [];
      return row && Object.keys(fields).map((name) => (serverOnly.includes(name) ? null : row[name]));
    }),
  );
}
