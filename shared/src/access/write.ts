import type { EntityName, ProFeature, Row } from '../model';
import type { HouseholdRows } from '../rows';
import { isSameValue, type AnyRow } from '../sync';

/** One edit as a rule sees it. On the server, `get` also finds deleted rows. */
export interface Write<Entity extends EntityName = EntityName> {
  entity: Entity;
  me: Row<'member'>;
  /** The rows before the save, and those that it creates. */
  rows: HouseholdRows;
  /** The rows after the whole save. */
  rowsAfter: HouseholdRows;
  before: Row<Entity> | undefined;
  after: Row<Entity>;
  /** The fields that the edit writes. */
  fields: readonly string[];
  /** The events, already there, that the same save edits. */
  editedEventIds: readonly string[];
  isPro: boolean;
}

export interface Denial {
  code: 'invalid' | 'missing' | 'forbidden' | 'needsPro';
  message: string;
}

export type WriteRule<Entity extends EntityName> = (write: Write<Entity>) => Denial | null;

export function forbidden(message: string): Denial {
  return { code: 'forbidden', message };
}

export function unless(isAllowed: boolean, message: string): Denial | null {
  return isAllowed ? null : forbidden(message);
}

const PRO_MESSAGES: Record<ProFeature, string> = {
  slots: 'Suggested times are part of Pro.',
  family: 'Sharing who takes and collects is part of Pro.',
  deepTravel: 'Saved places and trip changes are part of Pro.',
  breakDown: 'Breaking a task into steps is part of Pro.',
  voice: 'Voice is part of Pro.',
  checklists: 'Checklists are part of Pro.',
  moreCalendars: 'The free plan keeps one calendar up to date.',
};

export function unlessPro({ isPro }: { isPro: boolean }, feature: ProFeature): Denial | null {
  return isPro ? null : { code: 'needsPro', message: PRO_MESSAGES[feature] };
}

export function writesOnly({ fields }: { fields: readonly string[] }, allowed: readonly string[]): boolean {
  return fields.every((field) => allowed.includes(field));
}

export function nameOf(rows: HouseholdRows, memberId: string | null): string {
  return (memberId === null ? undefined : rows.get('member', memberId))?.displayName ?? 'Someone else';
}

const COPIED_WITH_A_SERIES = ['duty', 'checklistItem', 'tick', 'tripChoice'] as const;
const NAMES_ITS_SERIES = ['id', 'eventId', 'sourceId', 'checklistItemId', 'occurrenceKey'];
const DIFFERS_IN_A_COPY = [...NAMES_ITS_SERIES, 'agreedFor', 'replaces', 'undoKey'];

/**
 * Whether this is a copy of a row of a series that the same save splits ("this and later").
 * It says nothing new, so it needs neither Pro nor its member's consent.
 */
export function isCarriedOver({ entity, rows, before, after, editedEventIds }: Write): boolean {
  const copied = COPIED_WITH_A_SERIES.find((name) => name === entity);
  if (before || !copied) return false;
  const compared = Object.entries(after).filter(([field]) => !DIFFERS_IN_A_COPY.includes(field));
  const eventId = 'sourceId' in after ? after.sourceId : (after as AnyRow).eventId;
  if (editedEventIds.some((id) => id === eventId)) return false;
  return editedEventIds
    .flatMap((id) => rows.under(copied, id))
    .some((original) => compared.every(([field, value]) => isSameValue(value, (original as AnyRow)[field])));
}
