import {
  EVERY_DATE,
  dayPlanIdOf,
  dutyIdOf,
  itemIdOf,
  occurrenceIdOf,
  onDates,
  placePairIdOf,
  rowWithDefaults,
  timed,
  type DutyKind,
  type EntityName,
  type ItemRef,
  type Row,
  type RowFields,
} from '../../model';
import { indexedRows, viewOf, type HouseholdView, type RowLists } from '../../rows';
import { readWallTime, spanOfDates, writeWallTime, zoneNamed, type Span, type Zone } from '../../time';
import { agendaOf } from '../agenda';

/** A Monday. */
export const TODAY = '2027-05-10';

/** Test data: the adults `ana` and `ben` and the children `kit` and `liv`. A bare time is on TODAY. */
export class TestHousehold {
  readonly lists: { [Entity in EntityName]?: Row<Entity>[] } = {};
  readonly zone: Zone;
  private serial = 0;

  constructor({ timeZone = 'Europe/London', isPro = true } = {}) {
    this.zone = zoneNamed(timeZone);
    this.add('household', 'home', { name: 'Test', timeZone, country: 'GB', createdAt: 0 });
    this.add('entitlement', 'ana', { isPro });
    this.member('ana', 'organiser').member('ben', 'adult').member('kit', 'child').member('liv', 'child');
  }

  add<Entity extends EntityName>(entity: Entity, id: string, fields: RowFields<Entity>): Row<Entity> {
    const row = rowWithDefaults(entity, id, fields);
    ((this.lists[entity] ??= []) as Row<Entity>[]).push(row);
    return row;
  }

  member(id: string, role: Row<'member'>['role']): this {
    const displayName = id.charAt(0).toUpperCase() + id.slice(1);
    this.add('member', id, { displayName, role, userId: role === 'child' ? null : id, createdAt: 0 });
    return this;
  }

  get view(): HouseholdView {
    return viewOf(indexedRows(this.lists as RowLists), 0);
  }

  /** `09:00`, `05-11T09:00` or `2027-05-11T09:00`. */
  at(time: string): number {
    return readWallTime(this.zone, `${TODAY}T`.slice(0, 16 - time.length) + time);
  }

  span(start: string, end: string): Span {
    return { start: this.at(start), end: this.at(end) };
  }

  day(date = TODAY, count = 1): Span {
    return spanOfDates(this.zone, date, count);
  }

  /** As short as `at` reads it. */
  show(instant: number): string {
    return writeWallTime(this.zone, instant).replace(`${TODAY}T`, '').replace('2027-', '');
  }

  showAll(spans: readonly Span[]): string[] {
    return spans.map(({ start, end }) => `${this.show(start)} ${this.show(end)}`);
  }

  eventIn(span: Span, fields: RowFields<'event'> = {}): Row<'event'> {
    const id = `e${String(++this.serial).padStart(5, '0')}`;
    return this.add('event', id, { memberId: 'ana', title: id, drainScore: 0, ...timed(span), ...fields });
  }

  event(start: string, end: string, fields: RowFields<'event'> = {}): Row<'event'> {
    return this.eventIn(this.span(start, end), fields);
  }

  allDay(startDate: string, endDate: string, fields: RowFields<'event'> = {}): Row<'event'> {
    return this.eventIn(this.day(), { ...onDates(startDate, endDate), ...fields });
  }

  changeDate(event: Row<'event'>, occurrenceKey: string, fields: RowFields<'occurrence'>): void {
    this.add('occurrence', occurrenceIdOf(event.id, occurrenceKey), {
      eventId: event.id,
      occurrenceKey,
      ...fields,
    });
  }

  calendar(id: string, fields: RowFields<'calendar'> = {}): void {
    this.add('calendar', id, { memberId: 'ana', title: id, mode: 'blocking', ...fields });
  }

  duty(event: Row<'event'>, kind: DutyKind, memberId: string | null, fields: RowFields<'duty'> = {}): void {
    const { occurrenceKey = EVERY_DATE } = fields;
    const id = dutyIdOf(event.id, occurrenceKey, kind);
    this.add('duty', id, { eventId: event.id, occurrenceKey, kind, cover: 'adult', memberId, ...fields });
  }

  place(name: string, driveMin: number | null, fields: RowFields<'place'> = {}): this {
    this.add('place', name, { name, driveMin, ...fields });
    return this;
  }

  pair(placeId: string, otherPlaceId: string, minutes: number): this {
    this.add('placePair', placePairIdOf(placeId, otherPlaceId), { placeId, otherPlaceId, minutes });
    return this;
  }

  tripChoice({ id }: Row<'event'>, fields: RowFields<'tripChoice'>): void {
    const ref: ItemRef = { memberId: 'ana', sourceId: id, occurrenceKey: EVERY_DATE, part: 'own', ...fields };
    this.add('tripChoice', itemIdOf(ref), { ...ref, ...fields });
  }

  profile(fields: RowFields<'profile'>, window?: [number, number]): this {
    const windows =
      window && Array.from({ length: 7 }, () => ({ start: window[0] * 60, end: window[1] * 60 }));
    this.add('profile', 'ana', { ...(windows && { windows }), ...fields });
    return this;
  }

  dayPlan(date: string, fields: RowFields<'dayPlan'>): void {
    this.add('dayPlan', dayPlanIdOf('ana', date), { memberId: 'ana', date, ...fields });
  }

  /** An hour's task for today, unless the fields say otherwise. */
  task(fields: RowFields<'task'> = {}): Row<'task'> {
    const id = `t${++this.serial}`;
    return this.add('task', id, {
      memberId: 'ana',
      title: id,
      deadline: '2027-05-11',
      estimateMin: 60,
      ...fields,
    });
  }

  block(task: Row<'task'>, span: Span, memberId = task.memberId): Row<'block'> {
    return this.add('block', `b${++this.serial}`, {
      taskId: task.id,
      memberId,
      start: span.start,
      end: span.end,
    });
  }

  agenda(memberId = 'ana', date = TODAY) {
    return agendaOf(this.view, memberId, this.day(date));
  }

  trips(memberId = 'ana', date = TODAY): string[] {
    return this.showAll(this.agenda(memberId, date).trips);
  }
}
