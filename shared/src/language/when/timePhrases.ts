import type { WallHours } from '../../model';
import { readLength } from '../duration';
import { phrase, PUNCTUATION, type Sentence, type Stretch } from '../sentence';
import type { Today } from './calendarDates';
import { readClock, readClockRange, readDayPart, type Clock, type DayPart } from './clock';
import { readDays, readWithin, type Days } from './days';

export type Relation =
  'by' | 'before' | 'after' | 'from' | 'notAfter' | 'not' | 'only' | 'every' | 'for' | 'at';

interface Moment {
  days?: Days;
  /** "Monday or Tuesday": the days after the first. */
  otherDays: Days[];
  clock?: Clock;
  part?: DayPart;
  hours?: WallHours;
  /** "In 20 minutes". */
  minutesAhead?: number;
}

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
      `(?:(?:${MUST_BE}) )?(?:by|until|no later than|not later than|on or before)|${ITS}due(?: date)?(?: is| by| :| back| in(?! \\d| an? ))*|(?:the |with a )?deadline(?: is| of| :)?`,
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
const DAY_CUE = phrase(
  'on(?! today| tomorrow| tonight)|(?:at|over|during)(?= the (?:weekend|end|start|beginning)| weekends)|(?:in|during)(?= [a-z]{3})',
);
const CLOCK_CUE = phrase('(?:at )?(?:about|around|round)|at');
const JOINER = phrase(',|of');
const OR = phrase('(?:, )?(?:or|and|nor)(?: on)?|,|/');
const UP_TO = phrase('to|-|and|until|through');
const SPAN_CUE = phrase('between|from');
const AHEAD = phrase('(?:(within)|in|after)(?: the next)?(?: about| around)?');
const FROM_NOW = phrase('from now|time');
const AFTERWORD = phrase(
  "(only)|(at the (?:very )?latest|latest)|(onwards?|or later)|((?:is no good|doesn't work|won't work|(?:is|are) (?:out|bad)))|sharp|or so|if possible|ideally|instead|(?:would be|is|are|works?) (?:best|better|good|fine)|some ?time|at some point",
);
/** After these, an uncertain phrase such as "Sunday" or "at 10" is not the start of "Sunday roast" or "10 Mill Lane". */
const PHRASE_ENDS = phrase(
  `${PUNCTUATION}|§+|\\d+(?:\\.\\d+)? ?(?:m|h)\\w*|to|for|at|in|on|by|due|before|after|until|and|or|but|so|about|around|that|with|if|when|because|as|is|i|i'\\w+|we|it|it'\\w+|its|please|thanks|not|only|takes?|should|will|needs?|half|an|a|high|low|medium|easy|hard|quick|remind|mornings|afternoons|evenings|maybe|probably|ask|\\d+`,
);
const DESCRIBED_NOUN = phrase(
  'roast|school|lunch|dinner|brunch|club|paper|league|meetings?|class|service|market|shop|party|routine|walk|run|plans?|trip|bag|shift|pills|meds|floor|birthday|grade|anniversary|half|time',
);
const DESCRIBES =
  /^(?:the|my|our|his|her|their|a|an|black|good|easter|last|about|of|to|since|date|game|movie|quiz|parents'?|parent's|open|coffee|\d+)$/;
const VISIT_VERB = /^(?:stop|drop|swing|pop|come|pass)$/;
const DAY_AFTER_CUE = /^(?:by|before|after|from|notAfter|not|every)$/;

/** Adds the day, time or part of the day at `from` that the moment still lacks. */
function extend(
  moment: Moment,
  sentence: Sentence,
  from: number,
  given: Today,
): { to: number; cued: boolean } | null {
  if (!moment.clock && !moment.hours) {
    const cue = sentence.matchAt(CLOCK_CUE, from);
    const range = readClockRange(sentence, cue?.to ?? from);
    if (range) {
      moment.hours = range.meaning;
      return { to: range.to, cued: true };
    }
  }
  if (!moment.days) {
    const cue = sentence.matchAt(DAY_CUE, from);
    const days = readDays(sentence, from, given) ?? (cue && readDays(sentence, cue.to, given));
    if (days) {
      moment.days = days.meaning;
      return { to: days.to, cued: cue !== null };
    }
  }
  const part = moment.part ? null : readDayPart(sentence, from);
  if (part) {
    moment.part = part.meaning;
    return { to: part.to, cued: false };
  }
  if (moment.clock || moment.hours) return null;
  const cue = sentence.matchAt(CLOCK_CUE, from);
  const start = cue?.to ?? from;
  const clock = readLength(sentence, start) ? null : readClock(sentence, start);
  if (!clock) return null;
  const follows = moment.days !== undefined || moment.part !== undefined;
  if (clock.meaning.needsCue && follows && (!cue || countsThings(sentence, clock.to))) return null;
  moment.clock = clock.meaning;
  return { to: clock.to, cued: cue !== null };
}

function countsThings(sentence: Sentence, position: number): boolean {
  return (
    sentence.matchAt(/(?:\w+ )?(?:street|st|road|rd|lane|avenue|ave|drive|close|way) /y, position) !== null
  );
}

function readOtherDays(moment: Moment, sentence: Sentence, from: number, given: Today): number {
  let to = from;
  while (moment.days && moment.otherDays.length < 6) {
    const or = sentence.matchAt(OR, to);
    const other = or && readDays(sentence, or.to, given);
    if (!other || (other.meaning.needsCue && !other.meaning.weekdays)) break;
    moment.otherDays.push(other.meaning);
    to = other.to;
  }
  return to;
}

function readMoment(
  sentence: Sentence,
  from: number,
  given: Today,
): (Moment & { to: number; cued: boolean; pieces: number }) | null {
  const moment: Moment = { otherDays: [] };
  const first = extend(moment, sentence, from, given);
  if (!first) return null;
  let { to } = first;
  for (let pieces = 1; ; pieces++) {
    to = readOtherDays(moment, sentence, to, given);
    const joiner = sentence.matchAt(JOINER, to);
    // A comma joins "Friday, 3pm", but "by Friday, mornings" says two things.
    const afterComma =
      joiner && !readDayPart(sentence, joiner.to) && (!moment.days || !readDays(sentence, joiner.to, given));
    const next = extend(moment, sentence, afterComma ? joiner.to : to, given);
    if (!next) return { ...moment, to, cued: first.cued, pieces };
    to = next.to;
  }
}

function endsThere(sentence: Sentence, position: number): boolean {
  return position === sentence.plain.length || sentence.matchAt(PHRASE_ENDS, position) !== null;
}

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
  if (!length || !(cue ?? fromNow) || sentence.wordBefore(from) === 'done') return null;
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

function isAboutTime(
  sentence: Sentence,
  from: number,
  relation: Relation,
  moment: NonNullable<ReturnType<typeof readMoment>>,
): boolean {
  const { days, clock, part, pieces, to } = moment;
  const cued = moment.cued || DAY_AFTER_CUE.test(relation);
  const before = sentence.wordBefore(from);
  const ends = endsThere(sentence, to);
  const opens = from === 0 || /^(?:§+|me|reminder|[-,;:.(])$/.test(before);
  const ownClause = ends && opens;
  if (relation === 'from' && !opens && !sentence.matchAt(/(?!from )|from .{1,30} onwards? /y, from))
    return false;
  if (
    !cued &&
    relation !== 'for' &&
    DESCRIBES.test(before) &&
    !(ends && (days?.certain || clock) && !/^(?:about|of|to|the|my)$/.test(before))
  ) {
    if (!(pieces > 1 && ends && /^(?:to|\d+)$/.test(before) && days)) return false;
  }
  if (clock?.needsCue && !cued && !days?.certain && !part) return false;
  if (sentence.matchAt(DESCRIBED_NOUN, to) && !days?.certain && !(cued && opens)) return false;
  if (pieces > 1 || moment.hours) return ends || cued || opens || !!days?.certain || !!clock;
  if (clock)
    return clock.needsCue ? cued && (ends || opens) && !countsThings(sentence, to) : ends || cued || opens;
  if (part) return part.certain || (ends && (cued || opens || part.anyDay || relation === 'only'));
  if (days?.needsCue)
    return cued
      ? ends || opens
      : ownClause && from > 0
        ? true
        : !!days.weekdays && ends && !days.anyWeek && before !== '';
  return !!days?.certain || ends || opens || (cued && !!days?.weekdays);
}

function readPhrase(sentence: Sentence, from: number, given: Today): TimePhrase | null {
  const start = sentence.matchAt(SOFTENER, from)?.to ?? from;
  const { relation, to: afterRelation } = readRelation(sentence, start);
  const counted =
    readDaySpan(sentence, start, given) ??
    readCountdown(sentence, start, given) ??
    (relation === 'by' ? readCountdown(sentence, afterRelation, given) : null);
  if (counted) return { ...counted, relation: relation === 'by' ? 'by' : counted.relation, from };
  const isRange = relation === 'from' && readClockRange(sentence, start) !== null;
  const moment = readMoment(sentence, isRange ? start : afterRelation, given);
  const said = isRange ? 'at' : relation;
  if (!moment) return null;
  const afterword = sentence.matchAt(AFTERWORD, moment.to);
  if (!afterword && !isAboutTime(sentence, from, said, moment)) return null;
  const changed = (['only', 'by', 'from', 'not'] as const).find(
    (_, index) => afterword?.groups[index] !== undefined,
  );
  const keepsOwn = changed === undefined || (changed === 'only' && said !== 'at');
  return { ...moment, relation: keepsOwn ? said : changed, from, to: afterword?.to ?? moment.to };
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
