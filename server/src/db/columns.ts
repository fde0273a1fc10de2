import { ENTITIES, ENTITY_NAMES, type EntityName, type Row } from '@family-calendar/shared/model';
import { isDatedEntity, reachOf, type DatedEntity } from '@family-calendar/shared/rows';
import { shapeOf, type AnyRow, type StampedRow, type Stamps } from '@family-calendar/shared/sync';
import * as z from 'zod';

export type Cell = string | number | null;
export type StoredRecord = Record<string, Cell>;

export const SQL_TYPES = {
  text: 'text',
  json: 'text',
  flag: 'integer',
  whole: 'bigint',
  fraction: 'double precision',
} as const;

export interface Column {
  name: string;
  kind: keyof typeof SQL_TYPES;
}

function kindOf(schema: z.core.$ZodType): Column['kind'] {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) return kindOf(schema.unwrap());
  if (schema instanceof z.ZodPipe) return kindOf(schema.out);
  if (schema instanceof z.ZodNumberFormat) return 'whole';
  const { type } = schema._zod.def;
  if (type === 'number') return 'fraction';
  if (type === 'boolean') return 'flag';
  return type === 'string' || type === 'enum' ? 'text' : 'json';
}

const columnsByEntity = new Map<EntityName, Column[]>();

/** A column for each declared field. */
function fieldColumns(entity: EntityName): readonly Column[] {
  let columns = columnsByEntity.get(entity);
  if (!columns) {
    const declared = Object.entries(ENTITIES[entity].fields);
    columns = [
      { name: 'deleted', kind: 'flag' },
      ...declared.map(([name, schema]): Column => ({ name, kind: kindOf(schema) })),
    ];
    columnsByEntity.set(entity, columns);
  }
  return columns;
}

const REACH_COLUMNS: readonly Column[] = [
  { name: 'reachStart', kind: 'whole' },
  { name: 'reachEnd', kind: 'whole' },
];

/** Every column but the key. */
export function valueColumns(entity: EntityName): readonly Column[] {
  return [
    { name: 'stamps', kind: 'json' },
    ...fieldColumns(entity),
    ...(isDatedEntity(entity) ? REACH_COLUMNS : []),
  ];
}

export function toCell({ kind }: Column, value: unknown): Cell {
  if (value === null || value === undefined) return null;
  if (kind === 'json') return JSON.stringify(value);
  return kind === 'flag' ? Number(value) : (value as Cell);
}

function fromCell({ kind }: Column, cell: Cell): unknown {
  if (cell === null) return null;
  if (kind === 'json') return JSON.parse(String(cell));
  return kind === 'flag' ? cell === 1 : cell;
}

/** With `old`, only the fields that are not its own values: the rest need neither converting nor saving. */
export function toRecord(
  entity: EntityName,
  householdId: string,
  { row, stamps }: StampedRow,
  old?: AnyRow,
): StoredRecord {
  const record: StoredRecord = { householdId, id: row.id, stamps: JSON.stringify(stamps) };
  for (const column of fieldColumns(entity)) {
    if (!old || row[column.name] !== old[column.name]) record[column.name] = toCell(column, row[column.name]);
  }
  const reach = isDatedEntity(entity) && reachOf(entity, row as Row<DatedEntity>);
  const oldReach = old && isDatedEntity(entity) ? reachOf(entity, old as Row<DatedEntity>) : undefined;
  if (reach && reach.start !== oldReach?.start) record.reachStart = reach.start;
  if (reach && reach.end !== oldReach?.end) record.reachEnd = reach.end;
  return record;
}

// Rows copied from one blank share its shape, and the engine copies such objects many times faster.
const blanks = new Map(
  ENTITY_NAMES.map((entity) => [
    entity,
    Object.fromEntries(['id', ...shapeOf(entity).names].map((name) => [name, null])),
  ]),
);

export function fromRecord(entity: EntityName, record: StoredRecord): StampedRow {
  const row: Record<string, unknown> = { ...blanks.get(entity) };
  row.id = record.id;
  for (const column of fieldColumns(entity)) row[column.name] = fromCell(column, record[column.name] ?? null);
  return { row: row as AnyRow, stamps: JSON.parse(String(record.stamps)) as Stamps };
}
