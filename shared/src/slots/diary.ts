import { dayPlanIdOf, type Row } from '../model';
import { profileOf, type HouseholdView } from '../rows';
import {
  ItemReader,
  drainAmong,
  inItemOrder,
  influenceMin,
  type DayDrain,
  type Item,
  type TaskItem,
} from '../schedule';
import {
  DAY,
  MINUTE,
  dateOfDay,
  dayAt,
  instantOnDay,
  weekdayOfDay,
  type DayNumber,
  type LocalDate,
  type Span,
  type WallMinutes,
} from '../time';
import { hoursOnDay } from './hours';
import type { Task } from './types';

/** One date of a member's time, from midnight to midnight. */
export interface DiaryDay extends Span {
  day: DayNumber;
  date: LocalDate;
  /** The working window that opens on this date; null on a day off or away. */
  window: Span | null;
  away: boolean;
  /** The peak and low hours that begin on this date. */
  peak: Span;
  low: Span;
  /** The blocking items that overlap it, in order. */
  items: readonly Item[];
  drain: DayDrain;
  /** How far its stops can affect other items, in minutes; 0 with no stop. */
  influenceMin: number;
}

const SEARCH_FIRST_READ_DAYS = 6;
/** A day and its two neighbours. */
const CHECK_FIRST_READ_DAYS = 3;
const LONGEST_READ_DAYS = 96;

/** Reads the rows only for the days that are asked for, in ever longer runs as a search goes on. */
class StoredDays {
  readonly reader: ItemReader;
  readonly profile: Row<'profile'>;
  private readonly days = new Map<DayNumber, DiaryDay>();

  constructor(
    readonly view: HouseholdView,
    readonly memberId: string,
    private readonly withoutTaskIds: readonly string[],
    private readDays: number,
  ) {
    this.reader = new ItemReader(view);
    this.profile = profileOf(view.rows, memberId);
  }

  dayOf(day: DayNumber): DiaryDay {
    const known = this.days.get(day);
    if (known) return known;
    const first = this.days.has(day - 1) ? day : day - 1;
    let end = day + 1;
    while (end < first + this.readDays && !this.days.has(end)) end++;
    this.readDays = Math.min(2 * this.readDays, LONGEST_READ_DAYS);
    this.read(first, end);
    return this.dayOf(day);
  }

  private read(first: DayNumber, end: DayNumber): void {
    const { zone } = this.view;
    const span = { start: instantOnDay(zone, first, 0), end: instantOnDay(zone, end, 0) };
    const items = this.reader
      .itemsOf(this.memberId, span)
      .filter(({ blocking, task }) => blocking && (task === null || !this.withoutTaskIds.includes(task.id)));
    let next = 0;
    let today: Item[] = [];
    for (let day = first, midnight = span.start; day < end; day++) {
      today = today.filter((item) => item.end > midnight);
      midnight = instantOnDay(zone, day + 1, 0);
      for (let item = items[next]; item && item.start < midnight; item = items[++next]) today.push(item);
      this.days.set(day, this.dayWith(day, today));
    }
  }

  dayWith(day: DayNumber, items: readonly Item[]): DiaryDay {
    const { view, memberId, profile } = this;
    const date = dateOfDay(day);
    const start = instantOnDay(view.zone, day, 0);
    const end = instantOnDay(view.zone, day + 1, 0);
    const plan = view.rows.get('dayPlan', dayPlanIdOf(memberId, date));
    const away = plan?.away ?? false;
    const hours = away ? null : (plan?.window ?? profile.windows[weekdayOfDay(day)]);
    // Within a day of 24 hours, wall time is elapsed time and the zone need not be asked.
    const spanOf = (from: WallMinutes, to: WallMinutes): Span =>
      end - start === DAY && from < to
        ? { start: start + from * MINUTE, end: start + to * MINUTE }
        : hoursOnDay(view.zone, day, { start: from, end: to });
    let influence = 0;
    for (const { stop } of items)
      if (stop) influence = Math.max(influence, influenceMin(stop, this.reader.places));
    return {
      day,
      date,
      start,
      end,
      window: hours ? spanOf(hours.start, hours.end) : null,
      away,
      peak: spanOf(profile.peakStart, profile.peakEnd),
      low: spanOf(profile.lowStart, profile.lowEnd),
      items,
      drain: drainAmong(view, memberId, { start, end, date }, items),
      influenceMin: influence,
    };
  }
}

/** One member's time as slot searches read it. Reuse it for many tasks, but not after the rows change. */
export class Diary {
  readonly view: HouseholdView;
  readonly memberId: string;
  readonly profile: Row<'profile'>;
  readonly reader: ItemReader;

  constructor(
    private readonly stored: StoredDays,
    private readonly changed: ReadonlyMap<DayNumber, DiaryDay>,
  ) {
    this.view = stored.view;
    this.memberId = stored.memberId;
    this.profile = stored.profile;
    this.reader = stored.reader;
  }

  dayOf(day: DayNumber): DiaryDay {
    return this.changed.get(day) ?? this.stored.dayOf(day);
  }

  /** The blocking items that touch a span, in order, without one task's blocks. `near` is a day of the span. */
  itemsIn(span: Span, near: DiaryDay, withoutTaskId: string): Item[] {
    const found: Item[] = [];
    let day = near;
    while (day.start > span.start) day = this.dayOf(day.day - 1);
    for (let seenBefore = -Infinity; ; day = this.dayOf(day.day + 1)) {
      for (const item of day.items) {
        if (item.start >= span.end) return found;
        if (item.end >= span.start && item.start >= seenBefore && item.task?.id !== withoutTaskId)
          found.push(item);
      }
      if (day.end >= span.end) return found;
      seenBefore = day.end;
    }
  }

  /** The minutes of task blocks that start on a day. */
  taskMinutesOn(dayNumber: DayNumber): number {
    const day = this.dayOf(dayNumber);
    let total = 0;
    for (const { kind, start, end } of day.items)
      if (kind === 'task' && start >= day.start) total += end - start;
    return total / MINUTE;
  }

  /** The task as an item at a time. A block that it already has lends its id, and so its trip choices. */
  itemFor(task: Task, { start, end }: Span): TaskItem {
    const { memberId } = this;
    const [id = task.id] = this.view.rows
      .under('block', task.id)
      .filter((block) => block.memberId === memberId)
      .map((block) => block.id)
      .sort();
    const block = { id, deleted: false, taskId: task.id, memberId, start, end, acceptedAt: start };
    return this.reader.blockItem(task.doneAt === null ? task : { ...task, doneAt: null }, block);
  }

  /** A diary that also holds a tentative block. This one stays as it is, so a plan can backtrack. */
  withBlock(task: Task, span: Span): Diary {
    const { zone } = this.view;
    const item = this.itemFor(task, span);
    const changed = new Map(this.changed);
    for (let day = dayAt(zone, span.start); day <= dayAt(zone, span.end - 1); day++) {
      changed.set(day, this.stored.dayWith(day, [...this.dayOf(day).items, item].sort(inItemOrder)));
    }
    return new Diary(this.stored, changed);
  }
}

/** `withoutTaskIds` leaves out the stored blocks of tasks that are being planned afresh. */
export function diaryOf(
  view: HouseholdView,
  memberId: string,
  withoutTaskIds: readonly string[] = [],
): Diary {
  return new Diary(new StoredDays(view, memberId, withoutTaskIds, SEARCH_FIRST_READ_DAYS), new Map());
}

/** For checking one time, which seldom needs more than the days beside it. */
export function shortDiaryOf(view: HouseholdView, memberId: string): Diary {
  return new Diary(new StoredDays(view, memberId, [], CHECK_FIRST_READ_DAYS), new Map());
}
