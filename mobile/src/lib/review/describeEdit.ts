import type { EntityName, RowEdit } from '@family-calendar/shared/model';
import type { HouseholdView } from '@family-calendar/shared/rows';
import { missingField, type FieldValues } from '@family-calendar/shared/sync';
import type { LocalDate } from '@family-calendar/shared/time';
import { typedLines, type TypedLine } from './typedLines';

const KINDS: Record<EntityName, string> = {
  household: 'Household',
  member: 'Family member',
  profile: 'Energy profile',
  dayPlan: 'Hours for one day',
  entitlement: 'Subscription',
  calendar: 'Calendar',
  place: 'Place',
  placePair: 'Time between places',
  template: 'Checklist',
  event: 'Event',
  occurrence: 'One date of an event',
  duty: 'Who takes or collects',
  checklistItem: 'Checklist item',
  tick: 'Checklist tick',
  mute: 'Late alerts',
  task: 'Task',
  block: 'Time for a task',
  proposal: 'Suggested time',
  tripChoice: 'Trip',
  arrival: 'Arrival',
};

export interface EditWords {
  /** Such as "Task, changed". */
  kind: string;
  /** What it is about, if that can still be told. */
  name: string | undefined;
  lines: TypedLine[];
}

function nameIn(row: FieldValues | undefined): string | undefined {
  return (row?.title ?? row?.name ?? row?.displayName ?? row?.text ?? undefined) as string | undefined;
}

/** An edit in plain words, with what was typed. */
export function describeEdit(
  view: HouseholdView,
  { entity, id, fields }: RowEdit,
  today: LocalDate,
): EditWords {
  const current: FieldValues | undefined = view.rows.get(entity, id);
  const row: FieldValues = { ...current, ...fields };
  const owner =
    view.rows.get('task', String(row.taskId)) ??
    view.rows.get('event', String(row.eventId ?? row.sourceId)) ??
    view.rows.get('member', id);
  const name = nameIn(current) ?? nameIn(fields) ?? nameIn(owner);
  const isNew = !current && !missingField(entity, fields);
  return {
    kind: `${KINDS[entity]}, ${fields.deleted ? 'deleted' : isNew ? 'added' : 'changed'}`,
    name,
    lines: typedLines({ view, today, fields }).filter(({ value }) => value !== name),
  };
}
