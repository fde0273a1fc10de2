import { ESTIMATE_MIN, type RowEdit } from '../model';
import { isChild, membersInOrder, type HouseholdView } from '../rows';
import { latestEndOf } from '../slots';
import {
  changeTask,
  giveTask,
  openPartsOf,
  proposalsOf,
  restoreDismissedTimes,
  rootOf,
  splitIntoSittings,
  type Task,
  type TaskChange,
  type Writing,
} from '../tasks';
import { MINUTES_PER_DAY, dateAt, daysFromTo, shiftDate, type Instant, type LocalDate } from '../time';
import type { Placement } from './layout';
import { describeLimit } from './limitWords';
import { MARK_MIN, namesATime } from './narrowing';
import { planEdits } from './planTasks';
import { placeInOrder } from './scheduleSteps';
import { neighboursOf, storedTimeAhead } from './stepOrder';
import { searchTimes, viewAfter } from './suggestions';
import { capitalised, clockAt, dayAndClockAt, quoted, whose, type Wording } from './wording';

/** A change that has been tried, and gives more times than there are now. */
export interface WayOut {
  kind: 'dueDay' | 'deadline' | 'limit' | 'dismissed' | 'shorter' | 'sittings' | 'steps' | 'adult';
  label: string;
  detail: string;
  edits: RowEdit[];
  /** Set when the edits leave no time to choose: what to say once they are saved. */
  outcome?: string;
}

export interface Shortage {
  cause: string;
  ways: WayOut[];
}

export const LOOK_AHEAD_DAYS = 90;
/** With fewer times than this there is no real choice. */
export const ENOUGH_TIMES = 2;
const SITTINGS = { counts: [2, 3, 4, 6], leastMin: 10 };

/** The least whole number in a range for which a test holds, given that it then holds for all above. */
function leastThat(from: number, to: number, holds: (value: number) => boolean): number | null {
  if (from > to || !holds(to)) return null;
  let [low, high] = [from, to];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return high;
}

function timesFit(count: number): string {
  return count === 1 ? '1 time fits' : `${count} times fit`;
}

/** "today at 10:15, 13:15, Friday at 09:00" */
function startsInWords(placed: readonly Placement[], words: Wording): string {
  const dates = placed.map(({ slot }) => dateAt(words.zone, slot.start));
  return placed
    .map(({ slot }, index) =>
      (dates[index] === dates[index - 1] ? clockAt : dayAndClockAt)(words, slot.start),
    )
    .join(', ');
}

/** Tries changes to a task that has too few times. */
class Trials {
  private readonly now: Instant;
  private readonly found: number;

  constructor(
    private readonly view: HouseholdView,
    private readonly task: Task,
    private readonly writing: Writing,
    private readonly words: Wording,
  ) {
    this.now = writing.now;
    this.found = this.countAfter([]);
  }

  cause(ways: readonly WayOut[]): string {
    const { view, task, now, words, found } = this;
    const has = (kind: WayOut['kind']): boolean => ways.some((way) => way.kind === kind);
    const leaves = found === 0 ? 'no time' : 'only one time';
    if (latestEndOf(view.zone, task) <= now) {
      const isDueToday = task.dueTime === null && task.deadline === dateAt(view.zone, now);
      return isDueToday
        ? 'It is due today, and times are planned before the due day.'
        : 'It needs a new due date.';
    }
    if (has('limit')) return `What you asked for leaves ${leaves} before it is due.`;
    if (has('dismissed')) return `Besides those you passed on, there is ${leaves} before it is due.`;
    if (has('steps')) return `The other steps leave ${leaves} for this one.`;
    if (task.errand && this.countWith({ errand: false }) > found) {
      return `Errands are kept off drained days, which leaves ${leaves}.`;
    }
    if (found > 0) return 'There is room for it only once before it is due.';
    const longest = this.longestFitting(1);
    return longest === null
      ? 'There is no free time for it before it is due.'
      : `${capitalised(whose(words))} longest gap is ${words.duration(longest)}, with buffers and trips allowed for.`;
  }

  dueDay(): WayOut | null {
    const { task, words } = this;
    if (task.dueTime !== null) return null;
    const edits = this.changing({ dueTime: MINUTES_PER_DAY }, rootOf(this.view.rows, task));
    return this.way('dueDay', 'Use the due day too', edits, `by the end of ${words.day(task.deadline)}`);
  }

  /** The first date that gives two times. A named day or hour that stands in its way goes with the old date. */
  deadline(): WayOut | null {
    const { view, task, now, words } = this;
    const today = dateAt(view.zone, now);
    const first = Math.max(0, daysFromTo(today, task.deadline) + 1);
    const named = task.limits.find(namesATime);
    const unnamed = { dueTime: null, limits: task.limits.filter((limit) => !namesATime(limit)) };
    for (const { limits, dueTime } of named ? [task, unnamed] : [task]) {
      const moveTo = (deadline: LocalDate): RowEdit[] => [
        ...this.changing({ deadline, dueTime }, rootOf(view.rows, task)),
        ...this.changing({ limits }),
      ];
      const gives = (days: number): boolean =>
        this.countAfter(moveTo(shiftDate(today, days))) >= ENOUGH_TIMES;
      const days = leastThat(first, first + LOOK_AHEAD_DAYS, gives);
      if (days === null) continue;
      const date = shiftDate(today, days);
      const dropped = named && limits !== task.limits ? `without “${describeLimit(named, words)}”` : '';
      return this.way('deadline', `Make it due ${words.day(date)}`, moveTo(date), dropped);
    }
    return null;
  }

  limits(): WayOut | null {
    const { limits } = this.task;
    for (const limit of [...limits].reverse()) {
      const edits = this.changing({ limits: limits.filter((other) => other !== limit) });
      const way = this.way('limit', `Drop “${describeLimit(limit, this.words)}”`, edits);
      if (way) return way;
    }
    return limits.length > 1 ? this.way('limit', 'Drop all conditions', this.changing({ limits: [] })) : null;
  }

  dismissed(): WayOut | null {
    const { rows } = this.view;
    if (proposalsOf(rows, this.task, 'dismissed').length === 0) return null;
    return this.way('dismissed', 'Look again at times you passed on', restoreDismissedTimes(rows, this.task));
  }

  shorter(): WayOut | null {
    const estimateMin = this.longestFitting(this.found + 1);
    if (estimateMin === null || estimateMin < this.task.estimateMin / 4) return null;
    return this.way(
      'shorter',
      `Shorten it to ${this.words.duration(estimateMin)}`,
      this.changing({ estimateMin }),
    );
  }

  sittings(): WayOut | null {
    const { view, task, writing, words } = this;
    if (this.found > 0 || task.parentId !== null) return null;
    for (const count of SITTINGS.counts) {
      const minutes = Math.ceil(task.estimateMin / count / MARK_MIN) * MARK_MIN;
      if (minutes < SITTINGS.leastMin) break;
      const label = `Split it into ${count} sittings of ${words.duration(minutes)}`;
      const way = this.placing('sittings', label, splitIntoSittings(view, task, { count, minutes }, writing));
      if (way) return { ...way, outcome: `Scheduled in ${count} sittings` };
    }
    return null;
  }

  steps(): WayOut | null {
    const { view, task, now } = this;
    const { earlier, later } = neighboursOf(view.rows, task, storedTimeAhead(view.rows, now));
    if (this.found > 0 || (!earlier && !later)) return null;
    const way = this.placing('steps', 'Find new times for all the steps', []);
    return way && { ...way, outcome: `New times for ${quoted(rootOf(view.rows, task).title)}` };
  }

  adults(viewerId: string): WayOut[] {
    const { view, task, now, words } = this;
    if (task.private || task.parentId !== null || task.memberId !== viewerId) return [];
    const asked = [viewerId, task.givenBy, task.declinedBy];
    return membersInOrder(view.rows).flatMap((member): WayOut[] => {
      if (isChild(member) || asked.includes(member.id)) return [];
      const [slot] = searchTimes(view, { ...task, memberId: member.id }, now).slots;
      if (!slot) return [];
      const edits = giveTask(view.rows, task, viewerId, member.id);
      const name = member.displayName;
      const detail = `Free ${dayAndClockAt(words, slot.start)}`;
      return [{ kind: 'adult', label: `Ask ${name}`, detail, edits, outcome: `Given to ${name}` }];
    });
  }

  private changing(change: TaskChange, task = this.task): RowEdit[] {
    return changeTask(this.view.rows, task, change);
  }

  private countAfter(edits: readonly RowEdit[]): number {
    const view = viewAfter(this.view, edits);
    return searchTimes(view, view.rows.get('task', this.task.id) ?? this.task, this.now).slots.length;
  }

  private countWith(change: TaskChange): number {
    return searchTimes(this.view, { ...this.task, ...change }, this.now).slots.length;
  }

  /** The longest time below the estimate that fits `count` times. */
  private longestFitting(count: number): number | null {
    const top = Math.ceil(this.task.estimateMin / MARK_MIN) * MARK_MIN;
    const fits = (cut: number): boolean => this.countWith({ estimateMin: top - cut * MARK_MIN }) >= count;
    const cut = leastThat(1, (top - ESTIMATE_MIN.least) / MARK_MIN, fits);
    return cut === null ? null : top - cut * MARK_MIN;
  }

  private way(kind: WayOut['kind'], label: string, edits: RowEdit[], note = ''): WayOut | null {
    const count = this.countAfter(edits);
    return count > this.found ? { kind, label, detail: `${timesFit(count)} ${note}`.trim(), edits } : null;
  }

  private placing(kind: WayOut['kind'], label: string, first: RowEdit[]): WayOut | null {
    const view = viewAfter(this.view, first);
    const placed = placeInOrder(view, openPartsOf(view.rows, rootOf(view.rows, this.task)), this.now);
    if (!Array.isArray(placed)) return null;
    const detail = capitalised(startsInWords(placed, this.words));
    return { kind, label, detail, edits: [...first, ...planEdits(view.rows, placed, this.now)] };
  }
}

/** Why a task has fewer than two times, and only such ways out as would work. The task must be among the rows. */
export function shortageOf(
  view: HouseholdView,
  task: Task,
  asker: Writing & { viewerId: string },
  words: Wording,
): Shortage {
  const trials = new Trials(view, task, asker, words);
  const tried = [
    trials.limits(),
    trials.dismissed(),
    trials.steps(),
    trials.dueDay(),
    trials.deadline(),
    trials.shorter(),
    trials.sittings(),
    ...trials.adults(asker.viewerId),
  ];
  const ways = tried.filter((way) => way !== null);
  return { cause: trials.cause(ways), ways };
}
