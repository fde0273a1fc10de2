import type { EntityName, Row } from '@family-calendar/shared/model';
import {
  PARENT_FIELDS,
  type ChildEntity,
  type DatedEntity,
  type HouseholdRows,
} from '@family-calendar/shared/rows';
import type { AnyRow, StampedRow } from '@family-calendar/shared/sync';
import type { Span } from '@family-calendar/shared/time';
import type { RowTables } from '../../db/sync/rows';

/** Small, and read by nearly every rule: these are loaded whole and kept between requests. */
const CORE_ENTITIES: readonly EntityName[] = ['household', 'member', 'entitlement', 'calendar', 'place'];

export function isCore(entity: EntityName): boolean {
  return CORE_ENTITIES.includes(entity);
}

/** Shared between requests, so a table is copied before it is changed. */
export type CoreTables = Map<EntityName, ReadonlyMap<string, StampedRow>>;

/** Values of one field, and the rows that have each. An empty list means that there are none. */
type Lookups = Map<string, StampedRow[]>;

interface Loaded {
  whole?: ReadonlyMap<string, StampedRow>;
  byId: Lookups;
  byParent: Lookups;
  spans: { span: Span; rows: StampedRow[] }[];
}

interface Wanted {
  whole: boolean;
  ids: Set<string>;
  parentIds: Set<string>;
  span?: Span;
}

function live<Entity extends EntityName>(found: Iterable<StampedRow>): Row<Entity>[] {
  const rows: AnyRow[] = [];
  for (const { row } of found) if (!row.deleted) rows.push(row);
  return rows as Row<Entity>[];
}

/**
 * Lets the rules, which are synchronous, read from the database. A read of something not yet
 * loaded finds nothing and is noted; `settle` loads all that was noted and runs the rule again.
 * Unlike a device's rows, `get` also finds deleted ones, which still decide who may see and edit.
 */
export class LoadedRows implements HouseholdRows {
  private readonly loaded = new Map<EntityName, Loaded>();
  private wanted = new Map<EntityName, Wanted>();

  constructor(
    private readonly tables: RowTables,
    private readonly core: CoreTables = new Map(),
  ) {}

  /** The result of a pure function of these rows, once it has found all that it reads. */
  async settle<Result>(rule: () => Result): Promise<Result> {
    for (;;) {
      try {
        const result = rule();
        if (this.wanted.size === 0) return result;
      } catch (error) {
        if (this.wanted.size === 0) throw error;
      }
      await this.loadWanted();
    }
  }

  stored(entity: EntityName, id: string): StampedRow | undefined {
    const { whole, byId } = this.of(entity);
    if (whole) return whole.get(id);
    const found = byId.get(id);
    if (!found && isCore(entity)) this.want(entity).whole = true;
    else if (!found) this.want(entity).ids.add(id);
    return found?.[0];
  }

  storedAll(entity: EntityName): StampedRow[] {
    const { whole } = this.of(entity);
    if (!whole) this.want(entity).whole = true;
    return [...(whole?.values() ?? [])];
  }

  storedUnder(entity: ChildEntity, parentId: string): StampedRow[] {
    const found = this.of(entity).byParent.get(parentId);
    if (!found) this.want(entity).parentIds.add(parentId);
    return found ?? [];
  }

  // Arrow functions, so that the rows can be spread into a view that differs in one of them.
  get = <Entity extends EntityName>(entity: Entity, id: string): Row<Entity> | undefined =>
    this.stored(entity, id)?.row as Row<Entity> | undefined;

  all = <Entity extends EntityName>(entity: Entity): Row<Entity>[] => live(this.storedAll(entity));

  under = <Entity extends ChildEntity>(entity: Entity, parentId: string): Row<Entity>[] =>
    live(this.storedUnder(entity, parentId));

  near = <Entity extends DatedEntity>(entity: Entity, { start, end }: Span): Row<Entity>[] => {
    const found = this.of(entity).spans.find(({ span }) => span.start <= start && end <= span.end);
    if (found) return live(found.rows);
    const wanted = this.want(entity);
    wanted.span = {
      start: Math.min(wanted.span?.start ?? Infinity, Math.floor(start)),
      end: Math.max(wanted.span?.end ?? -Infinity, Math.ceil(end)),
    };
    return [];
  };

  /** Each row must have been asked for with `stored` first. */
  async save(entity: EntityName, rows: readonly StampedRow[]): Promise<void> {
    for (const stamped of rows) await this.tables.save(entity, stamped, this.stored(entity, stamped.row.id));
    const loaded = this.of(entity);
    const saved = rows.map((stamped) => [stamped.row.id, stamped] as const);
    if (loaded.whole) loaded.whole = new Map([...loaded.whole, ...saved]);
    for (const [id, stamped] of saved) loaded.byId.set(id, [stamped]);
    loaded.byParent.clear();
    loaded.spans = [];
  }

  private of(entity: EntityName): Loaded {
    let loaded = this.loaded.get(entity);
    if (!loaded) {
      loaded = { whole: this.core.get(entity), byId: new Map(), byParent: new Map(), spans: [] };
      this.loaded.set(entity, loaded);
    }
    return loaded;
  }

  private want(entity: EntityName): Wanted {
    let wanted = this.wanted.get(entity);
    if (!wanted) this.wanted.set(entity, (wanted = { whole: false, ids: new Set(), parentIds: new Set() }));
    return wanted;
  }

  private async loadWanted(): Promise<void> {
    const wanted = this.wanted;
    this.wanted = new Map();
    for (const [entity, { whole, ids, parentIds, span }] of wanted) {
      const loaded = this.of(entity);
      if (whole) {
        loaded.whole = new Map((await this.tables.all(entity)).map((stamped) => [stamped.row.id, stamped]));
        if (isCore(entity)) this.core.set(entity, loaded.whole);
      }
      if (ids.size > 0) {
        for (const id of ids) loaded.byId.set(id, []);
        this.remember(entity, await this.tables.withIds(entity, [...ids]));
      }
      if (parentIds.size > 0) await this.loadChildren(entity as ChildEntity, parentIds);
      if (span)
        loaded.spans.push({
          span,
          rows: this.remember(entity, await this.tables.near(entity as DatedEntity, span)),
        });
    }
  }

  private async loadChildren(entity: ChildEntity, parentIds: Set<string>): Promise<void> {
    const { byParent } = this.of(entity);
    const found = this.remember(entity, await this.tables.withParents(entity, [...parentIds]));
    for (const id of parentIds) byParent.set(id, []);
    for (const stamped of found) byParent.get(String(stamped.row[PARENT_FIELDS[entity]]))?.push(stamped);
  }

  private remember(entity: EntityName, found: StampedRow[]): StampedRow[] {
    const { byId } = this.of(entity);
    for (const stamped of found) byId.set(stamped.row.id, [stamped]);
    return found;
  }
}
