import { ENTITY_NAMES, type EntityName, type Row } from '../model';
import {
  isChildEntity,
  isDatedEntity,
  parentIdOf,
  type DatedEntity,
  type HouseholdRows,
} from './householdRows';
import type { RowLists } from './listedRows';
import { reachOf } from './reach';
import { ReachIndex } from './reachIndex';

type AnyRow = Row<EntityName>;
const NONE: readonly never[] = [];

/** Rows by id, whose list keeps its identity until one of them changes. */
class RowSet {
  readonly byId = new Map<string, AnyRow>();
  private listed: readonly AnyRow[] | null = null;

  set(row: AnyRow): void {
    this.byId.set(row.id, row);
    this.listed = null;
  }

  delete(id: string): void {
    if (this.byId.delete(id)) this.listed = null;
  }

  list(): readonly AnyRow[] {
    return (this.listed ??= Array.from(this.byId.values()));
  }
}

interface Table {
  rows: RowSet;
  byParent: Map<string, RowSet>;
  byReach: ReachIndex<AnyRow>;
}

function parentOf(entity: EntityName, row: AnyRow): string | null {
  return isChildEntity(entity) ? parentIdOf(entity, row as Row<typeof entity>) : null;
}

/** A household's live rows, indexed by reach and by parent. An edit costs the same however many there are. */
export class RowIndex {
  private readonly tables = Object.fromEntries(
    ENTITY_NAMES.map((entity) => [
      entity,
      { rows: new RowSet(), byParent: new Map(), byReach: new ReachIndex() },
    ]),
  ) as Record<EntityName, Table>;
  private reader: HouseholdRows | null = null;

  get(entity: EntityName, id: string): AnyRow | undefined {
    return this.tables[entity].rows.byId.get(id);
  }

  /** Adds or replaces a row. A deleted row is taken out. */
  put<Entity extends EntityName>(entity: Entity, row: Row<Entity>): void {
    this.remove(entity, row.id);
    if (row.deleted) return;
    const { rows, byParent, byReach } = this.tables[entity];
    rows.set(row);
    const parentId = parentOf(entity, row);
    if (parentId !== null) {
      let siblings = byParent.get(parentId);
      if (!siblings) byParent.set(parentId, (siblings = new RowSet()));
      siblings.set(row);
    }
    if (isDatedEntity(entity))
      byReach.set(row.id, reachOf<DatedEntity>(entity, row as Row<DatedEntity>), row);
    this.reader = null;
  }

  remove(entity: EntityName, id: string): void {
    const { rows, byParent, byReach } = this.tables[entity];
    const row = rows.byId.get(id);
    if (!row) return;
    rows.delete(id);
    const parentId = parentOf(entity, row);
    if (parentId !== null) byParent.get(parentId)?.delete(id);
    byReach.delete(id);
    this.reader = null;
  }

  /**
   * Has a new identity after every change, so that results can be memoised on it.
   * It is not a snapshot: one that was taken earlier also reads the current rows.
   */
  get rows(): HouseholdRows {
    const { tables } = this;
    return (this.reader ??= {
      get: (entity, id) => tables[entity].rows.byId.get(id),
      all: (entity) => tables[entity].rows.list(),
      near: (entity, span) => tables[entity].byReach.overlapping(span) as readonly AnyRow[],
      under: (entity, parentId) => tables[entity].byParent.get(parentId)?.list() ?? NONE,
    } as HouseholdRows);
  }
}

/** Rows from plain lists, indexed as the app has them. */
export function indexedRows(lists: RowLists): HouseholdRows {
  const index = new RowIndex();
  for (const entity of ENTITY_NAMES) for (const row of lists[entity] ?? NONE) index.put(entity, row);
  return index.rows;
}
