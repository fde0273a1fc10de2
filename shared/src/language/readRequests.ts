import { ESTIMATE_MIN, estimateMinutes, TEXT_LIMITS } from '../model';
import { memberNamed, takeAssignee } from './assignee';
import type { ReadingContext } from './context';
import { EMPTY_DRAFT, REQUEST_TOO_LONG, type TaskDraft } from './draft';
import { takeEstimate } from './duration';
import { takeEnergy } from './energy';
import { takeCourtesies, takeLeadIns, takeListRequest } from './leadIns';
import { takeLocation } from './place';
import { takeAdvanceNotice, takeBackground, takeReminder } from './reminders';
import { Sentence } from './sentence';
import { canBeDoneAnywhere, isErrand } from './taskKind';
import { takeAsides, takeRepeat, titleOf } from './title';
import { takeItemLimits, takeRoutineLimits } from './when/afterItems';
import { MONTH } from './when/calendarDates';
import { takeTiming } from './when/takeTiming';

const ESTIMATE_OUT_OF_RANGE = `A task takes from ${ESTIMATE_MIN.least} to ${ESTIMATE_MIN.most} minutes. Change the time, or split a big job in two.`;
const TITLE_TOO_LONG = `Keep the title to ${TEXT_LIMITS.title} characters. Put each task on its own line.`;
const MOST_LIMITS = 20;
const UNREAD_DATE = new RegExp(
  `\\b(?:by|before|due|until) (?:the )?(?:\\d+[/.]\\d|\\d+\\w* (?:of )?(?:${MONTH})\\b|(?:${MONTH}) \\d)`,
  'i',
);

function noteOn(stranger: string | null, repeats: boolean, isPast: boolean, title: string): string | null {
  if (UNREAD_DATE.test(title)) return 'The date was not understood, so it is still in the title.';
  if (isPast) return 'That time has already passed.';
  if (stranger) return `${stranger} is not in your household, so this task is yours.`;
  return repeats ? 'This plans it once. For something that repeats, add an event.' : null;
}

/** Takes the words that ask for the task and say whose it is. A stranger was to be reminded but is no member. */
function takeOpening(
  sentence: Sentence,
  { members }: ReadingContext,
  isReminder: boolean,
): { memberId: string | null; stranger: string | null } {
  takeCourtesies(sentence);
  const reminded = isReminder ? takeReminder(sentence) : null;
  if (!isReminder) takeListRequest(sentence);
  takeLeadIns(sentence);
  const memberId = reminded === null ? takeAssignee(sentence, members) : memberNamed(reminded, members);
  takeLeadIns(sentence);
  return { memberId, stranger: memberId === null ? reminded : null };
}

function readLine(line: string, context: ReadingContext, hoursOnAnyDay: boolean): TaskDraft {
  const sentence = new Sentence(line);
  const isReminder = takeBackground(sentence);
  const itemLimits = takeItemLimits(sentence, context.itemTitles);
  const { repeats, isPast, ...timing } = takeTiming(sentence, context, {
    forMeansWhen: isReminder,
    hoursOnAnyDay,
  });
  if (isReminder) takeAdvanceNotice(sentence);
  const minutes = takeEstimate(sentence);
  const energy = takeEnergy(sentence);
  const routineLimits = takeRoutineLimits(sentence);
  const repeatsOften = takeRepeat(sentence);
  takeAsides(sentence);
  const { memberId, stranger } = takeOpening(sentence, context, isReminder);
  const location = takeLocation(sentence, context.places);
  const title = titleOf(sentence);

  const estimateMin = estimateMinutes.safeParse(minutes).data ?? null;
  const estimateProblem = minutes !== null && estimateMin === null ? ESTIMATE_OUT_OF_RANGE : null;
  return {
    ...timing,
    title,
    estimateMin,
    energy,
    location,
    memberId,
    errand: location !== null || isErrand(title),
    anywhere: location === null && canBeDoneAnywhere(title),
    limits: [...timing.limits, ...itemLimits, ...routineLimits].slice(0, MOST_LIMITS),
    problem: title.length > TEXT_LIMITS.title ? TITLE_TOO_LONG : estimateProblem,
    note: noteOn(stranger, repeats || repeatsOften, isPast, title),
  };
}

/**
 * One draft for each line that holds a task. Text that is too long gives a single draft
 * with no title and a `problem`.
 */
export function readRequests(text: string, context: ReadingContext): TaskDraft[] {
  if (text.length > TEXT_LIMITS.request) return [{ ...EMPTY_DRAFT, problem: REQUEST_TOO_LONG }];
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => readLine(line, context, false))
    .filter(({ title }) => title !== '');
}

/** Reads a reply to "None fit", such as "not Wednesday, mornings only". The title holds the words that were not understood. */
export function readLimits(text: string, context: ReadingContext): TaskDraft {
  if (text.length > TEXT_LIMITS.request) return { ...EMPTY_DRAFT, problem: REQUEST_TOO_LONG };
  return readLine(text.replace(/[\r\n]+/g, ', '), context, true);
}
