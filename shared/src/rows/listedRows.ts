import type { EntityName, Row } from '../model';
import { parentIdOf, type HouseholdRows } from './householdRows';

export type RowLists = { [Entity in EntityName]?: readonly Row<Entity>[] };

/** Rows from plain lists of live rows, with no index by time: for a few weeks' worth, read once. */
export function listedRows(lists: RowLists): HouseholdRows {
  const byId = new Map<EntityName, Map<string, unknown>>();
  const list = <Entity extends EntityName>(entity: Entity): readonly Row<Entity>[] => lists[entity] ?? [];
  return {
    get<Entity extends EntityName>(entity: Entity, id: string) {
      let rows = byId.get(entity);
      if (!rows) byId.set(entity, (rows = new Map(list(entity).map((row) => [row.id, row]))));
      return rows.get(id) as Row<Entity> | undefined;
    },
    all: list,
    near: list,
    under: (entity, parentId) => list(entity).filter((row) => parentIdOf(entity, row) === parentId),
  };
}
