import type { EntityName, Row } from '../model';
import type { Stamp } from './clock';
import { isEntityName, isSameValue, shapeOf, stampKeyOf, type AnyRow, type FieldValues } from './fields';
import type { StampedRow, Stamps } from './merge';

/** One number when `deleted` and all the fields sent share it; otherwise `deleted`'s, and those that differ. */
type WireStamps = Stamp | Stamps;

/** A row that the viewer sees whole. The seal lets a restored server trust a device's copy of it. */
export type SealedRow = [entity: string, id: string, fields: FieldValues, stamps: WireStamps, seal: string];

/** A row as it travels, without the fields that have their default. Devices store it as it came. */
export type WireRow =
  | SealedRow
  | [entity: string, id: string, redactedFields: FieldValues]
  /** The viewer may no longer see this row. */
  | [entity: string, id: string];

/** A deleted row keeps its fields, so that it can be brought back. A null row is to be forgotten. */
export type DecodedRow = {
  [Entity in EntityName]: { entity: Entity; id: string; row: Row<Entity> | null };
}[EntityName];

/** Null for an entity that only a newer version knows. */
export function decodeRow([entity, id, fields]: WireRow): DecodedRow | null {
  if (!isEntityName(entity)) return null;
  return { entity, id, row: fields ? { id, ...shapeOf(entity).defaults, ...fields } : null } as DecodedRow;
}

export function isSealed(wire: WireRow): wire is SealedRow {
  return wire.length === 5;
}

export function packFields(entity: EntityName, row: AnyRow): FieldValues {
  const { names, defaults } = shapeOf(entity);
  const fields: Record<string, unknown> = {};
  for (const name of names) if (!isSameValue(row[name], defaults[name])) fields[name] = row[name];
  return fields;
}

function impliedStamps(entity: EntityName, fields: FieldValues, stamp: Stamp): Record<string, Stamp> {
  const shape = shapeOf(entity);
  const stamps: Record<string, Stamp> = { deleted: stamp };
  for (const field of Object.keys(fields)) stamps[stampKeyOf(shape, field)] = stamp;
  return stamps;
}

export function packStamps(entity: EntityName, fields: FieldValues, stamps: Stamps): WireStamps {
  const base = stamps.deleted ?? 0;
  const implied = impliedStamps(entity, fields, base);
  const others = Object.keys(stamps).filter((key) => stamps[key] !== implied[key]);
  for (const key in implied) if (!(key in stamps)) others.push(key);
  if (others.length === 0) return base;
  const packed: Record<string, Stamp> = { deleted: base };
  for (const key of others.sort()) packed[key] = stamps[key] ?? 0;
  return packed;
}

export function unpackRow(entity: EntityName, [, id, fields, packed]: SealedRow): StampedRow {
  const stamps = typeof packed === 'number' ? { deleted: packed } : packed;
  return {
    row: { id, ...shapeOf(entity).defaults, ...fields } as AnyRow,
    stamps: { ...impliedStamps(entity, fields, stamps.deleted ?? 0), ...stamps },
  };
}
