import {
  decodeRow,
  isSealed,
  missingField,
  type DecodedRow,
  type WireRow,
} from '@family-calendar/shared/sync';
import type { DiskRecord } from '../../platform/ports';

/** A confirmed row in memory. */
export interface HeldRow {
  key: string;
  /** As the server sent it, which is how a restored server takes it back. */
  wire: WireRow;
  /** Null for an entity that only a newer version knows. */
  decoded: DecodedRow | null;
}

export function rowKey(entity: string, id: string): string {
  return `${entity}/${id}`;
}

export function holdRow(wire: WireRow): HeldRow {
  return { key: rowKey(wire[0], wire[1]), wire, decoded: decodeRow(wire) };
}

/** Throws on a damaged record. The values were checked when they came, so only the shape is checked again. */
export function readRecord({ key, text }: DiskRecord): HeldRow {
  const held = holdRow(JSON.parse(text) as WireRow);
  const { wire, decoded } = held;
  if (held.key !== key || (decoded && isSealed(wire) && missingField(decoded.entity, wire[2]))) {
    throw new Error('A row of the local copy is damaged.');
  }
  return held;
}
