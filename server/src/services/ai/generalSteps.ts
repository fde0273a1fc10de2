import { canBeDoneAnywhere, isErrand } from '@family-calendar/shared/language';
import type { PlaybookStep } from './playbooks';

const NAME_LENGTH = 80;

/** Each step names its task, because it is seen alone in Up Next. */
function about(title: string, steps: readonly PlaybookStep[]): PlaybookStep[] {
  const letters = [...title];
  const name = letters.length > NAME_LENGTH ? `${letters.slice(0, NAME_LENGTH).join('').trim()}…` : title;
  return steps.map(([step, minutes]) => [`${name}: ${step}`, minutes]);
}

/** For a task too short to hold more than a start and a finish. */
export function shortSteps(title: string): PlaybookStep[] {
  return about(title, [
    ['get out what you need', 5],
    ['do it', 5],
  ]);
}

/** The method for a job with no playbook: make starting trivial, do a rough version, then finish. */
export function generalSteps(title: string): PlaybookStep[] {
  if (canBeDoneAnywhere(title)) {
    return about(title, [
      ['find the number or address', 5],
      ['jot down what you want to say', 5],
      ['get in touch', 15],
      ['note what happens next', 5],
    ]);
  }
  if (isErrand(title)) {
    return about(title, [
      ['check where to go and when it is open', 5],
      ['put what you need by the door', 5],
      ['go and do it', 30],
      ['put things away and keep the receipt', 5],
    ]);
  }
  return about(title, [
    ['write one line on what "done" looks like', 5],
    ['get out what you need', 5],
    ['do the easiest part', 15],
    ['do the main part, roughly', 30],
    ['finish off and put things away', 10],
  ]);
}
