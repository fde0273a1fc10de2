import { rowWithDefaults, type EntityName, type Row, type RowEdit, type RowFields } from '../model';
import { parentIdOf, type HouseholdRows } from './householdRows';

/** The rows as they would be after some edits: for previews, and for checks before a save. */
export function withEdits(base: HouseholdRows, edits: readonly RowEdit[]): HouseholdRows {
  const edited = new Map<EntityName, Map<string, unknown>>();
  const editedOf = <Entity extends EntityName>(entity: Entity): Map<string, Row<Entity>> | undefined =>
    edited.get(entity) as Map<string, Row<Entity>> | undefined;

  for (const { entity, id, fields } of edits) {
    const before: RowFields<EntityName> | undefined = editedOf(entity)?.get(id) ?? base.get(entity, id);
    const row = rowWithDefaults(entity, id, { ...before, ...fields });
    edited.set(entity, (edited.get(entity) ?? new Map<string, unknown>()).set(id, row));
  }

  function merged<Entity extends EntityName>(
    entity: Entity,
    rows: readonly Row<Entity>[],
    belongs: (row: Row<Entity>) => boolean = () => true,
  ): readonly Row<Entity>[] {
    const changed = editedOf(entity);
    if (!changed) return rows;
    const live = [...changed.values()].filter((row) => !row.deleted && belongs(row));
    return [...rows.filter((row) => !changed.has(row.id)), ...live];
  }

  return {
    get(entity, id) {
      const row = editedOf(entity)?.get(id) ?? base.get(entity, id);
      return row?.deleted ? undefined : row;
    },
    all: (entity) => merged(entity, base.all(entity)),
    near: (entity, span) => merged(entity, base.near(entity, span)),
    under: (entity, parentId) =>
      merged(entity, base.under(entity, parentId), (row) => parentIdOf(entity, row) === parentId),
  };
}
