import { ENTITY_NAMES, type EntityName } from '@family-calendar/shared/model';
import { PARENT_FIELDS, type ChildEntity, type DatedEntity } from '@family-calendar/shared/rows';
import type { StampedRow } from '@family-calendar/shared/sync';
import type { Span } from '@family-calendar/shared/time';
import { fromRecord, toRecord, valueColumns, type StoredRecord } from '../columns';
import type { Database } from '../connection';
import { chunksOf, selectAmong, selectBy, untyped, writerFor, type Listing } from '../keyedQueries';
import type { Statement } from '../prepared';

interface InHousehold {
  householdId: string;
}

interface Statements {
  all: Statement<InHousehold, StoredRecord>;
  byIds: Statement<Listing<InHousehold>, StoredRecord>;
  byParents: Statement<Listing<InHousehold>, StoredRecord>;
  near: Statement<InHousehold & Span, StoredRecord>;
  write: ReturnType<typeof writerFor<StoredRecord>>;
}

/** Each is built when first run, so an entity with no parent or no dates never builds those two. */
function statementsFor(entity: EntityName): Statements {
  const values = valueColumns(entity).map(({ name }) => name);
  return {
    all: selectBy(entity, ['householdId']),
    byIds: selectAmong(entity, ['householdId'], 'id'),
    byParents: selectAmong(entity, ['householdId'], PARENT_FIELDS[entity as ChildEntity]),
    near: selectBy(entity, ['householdId'], (rows, slot) =>
      rows.where('reachEnd', '>', slot('start')).where('reachStart', '<', slot('end')),
    ),
    write: writerFor(entity, ['householdId', 'id'], values),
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

  all(entity: EntityName): Promise<StampedRow[]> {
    return this.read(entity, STATEMENTS[entity].all, { householdId: this.householdId });
  }

  withIds(entity: EntityName, values: readonly string[]): Promise<StampedRow[]> {
    return this.read(entity, STATEMENTS[entity].byIds, { householdId: this.householdId, values });
  }

  withParents(entity: ChildEntity, values: readonly string[]): Promise<StampedRow[]> {
    return this.read(entity, STATEMENTS[entity].byParents, { householdId: this.householdId, values });
  }

  near(entity: DatedEntity, { start, end }: Span): Promise<StampedRow[]> {
    return this.read(entity, STATEMENTS[entity].near, { householdId: this.householdId, start, end });
  }

  save(entity: EntityName, stamped: StampedRow, old: StampedRow | undefined): Promise<unknown> {
    return STATEMENTS[entity].write(
      this.db,
      toRecord(entity, this.householdId, stamped, old?.row),
      old && {},
    );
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

  private async read<Args>(
    entity: EntityName,
    select: Statement<Args, StoredRecord>,
    args: Args,
  ): Promise<StampedRow[]> {
    return (await select(this.db, args)).map((record) => fromRecord(entity, record));
  }
}
