import type { RowEdit } from '@family-calendar/shared/model';
import type { RefusalCode } from '@family-calendar/shared/protocol';
import { instantOf, type Stamp } from '@family-calendar/shared/sync';
import type { Instant } from '@family-calendar/shared/time';

export interface Refusal {
  /** Where it is stored. */
  key: string;
  code: RefusalCode | 'leftHousehold' | 'unreadable';
  /** Why, in words for the user. */
  message: string;
  stamp: Stamp;
  edits: readonly RowEdit[];
}

/** A save that did not go through, with the later ones that were built on it. */
export interface RefusedSave extends Pick<Refusal, 'code' | 'message' | 'edits'> {
  id: string;
  savedAt: Instant;
  keys: readonly string[];
}

function idsNamedBy({ id, fields }: RowEdit): unknown[] {
  return [id, ...Object.values(fields).flat()];
}

export function groupRefusals(refusals: readonly Refusal[]): RefusedSave[] {
  const groups: [Refusal, ...Refusal[]][] = [];
  const groupByRowId = new Map<unknown, (typeof groups)[number]>();
  for (const refusal of [...refusals].sort((a, b) => a.stamp - b.stamp)) {
    const { code, stamp, edits } = refusal;
    const named = code === 'missing' ? edits.flatMap(idsNamedBy) : [];
    // Each clashing slot and each taken duty has its own way out, so those stay apart.
    const isAlone = code === 'slotClash' || code === 'dutyTaken';
    let group =
      groupByRowId.get(named.find((id) => groupByRowId.has(id))) ??
      groups.find(([first]) => !isAlone && first.stamp === stamp && first.code === code);
    if (group) group.push(refusal);
    else groups.push((group = [refusal]));
    for (const { id } of edits) groupByRowId.set(id, group);
  }
  return groups.map((group) => {
    const [{ key, code, message, stamp }] = group;
    const edits = group.flatMap((refusal) => refusal.edits);
    return {
      id: key,
      code,
      message,
      savedAt: instantOf(stamp),
      edits,
      keys: group.map((refusal) => refusal.key),
    };
  });
}
