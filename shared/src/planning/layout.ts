import { checkSlotIn, rankedSlots, slotsByTime, type Diary, type Slot } from '../slots';
import type { Task } from '../tasks';
import { dayAt, type DayNumber, type Instant, type Span } from '../time';
import { searchBounds, storedTimeAhead, type TimeOfStep } from './stepOrder';

export interface Placement {
  task: Task;
  slot: Slot;
}

/** What stays the same while a plan is worked out. */
export interface Ground {
  diary: Diary;
  now: Instant;
  /** The most task minutes on one day. */
  capMin: number;
  /** Tasks whose stored blocks the plan replaces. */
  replacedIds?: readonly string[];
}

/** `best` is by score, on a drained day only when no other will do. `earliest` leaves the most room. */
export type Preference = 'best' | 'earliest';

function changesTrips({ location, placeId }: Task): boolean {
  return location !== null || placeId !== null;
}

/** Some tasks at tentative times. It never changes, so a search can go back to an earlier one. */
export class Layout {
  private constructor(
    private readonly ground: Ground,
    private readonly diary: Diary,
    readonly placements: readonly Placement[],
  ) {}

  static on(ground: Ground): Layout {
    return new Layout(ground, ground.diary, []);
  }

  /** With the task placed; null when it has no valid time. */
  adding(task: Task, preference: Preference): Layout | null {
    if (task.estimateMin > this.ground.capMin) return null;
    if (preference === 'earliest') return this.addingFirst(task, slotsByTime, false);
    return this.addingFirst(task, rankedSlots, true) ?? this.addingFirst(task, rankedSlots, false);
  }

  /** Null when the others' times depend on this task's trips. */
  without(task: Task): Layout | null {
    const rest = this.placements.filter((placement) => placement.task !== task);
    const diary = rest.reduce((sofar, one) => sofar.withBlock(one.task, one.slot), this.ground.diary);
    const layout = new Layout(this.ground, diary, rest);
    return !changesTrips(task) || rest.every((one) => layout.holds(one)) ? layout : null;
  }

  uncapped(): Layout {
    return new Layout({ ...this.ground, capMin: Infinity }, this.diary, this.placements);
  }

  private holds({ task, slot }: Placement): boolean {
    return checkSlotIn(this.diary, task, slot, this.ground.now) === null;
  }

  private readonly timeOf: TimeOfStep = (step) => {
    const { diary, now, replacedIds } = this.ground;
    const planned = this.placements.find(({ task }) => task.id === step.id)?.slot;
    return (
      planned ?? (replacedIds?.includes(step.id) ? undefined : storedTimeAhead(diary.view.rows, now)(step))
    );
  };

  private dayOf({ start }: Span): DayNumber {
    return dayAt(this.diary.view.zone, start);
  }

  private addingFirst(task: Task, search: typeof rankedSlots, sparesDrained: boolean): Layout | null {
    const { diary, ground } = this;
    const bounds = searchBounds(diary.view.rows, task, this.timeOf);
    const isClosed = (day: DayNumber): boolean =>
      diary.taskMinutesOn(day) + task.estimateMin > ground.capMin ||
      (sparesDrained && diary.dayOf(day).drain.drained);
    // Closed days are found as the search reaches them; it then starts again and passes over them whole.
    const closed = new Set(this.placements.map(({ slot }) => this.dayOf(slot)).filter(isClosed));
    searching: for (;;) {
      const avoid = [...bounds.avoid, ...Array.from(closed, (day) => diary.dayOf(day))];
      for (const slot of search(diary, task, ground.now, { ...bounds, avoid })) {
        if (isClosed(this.dayOf(slot))) {
          closed.add(this.dayOf(slot));
          continue searching;
        }
        const next = new Layout(ground, diary.withBlock(task, slot), [...this.placements, { task, slot }]);
        const neighbours = changesTrips(task)
          ? this.placements.filter((one) => this.dayOf(one.slot) === this.dayOf(slot))
          : [];
        if (neighbours.every((one) => next.holds(one))) return next;
      }
      return null;
    }
  }
}
