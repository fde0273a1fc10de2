import type { EntityName, Row, RowEdit, Writers } from '../model';
import { withEdits, type HouseholdRows, type HouseholdView } from '../rows';
import { isSameValue, shapeOf, type AnyRow, type FieldValues } from '../sync';
import { audienceOf, isAmong } from './audiences';
import { dutyRule } from './dutyRule';
import { calendarRule, eventAttendees, eventEditors, eventRule, occurrenceRule } from './eventRules';
import { householdRule, memberRule, profileRule } from './memberRules';
import { looksAfter, looksAfterEvent, may } from './roles';
import { blockRule, taskRule } from './taskRules';
import { forbidden, isCarriedOver, nameOf, unless, unlessPro, type Denial, type Write } from './write';

function onlyTheirs(rows: HouseholdRows, memberId: string): Denial {
  return forbidden(`Only ${nameOf(rows, memberId)} can change this.`);
}

/** Whoever edits an event may also clear, or carry over, the trips that others set for it. */
function goesWithItsEvent(write: Write<'dayPlan' | 'tripChoice'>): boolean {
  const { me, rows, after, editedEventIds } = write;
  const event = 'sourceId' in after ? rows.get('event', after.sourceId) : undefined;
  if (!event || !looksAfterEvent(rows, me, event)) return false;
  return isCarriedOver(write) || (write.fields.join() === 'deleted' && editedEventIds.includes(event.id));
}

const WRITE_RULES = {
  server: () => forbidden('Only the server can change this.'),
  anyAdult: ({ me }: Write) => unless(may(me.role, 'editOwnItems'), 'Only an adult can change this.'),
  itsMember: ({ me, rows, after }: Write<'arrival'>) =>
    after.memberId === me.id ? null : onlyTheirs(rows, after.memberId),
  itsMemberOrCarer(write: Write<'dayPlan' | 'tripChoice'>) {
    const { me, rows, after } = write;
    const isAllowed = looksAfter(rows, me, after.memberId) || goesWithItsEvent(write);
    return isAllowed ? null : onlyTheirs(rows, after.memberId);
  },
  eventEditors,
  eventAttendees,
  householdRule,
  memberRule,
  profileRule,
  calendarRule,
  eventRule,
  occurrenceRule,
  dutyRule,
  taskRule,
  blockRule,
} satisfies Record<Writers, (write: never) => Denial | null>;

function fieldDenial({ entity, before, after, fields }: Write): Denial | null {
  const { declaration, defaults } = shapeOf(entity);
  const old: FieldValues = (before as AnyRow | undefined) ?? defaults;
  const changes = (field: string): boolean =>
    fields.includes(field) && !isSameValue((after as AnyRow)[field], old[field]);
  const serverField = declaration.serverOnly?.find(changes);
  if (serverField) return forbidden(`Only the server sets ${serverField}.`);
  const fixedField = before && declaration.fixed?.find(changes);
  return fixedField ? forbidden(`Once saved, ${fixedField} cannot be changed.`) : null;
}

/** Only ids that the edit changes are checked, so that a row stays editable when what it points at has gone. */
function pointerDenial(write: Write): Denial | null {
  const { entity, rows, before, after } = write;
  const idsIn = (row: object | undefined, field: string): string[] =>
    [(row as FieldValues | undefined)?.[field] ?? []].flat() as string[];
  for (const [field, targets = []] of Object.entries(shapeOf(entity).declaration.points ?? {})) {
    if (before && (before as AnyRow)[field] === (after as AnyRow)[field]) continue;
    const known = idsIn(before, field);
    for (const id of idsIn(after, field).filter((given) => !known.includes(given))) {
      const found = targets.map((target) => rows.get(target, id)).find((row) => row !== undefined);
      const hasLeft = field === 'memberId' && found?.deleted === true && !isCarriedOver(write);
      if (targets.includes('member') && (!found || hasLeft)) {
        return { code: 'missing', message: 'That person is not in the household.' };
      }
      if (!found) return { code: 'missing', message: 'This belongs to something that was not saved.' };
    }
  }
  return null;
}

/** Nobody changes what they cannot read, nor adds to it. Only an item may be made for someone else's eyes. */
function privacyDenial({ entity, me, rows, before, after }: Write): Denial | null {
  if (!before && (entity === 'task' || entity === 'place')) return null;
  return unless(
    isAmong(audienceOf(rows, entity, before ?? after), me.id),
    'This is private to someone else.',
  );
}

function planDenial(write: Write): Denial | null {
  const { pro } = shapeOf(write.entity).declaration;
  const isFree = !pro || write.isPro || write.after.deleted || write.fields.join() === 'deleted';
  return isFree || isCarriedOver(write) ? null : unlessPro(write, pro);
}

/** Why this member may not make this edit, or null if they may. */
export function denialOf(write: Write): Denial | null {
  return (
    pointerDenial(write) ??
    WRITE_RULES[shapeOf(write.entity).declaration.writtenBy](write as never) ??
    privacyDenial(write) ??
    fieldDenial(write) ??
    planDenial(write)
  );
}

/** For hiding controls: whether the member's role allows this edit. The plan is not asked; the paywall does that. */
export function mayEdit({ rows }: HouseholdView, me: Row<'member'>, edit: RowEdit): boolean {
  const { entity, id } = edit;
  const before = rows.get<EntityName>(entity, id);
  const after = { id, ...shapeOf(entity).defaults, ...before, ...edit.fields } as AnyRow;
  const fields = Object.keys(edit.fields);
  const rowsAfter = withEdits(rows, [edit]);
  return (
    denialOf({ entity, me, rows, rowsAfter, before, after, fields, editedEventIds: [], isPro: true }) === null
  );
}
