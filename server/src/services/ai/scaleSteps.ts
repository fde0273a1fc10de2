import { isErrand } from '@family-calendar/shared/language';
import { ESTIMATE_MIN } from '@family-calendar/shared/model';
import type { ProposedStep } from '@family-calendar/shared/protocol';
import type { PlaybookStep } from './playbooks';

const UNIT = ESTIMATE_MIN.least;
const LONGEST_SITTING_MIN = 60;

/** Joins the two shortest neighbours until the steps fit. The easy first step stays alone. */
function joinedDownTo(most: number, steps: readonly PlaybookStep[]): readonly PlaybookStep[] {
  if (steps.length <= most) return steps;
  const pairs = steps.slice(1, -1).map(([title, minutes], index) => {
    const [nextTitle = '', nextMinutes = 0] = steps[index + 2] ?? [];
    return { at: index + 1, joined: [`${title}. ${nextTitle}`, minutes + nextMinutes] as const };
  });
  const { at, joined } = pairs.reduce((best, pair) => (pair.joined[1] < best.joined[1] ? pair : best));
  return joinedDownTo(most, [...steps.slice(0, at), joined, ...steps.slice(at + 2)]);
}

/** Hands out five minutes at a time to the step that is furthest below its share. Short steps are short at any size. */
function shared(steps: readonly PlaybookStep[], totalMin: number): ProposedStep[] {
  const growing = steps.map(([title, usual], index) => ({
    title,
    usual,
    estimateMin: UNIT,
    grows: index > 0 && (usual > UNIT || steps.length === 2),
  }));
  for (let left = totalMin - UNIT * steps.length; left > 0; left -= UNIT) {
    const neediest = growing
      .filter(({ grows }) => grows)
      .reduce((best, step) => (step.estimateMin / step.usual < best.estimateMin / best.usual ? step : best));
    neediest.estimateMin += Math.min(UNIT, left);
  }
  return growing.map(({ title, estimateMin }) => ({ title, estimateMin }));
}

function inSittings({ title, estimateMin }: ProposedStep): ProposedStep[] {
  const count = Math.ceil(estimateMin / LONGEST_SITTING_MIN);
  // Splitting an errand would double its trips.
  if (count === 1 || isErrand(title)) return [{ title, estimateMin }];
  const endOf = (sitting: number): number =>
    sitting === count ? estimateMin : Math.ceil((estimateMin * sitting) / count / UNIT) * UNIT;
  return Array.from({ length: count }, (_, index) => ({
    title: `${title} (${index + 1} of ${count})`,
    estimateMin: endOf(index + 1) - endOf(index),
  }));
}

/** Steps of at least 5 minutes that add up to `totalMin`, or to 10 if that is less. */
export function scaleSteps(steps: readonly PlaybookStep[], totalMin: number): ProposedStep[] {
  const fitting = joinedDownTo(Math.max(2, Math.floor(totalMin / UNIT)), steps);
  return shared(fitting, totalMin).flatMap(inSittings);
}
