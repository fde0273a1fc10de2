import { randomUUID } from 'node:crypto';
import {
  dutyIdOf,
  timed,
  type EntityName,
  type RowEdit,
  type RowFields,
} from '@family-calendar/shared/model';
import { HOUR } from '@family-calendar/shared/time';
import { newAdult, newOrganiser } from './people';
import { SyncDevice } from './syncDevice';

/** Monday 4 March 2030 at 10:00 in London: always ahead of the tests' clock. */
const MONDAY_AT_TEN = Date.parse('2030-03-04T10:00Z');

export function hoursAfterTen(from: number, to: number): { start: number; end: number } {
  return { start: MONDAY_AT_TEN + from * HOUR, end: MONDAY_AT_TEN + to * HOUR };
}

export function edit<Entity extends EntityName>(
  entity: Entity,
  id: string,
  fields: RowFields<Entity>,
): RowEdit {
  return { entity, id, fields } as RowEdit;
}

export function newEvent(memberId: string, fields: RowFields<'event'> = {}): RowEdit {
  return edit('event', randomUUID(), {
    memberId,
    title: 'Swimming',
    ...timed(hoursAfterTen(-2, -1)),
    ...fields,
  });
}

export function newTask(memberId: string, fields: RowFields<'task'> = {}): RowEdit {
  const usual = { memberId, title: 'Call the bank', deadline: '2030-03-08', dueTime: null, createdAt: 1 };
  return edit('task', randomUUID(), { ...usual, givenBy: null, declinedBy: null, ...fields });
}

export function newBlock(taskId: string, memberId: string, from: number, to: number): RowEdit {
  return edit('block', randomUUID(), {
    taskId,
    memberId,
    ...hoursAfterTen(from, to),
    acceptedAt: Date.now(),
  });
}

export function newCalendar(connectedBy: string, fields: RowFields<'calendar'> = {}): RowEdit {
  const link = { connectedBy, deviceId: 'phone', deviceCalendarId: '7', origin: 'device' } as const;
  const usual = { memberId: connectedBy, title: 'Work', mode: 'blocking', createdAt: Date.now() } as const;
  return edit('calendar', randomUUID(), { ...link, ...usual, ...fields });
}

export function newChild(displayName = 'Robin'): RowEdit {
  return edit('member', randomUUID(), { displayName, colour: '#43A047', role: 'child', createdAt: 1 });
}

/** A whole cover for the series' "take". */
export function takeDuty(eventId: string, fields: RowFields<'duty'>): RowEdit {
  const open = {
    memberId: null,
    helperName: null,
    askedBy: null,
    askedAt: null,
    agreedFor: null,
    replaces: null,
  };
  const cover = { cover: 'adult', state: 'agreed', ...open, ...fields } as const;
  return edit('duty', dutyIdOf(eventId, '*', 'take'), {
    eventId,
    occurrenceKey: '*',
    kind: 'take',
    ...cover,
  });
}

interface Family {
  /** The organiser. */
  alex: SyncDevice;
  /** Another adult. */
  sam: SyncDevice;
  childId: string;
}

export async function newFamily(server: { url: string }, { pro = true } = {}): Promise<Family> {
  const alex = new SyncDevice(await newOrganiser(server, { pro }));
  const samAsUser = await newAdult(server, alex.user);
  const child = newChild();
  await alex.save(child);
  return { alex, sam: await SyncDevice.of(samAsUser), childId: child.id };
}
