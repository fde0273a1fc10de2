import type { HouseholdView } from '../rows';
import { checkEvent, type EventProblem, type Occurrence } from '../schedule';
import type { EventSave } from './save';

function keyOf(problem: EventProblem): string {
  if (problem.kind === 'past') return problem.kind;
  const other = 'trip' in problem ? `${problem.trip.item.id} ${problem.trip.shortMin}` : problem.item.id;
  return `${problem.kind} ${problem.memberId} ${other}`;
}

/** The clashes and short trips that a save would add. What was already so is not asked about again. */
export function warningsBeforeSaving(
  view: HouseholdView,
  saving: EventSave,
  before: Occurrence | null,
): EventProblem[] {
  const problemsOf = ({ edits, ...target }: EventSave): EventProblem[] => {
    // With the clock at zero nothing is past, so that cannot hide a clash behind it.
    const { blocker, warnings } = checkEvent(view, edits, target, 0);
    return [...(blocker ? [blocker] : []), ...warnings].filter(
      ({ kind }) => kind !== 'buffer' && kind !== 'past',
    );
  };
  const known = before
    ? problemsOf({ edits: [], eventId: before.event.id, occurrenceKey: before.occurrenceKey }).map(keyOf)
    : [];
  return problemsOf(saving).filter((problem) => !known.includes(keyOf(problem)));
}
