import { randomUUID } from 'node:crypto';
import { MEMBER_COLOURS, type EntityName, type RowEdit, type RowFields } from '@family-calendar/shared/model';
import { readWallTime, zoneNamed } from '@family-calendar/shared/time';

/** A Tuesday. Every test starts at 07:00 on it, in London. */
export const TODAY = '2027-03-02';

/** `at('09:30')` is today; `at('2027-03-05T09:30')` is any day. */
export function at(wallTime: string) {
  return readWallTime(zoneNamed('Europe/London'), wallTime.includes('T') ? wallTime : `${TODAY}T${wallTime}`);
}

export function newRow<Entity extends EntityName>(
  entity: Entity,
  fields: RowFields<Entity>,
  id: string = randomUUID(),
) {
  return { entity, id, fields } as RowEdit;
}

export function newEvent(
  memberId: string,
  title: string,
  start: string,
  end: string,
  more: RowFields<'event'> = {},
) {
  return newRow('event', { memberId, title, start: at(start), end: at(end), ...more });
}

export function newTask(memberId: string, title: string, more: RowFields<'task'> = {}) {
  return newRow('task', { memberId, title, deadline: '2027-03-05', createdAt: at('06:00'), ...more });
}

export function newChild(displayName: string, colour: string = MEMBER_COLOURS[2].hex) {
  return newRow('member', { displayName, colour, role: 'child', createdAt: at('07:30') });
}
