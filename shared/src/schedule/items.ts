import { EVERY_DATE, dutyKind, itemIdOf, type ItemRef, type Row } from '../model';
import { isChild, ownerIdOf, type HouseholdView } from '../rows';
import { HOUR, MINUTE, type Instant, type Span } from '../time';
import { childrenAt, dutyRowsOf, dutySpan, dutyTitle, holderOf, isOuting } from './duties';
import { isAtHome } from './locations';
import { fallsIn, gatherOccurrences } from './occurrences';
import { PlaceBook, type TripWishes } from './places';
import type { DutyItem, EventItem, Item, Occurrence, Stop, TaskItem } from './types';

/** An order that is the same on every device. */
export function inItemOrder(a: Item, b: Item): number {
  return a.start - b.start || a.end - b.end || (a.id < b.id ? -1 : 1);
}

function leavingTime({ start, end }: Span, wishes: TripWishes | null): Instant {
  return Math.max(start, end - (wishes?.leaveEarlyMin ?? 0) * MINUTE);
}

/** Turns rows into members' items. It remembers what it has read, so it lasts for one derivation. */
export class ItemReader {
  readonly places: PlaceBook;
  private readonly childIds: readonly string[];
  private readonly hasTripChoices: boolean;

  constructor(readonly view: HouseholdView) {
    this.places = new PlaceBook(view.rows);
    this.childIds = view.rows
      .all('member')
      .filter(isChild)
      .map(({ id }) => id);
    this.hasTripChoices = view.rows.all('tripChoice').length > 0;
  }

  /** Each member's items that overlap the span, in order. */
  itemsIn(memberIds: readonly string[], span: Span): Map<string, Item[]> {
    const { rows } = this.view;
    const byMember = new Map(memberIds.map((id): [string, Item[]] => [id, []]));
    const keep = (item: Item): void => {
      if (fallsIn(item, span)) byMember.get(item.ref.memberId)?.push(item);
    };
    const isChildId = (id: string): boolean => this.childIds.includes(id);
    const matters = (id: string): boolean => byMember.has(id) || isChildId(id);
    const isWanted = (event: Row<'event'>): boolean =>
      matters(ownerIdOf(rows, event)) || event.attendeeIds.some(matters);

    // A duty lies just outside its event.
    const around = { start: span.start - HOUR, end: span.end + HOUR };
    for (const occurrence of gatherOccurrences(this.view, around, isWanted)) {
      for (const id of occurrence.memberIds) if (byMember.has(id)) keep(this.eventItem(occurrence, id));
      if (occurrence.memberIds.some(isChildId)) this.dutyItems(occurrence, memberIds).forEach(keep);
    }
    for (const block of rows.near('block', span)) {
      const item = byMember.has(block.memberId) && fallsIn(block, span) ? this.storedBlockItem(block) : null;
      if (item) keep(item);
    }
    byMember.forEach((items) => items.sort(inItemOrder));
    return byMember;
  }

  itemsOf(memberId: string, span: Span): Item[] {
    return this.itemsIn([memberId], span).get(memberId) ?? [];
  }

  /** Null when its task is gone or has passed to someone else. */
  storedBlockItem(block: Row<'block'>): TaskItem | null {
    const { rows } = this.view;
    const task = rows.get('task', block.taskId);
    if (task?.memberId !== block.memberId || (task.parentId !== null && !rows.get('task', task.parentId)))
      return null;
    return this.blockItem(task, block);
  }

  blockItem(task: Row<'task'>, block: Row<'block'>): TaskItem {
    const ref: ItemRef = {
      memberId: block.memberId,
      sourceId: block.id,
      occurrenceKey: EVERY_DATE,
      part: 'own',
    };
    const wishes = this.wishesFor(ref);
    // A task that was done ahead of its block gives the time back.
    const blocking = task.doneAt === null || task.doneAt > block.start;
    return {
      id: itemIdOf(ref),
      ref,
      kind: 'task',
      title: task.title,
      start: block.start,
      end: block.end,
      allDay: false,
      location: task.location || null,
      blocking,
      redacted: task.redacted,
      done: task.doneAt !== null,
      stop:
        blocking && !this.childIds.includes(ref.memberId)
          ? this.places.stopOf(task, ref.memberId, wishes)
          : null,
      atHome: isAtHome(task),
      leavesAt: leavingTime(block, wishes),
      occurrence: null,
      duty: null,
      task,
      block,
    };
  }

  eventItem(occurrence: Occurrence, memberId: string): EventItem {
    const { event, occurrenceKey, location, blocking } = occurrence;
    const ref: ItemRef = { memberId, sourceId: event.id, occurrenceKey, part: 'own' };
    const wishes = this.wishesFor(ref);
    return {
      id: itemIdOf(ref),
      ref,
      kind: 'event',
      title: occurrence.title,
      start: occurrence.start,
      end: occurrence.end,
      allDay: occurrence.dates !== null,
      location,
      blocking,
      redacted: event.redacted,
      done: false,
      stop: this.stopAt(occurrence, memberId, wishes),
      atHome: isAtHome(occurrence),
      leavesAt: leavingTime(occurrence, wishes),
      occurrence,
      duty: null,
      task: null,
      block: null,
    };
  }

  /** The duties at an occurrence that are on these members' days. Without Pro, only agreed ones are. */
  dutyItems(occurrence: Occurrence, memberIds: readonly string[]): DutyItem[] {
    const { rows, isPro } = this.view;
    const items: DutyItem[] = [];
    const children = childrenAt(rows, occurrence);
    if (children.length === 0 || !isOuting(this.view, this.places, occurrence)) return items;
    const { event, occurrenceKey } = occurrence;
    const duties = dutyRowsOf(rows, occurrence);
    for (const kind of dutyKind.options) {
      const row = duties[kind];
      const memberId = holderOf(rows, row);
      if (row === null || memberId === null || !memberIds.includes(memberId)) continue;
      if (!isPro && row.state !== 'agreed') continue;
      const ref: ItemRef = { memberId, sourceId: event.id, occurrenceKey, part: kind };
      const wishes = this.wishesFor(ref);
      const span = dutySpan(occurrence, kind);
      items.push({
        id: itemIdOf(ref),
        ref,
        kind: 'duty',
        title: dutyTitle(children, occurrence.title, kind),
        start: span.start,
        end: span.end,
        allDay: false,
        location: occurrence.location,
        blocking: true,
        redacted: event.redacted,
        done: false,
        stop: this.stopAt(occurrence, memberId, wishes),
        atHome: false,
        leavesAt: leavingTime(span, wishes),
        occurrence,
        duty: { kind, row, state: row.state === 'asked' ? 'asked' : 'agreed', movedIntoClash: false },
        task: null,
        block: null,
      });
    }
    return items;
  }

  private stopAt(occurrence: Occurrence, memberId: string, wishes: TripWishes | null): Stop | null {
    const { blocking, dates, noTravel } = occurrence;
    const travels = blocking && dates === null && !noTravel && !this.childIds.includes(memberId);
    return travels ? this.places.stopOf(occurrence, memberId, wishes) : null;
  }

  private wishesFor(ref: ItemRef): TripWishes | null {
    if (!this.hasTripChoices) return null;
    const { rows, isPro } = this.view;
    const own = rows.get('tripChoice', itemIdOf(ref));
    const series = rows.get('tripChoice', itemIdOf({ ...ref, occurrenceKey: EVERY_DATE }));
    if (!own && !series) return null;
    return {
      minutes: own?.minutes ?? series?.minutes ?? null,
      mode: own?.mode ?? series?.mode ?? null,
      route: isPro ? (own?.route ?? series?.route ?? null) : null,
      leaveEarlyMin: isPro ? (own?.leaveEarlyMin ?? series?.leaveEarlyMin ?? null) : null,
    };
  }
}
