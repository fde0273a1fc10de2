import { readLength } from '../duration';
import { phrase, type Sentence, type Stretch } from '../sentence';
import type { Today } from './calendarDates';
import { readClockRange } from './clock';
import { readDays, readWithin } from './days';
import { isAboutTime, opensClause } from './isAboutTime';
import { readMoment, type Moment } from './moment';

/** How a task stands to a time. */
export type Relation =
  'by' | 'before' | 'after' | 'from' | 'notAfter' | 'not' | 'only' | 'every' | 'for' | 'at';

/** Words about time, such as "not before 10 on Friday", and how the task stands to that time. */
export interface TimePhrase extends Moment, Stretch {
  relation: Relation;
}

const MUST_BE =
  '(?:(?:it|this|that|which|they) )?(?:(?:needs?|has|have|got) to|must|should) be (?:done|in|finished|ready|sent|paid|back|there)|(?:(?:it|this) )?needs (?:doing|it)|(?:i )?need (?:it|this|them)(?: done)?|to be done|get it done';
const ITS = "(?:(?:it's|its|it is|that's|which is|they're|they are|is|are) )?";
const RELATIONS: readonly (readonly [RegExp, Relation])[] = [
  [
    phrase(
      '(?:but )?(?:not (?:before|until|earlier than)|no (?:earlier|sooner) than)|(?:starting|beginning)(?: from)?|on or after',
    ),
    'from',
  ],
  [phrase('(?:but )?(?:not after|nothing after)'), 'notAfter'],
  [
    phrase(
      `(?:(?:${MUST_BE}) )?(?:by|(?:(?:i|we) have |i've got |i have got )?until|no later than|not later than|on or before)|${ITS}due(?: date)?(?: is| by| :| back| in(?! \\d| an? ))*|(?:the |with a )?deadline(?: is| of| :)?`,
    ),
    'by',
  ],
  [phrase(`(?:(?:${MUST_BE}|${ITS}due) )?(?:before|prior to|ahead of|earlier than)`), 'before'],
  [
    phrase(
      "(?:but |just )?(?:not|no|never|except(?: for)?|apart from|other than|avoid(?:ing)?|skip|(?:any ?day|any ?time|anything) (?:but|except)|(?:i )?(?:can't|cant|cannot) (?:do|make)(?: it)?|(?:i'm |im |i am )(?:busy|away|out|not free))",
    ),
    'not',
  ],
  [phrase('after|later than'), 'after'],
  [phrase('only|just'), 'only'],
  [phrase('(?:every|each)(?: other| single)?'), 'every'],
  [phrase('for'), 'for'],
  [phrase('from'), 'from'],
];
const SOFTENER = phrase(
  '(?: ?(?:but|ideally|preferably|maybe|perhaps|probably|some ?time|any ?time|at some point|later(?: on)?(?= today| tomorrow)|only(?= after| before)|(?:do|doing) (?:it|this)|how about|what about|try(?= tomorrow| next)|make it))+',
);
const UP_TO = phrase('to|-|and|until|through');
const SPAN_CUE = phrase('between|from');
const AHEAD = phrase('(?:(within)|in|after)(?: the next)?(?: about| around)?');
const FROM_NOW = phrase('from now|time');
const AFTERWORD = phrase(
  "(only)|(at the (?:very )?latest|latest)|(onwards?|or later)|((?:is no good|doesn't work|won't work|(?:is|are) (?:out|bad)))|sharp|or so|if possible|ideally|instead|(?:would be|is|are|works?) (?:best|better|good|fine)|some ?time|at some point",
);
/** "Fit in an hour" and "done in an hour" say how long, not when. */
const TAKES_A_LENGTH = /^(?:done|fit|squeeze|pencil|put|slot|book|block|schedule)$/;
const VISIT_VERB = /^(?:stop|drop|swing|pop|come|pass)$/;
const ONWARDS = /(?!from )|from .{1,30} onwards? /y;
/** In the order of the groups of AFTERWORD. */
const AFTERWORD_RELATIONS = ['only', 'by', 'from', 'not'] as const;

function readDaySpan(sentence: Sentence, from: number, given: Today): Omit<TimePhrase, 'from'> | null {
  const cue = sentence.matchAt(SPAN_CUE, from);
  const first = cue && readDays(sentence, cue.to, given);
  const link = first && sentence.matchAt(UP_TO, first.to);
  const last = link && readDays(sentence, link.to, given);
  if (!first || !last || /^(?:move|change|swap|switch|reschedule) /.test(sentence.plain)) return null;
  const wraps = last.meaning.weekdays !== undefined && last.meaning.last < first.meaning.first;
  const days = { first: first.meaning.first, last: last.meaning.last + (wraps ? 7 : 0) };
  return { relation: 'at', days, otherDays: [], to: last.to };
}

function readCountdown(sentence: Sentence, from: number, given: Today): Omit<TimePhrase, 'from'> | null {
  const within = readWithin(sentence, from, given);
  if (within) return { relation: 'by', days: within.meaning, otherDays: [], to: within.to };
  const cue = sentence.matchAt(AHEAD, from);
  const length = readLength(sentence, cue?.to ?? from);
  const fromNow = length && sentence.matchAt(FROM_NOW, length.to);
  if (!length || !(cue ?? fromNow) || TAKES_A_LENGTH.test(sentence.wordBefore(from))) return null;
  const isLimit = cue?.groups[0] !== undefined || sentence.plain.startsWith('in the next', from);
  return {
    relation: isLimit ? 'by' : 'at',
    minutesAhead: length.meaning,
    otherDays: [],
    to: fromNow?.to ?? length.to,
  };
}

function readRelation(sentence: Sentence, from: number): { relation: Relation; to: number } {
  for (const [pattern, relation] of RELATIONS) {
    const found = sentence.matchAt(pattern, from);
    if (found && !(relation === 'by' && VISIT_VERB.test(sentence.wordBefore(from))))
      return { relation, to: found.to };
  }
  return { relation: 'at', to: from };
}

function readRelatedMoment(sentence: Sentence, from: number, start: number, given: Today): TimePhrase | null {
  const { relation, to } = readClockRange(sentence, start)
    ? { relation: 'at' as const, to: start }
    : readRelation(sentence, start);
  // "The photos from Saturday" sets no start.
  if (relation === 'from' && !opensClause(sentence, from) && !sentence.matchAt(ONWARDS, start)) return null;
  const moment = readMoment(sentence, to, given);
  if (!moment) return null;
  const afterword = sentence.matchAt(AFTERWORD, moment.to);
  const hinted = relation === 'for';
  if (!afterword && !isAboutTime(sentence, moment, { from, governed: relation !== 'at' && !hinted, hinted }))
    return null;
  const changed = AFTERWORD_RELATIONS.find((_, index) => afterword?.groups[index] !== undefined);
  const keepsOwn = changed === undefined || (changed === 'only' && relation !== 'at');
  return { ...moment, relation: keepsOwn ? relation : changed, from, to: afterword?.to ?? moment.to };
}

function readPhrase(sentence: Sentence, from: number, given: Today): TimePhrase | null {
  const start = sentence.matchAt(SOFTENER, from)?.to ?? from;
  const counted = readDaySpan(sentence, start, given) ?? readCountdown(sentence, start, given);
  if (counted) return { ...counted, from };
  const { relation, to } = readRelation(sentence, start);
  const dueIn = relation === 'by' && readCountdown(sentence, to, given);
  return dueIn ? { ...dueIn, relation, from } : readRelatedMoment(sentence, from, start, given);
}

/** Every phrase about time, in order. None is taken yet, because some turn out to belong to the title. */
export function findTimePhrases(sentence: Sentence, given: Today): TimePhrase[] {
  const phrases: TimePhrase[] = [];
  for (let from = 0; from < sentence.plain.length;) {
    const found = readPhrase(sentence, from, given);
    if (found) phrases.push(found);
    from = found?.to ?? sentence.wordAfter(from);
  }
  return phrases;
}
