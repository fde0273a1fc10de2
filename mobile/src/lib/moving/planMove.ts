import { isSynced, moveOccurrence } from '@family-calendar/shared/events';
import type { RowEdit } from '@family-calendar/shared/model';
import { mayChangeSource } from '@family-calendar/shared/places';
import { describeEventProblem, whyRefused } from '@family-calendar/shared/planning';
import { checkEvent, type EventProblem, type Item } from '@family-calendar/shared/schedule';
import { moveBlock } from '@family-calendar/shared/tasks';
import type { Instant } from '@family-calendar/shared/time';
import type { MyHousehold } from '../../store/state';
import { wordingFor } from '../format';

export interface Move {
  /** Not to be saved when there is a refusal. */
  edits: RowEdit[];
  refusal: string | null;
  warning: string | null;
}

export function problemInWords(view: MyHousehold, problem: EventProblem, now: Instant): string {
  return describeEventProblem(
    problem,
    wordingFor(view, problem.kind === 'past' ? view.me.id : problem.memberId, now),
  );
}

/** Why the item cannot be moved to any time, or null when it can be. */
export function whyFixed({ rows, me }: MyHousehold, item: Item): string | null {
  if (item.kind === 'duty') return 'This follows its event. Move the event instead.';
  if (!mayChangeSource(rows, me, item)) return 'Only its owner can move this.';
  if (item.kind === 'task') return item.done ? 'This task is done.' : null;
  if (isSynced(item.occurrence.event)) return 'This comes from a connected calendar. Move it there.';
  return item.allDay ? 'Edit an all-day event to change its dates.' : null;
}

/** Moves a task block, or one date of an event, keeping its length. */
export function planMove(view: MyHousehold, item: Item, start: Instant, now: Instant): Move {
  const fixed = whyFixed(view, item);
  if (fixed !== null) return { edits: [], refusal: fixed, warning: null };
  const span = { start, end: start + item.end - item.start };
  if (item.kind === 'task') {
    const refusal = whyRefused(view, item.task, span, now, wordingFor(view, item.task.memberId, now));
    return { edits: moveBlock(item.block, span, now), refusal, warning: null };
  }
  const edits = moveOccurrence(item.occurrence, span);
  const { blocker, warnings } = checkEvent(
    view,
    edits,
    { eventId: item.ref.sourceId, occurrenceKey: item.ref.occurrenceKey },
    now,
  );
  const inWords = (problem?: EventProblem | null): string | null =>
    problem ? problemInWords(view, problem, now) : null;
  return { edits, refusal: inWords(blocker), warning: inWords(warnings[0]) };
}
