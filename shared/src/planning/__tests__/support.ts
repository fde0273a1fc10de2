import type { RowEdit } from '../../model';
import type { HouseholdView } from '../../rows';
import type { Zone } from '../../time';
import { viewAfter, type Wording } from '..';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const clock = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);

export function plainWords(zone: Zone, name: string | null = null): Wording {
  return {
    zone,
    name,
    time: clock,
    day: (date) => date.slice(5),
    weekday: (weekday) => WEEKDAYS[weekday] ?? '',
    duration: (minutes) => `${minutes} min`,
  };
}

export function writingAt(now: number) {
  let serial = 0;
  return { now, viewerId: 'ana', newId: () => `new${++serial}` };
}

/** A task as it is once the edits are saved, with that view. */
export function after(view: HouseholdView, edits: readonly RowEdit[], taskId: string) {
  const edited = viewAfter(view, edits);
  const task = edited.rows.get('task', taskId);
  if (!task) throw new Error(`${taskId} is gone.`);
  return { view: edited, task };
}
