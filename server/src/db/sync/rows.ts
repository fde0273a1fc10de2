import { ENTITY_NAMES, type EntityName } from '@family-calendar/shared/model';
import type { DatedEntity } from '@family-calendar/shared/rows';
import type { StampedRow } from '@family-calendar/shared/sync';
import type { Span } from '@family-calendar/shared/time';
import type { SelectQueryBuilder } from 'kysely';
import { fromRecord, toRecord, valueColumns, type StoredRecord } from '../columns';
import type { Database } from '../connection';
import { chunksOf, selectBy, untyped, writerFor, type AnyTables } from '../prepared';

interface Statements {
  byId: ReturnType<typeof selectBy<StoredRecord, StoredRecord>>;
  all: ReturnType<typeof selectBy<StoredRecord, StoredRecord>>;
  write: ReturnType<typeof writerFor<StoredRecord>>;
}

function statementsFor(entity: EntityName): Statements {
  const key = ['householdId', 'id'];
  const values = valueColumns(entity).map(({ name }) => name);
  return {
    byId: selectBy(entity, key),
    all: selectBy(entity, ['householdId']),
    write: writerFor(entity, key, values),
  };
}

const STATEMENTS = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, statementsFor(entity)]),
) as Record<EntityName, Statements>;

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
    let records: StoredRecord[] = [];
    if (field === 'id' && id !== undefined && values.length === 1) {
      records = await STATEMENTS[entity].byId(this.db, { householdId: this.householdId, id });
    } else {
      for (const chunk of chunksOf(values))
        records = records.concat(await this.select(entity).where(field, 'in', chunk).execute());
    }
    return records.map((record) => fromRecord(entity, record));
  }

  async near(entity: DatedEntity, { start, end }: Span): Promise<StampedRow[]> {
    const query = this.select(entity).where('reachEnd', '>', start).where('reachStart', '<', end);
    return (await query.execute()).map((record) => fromRecord(entity, record));
  }

  async save(entity: EntityName, stamped: StampedRow, old: StampedRow | undefined): Promise<void> {
    await STATEMENTS[entity].write(this.db, toRecord(entity, this.householdId, stamped, old?.row), old && {});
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
