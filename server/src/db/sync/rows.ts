import { ENTITY_NAMES, type EntityName } from '@family-calendar/shared/model';
import type { DatedEntity } from '@family-calendar/shared/rows';
import type { StampedRow } from '@family-calendar/shared/sync';
import type { Span } from '@family-calendar/shared/time';
import type { Kysely, SelectQueryBuilder } from 'kysely';
import { fromRecord, toRecord, valueColumns, type StoredRecord } from '../columns';
import type { Database } from '../connection';
import { chunksOf, excluded, prepared, slotsFor } from '../prepared';

type AnyTables = Record<string, StoredRecord>;
type Statement = (db: Database, args: StoredRecord) => Promise<StoredRecord[]>;

/** For queries that treat every table alike. */
export function untyped(db: Database): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

function statementsFor(entity: EntityName): Record<'byId' | 'all' | 'upsert', Statement> {
  const values = valueColumns(entity).map(({ name }) => name);
  const selectBy = (key: string[]): Statement =>
    prepared<StoredRecord, StoredRecord>((db, slot) =>
      untyped(db)
        .selectFrom(entity)
        .selectAll()
        .where((row) => row.and(slotsFor(slot, key))),
    );
  return {
    byId: selectBy(['householdId', 'id']),
    all: selectBy(['householdId']),
    upsert: prepared<StoredRecord, StoredRecord>((db, slot) =>
      untyped(db)
        .insertInto(entity)
        .values(slotsFor(slot, ['householdId', 'id', ...values]))
        .onConflict((conflict) => conflict.columns(['householdId', 'id']).doUpdateSet(excluded(values)))
        .$castTo<StoredRecord>(),
    ),
  };
}

const STATEMENTS = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, statementsFor(entity)]),
) as Record<EntityName, ReturnType<typeof statementsFor>>;

/** One household's entity tables. Every read includes deleted rows. */
export class RowTables {
  constructor(
    private readonly db: Database,
    private readonly householdId: string,
  ) {}

  async all(entity: EntityName): Promise<StampedRow[]> {
    const records = await STATEMENTS[entity].all(this.db, { householdId: this.householdId });
    return records.map((record) => fromRecord(entity, record));
  }

  async whereIn(entity: EntityName, field: string, values: readonly string[]): Promise<StampedRow[]> {
    const [id] = values;
    const pages: StoredRecord[][] = [];
    if (field === 'id' && id !== undefined && values.length === 1) {
      pages.push(await STATEMENTS[entity].byId(this.db, { householdId: this.householdId, id }));
    } else {
      for (const chunk of chunksOf(values))
        pages.push(await this.select(entity).where(field, 'in', chunk).execute());
    }
    return pages.flat().map((record) => fromRecord(entity, record));
  }

  async near(entity: DatedEntity, { start, end }: Span): Promise<StampedRow[]> {
    const query = this.select(entity).where('reachEnd', '>', start).where('reachStart', '<', end);
    return (await query.execute()).map((record) => fromRecord(entity, record));
  }

  async save(entity: EntityName, stamped: StampedRow): Promise<void> {
    await STATEMENTS[entity].upsert(this.db, toRecord(entity, this.householdId, stamped));
  }

  async erase(entity: EntityName, ids: readonly string[]): Promise<void> {
    const rows = untyped(this.db).deleteFrom(entity).where('householdId', '=', this.householdId);
    for (const chunk of chunksOf(ids)) await rows.where('id', 'in', chunk).execute();
  }

  /** Everything that sync keeps of the household. */
  async eraseHousehold(): Promise<void> {
    for (const table of [...ENTITY_NAMES, 'syncFeed', 'syncQueue', 'syncEra', 'syncHead']) {
      await untyped(this.db).deleteFrom(table).where('householdId', '=', this.householdId).execute();
    }
  }

  private select(entity: EntityName): SelectQueryBuilder<AnyTables, string, StoredRecord> {
    return untyped(this.db).selectFrom(entity).selectAll().where('householdId', '=', this.householdId);
  }
}
