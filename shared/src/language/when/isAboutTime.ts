import { phrase, PUNCTUATION, type Sentence } from '../sentence';
import type { FoundMoment } from './moment';

/** After these, an uncertain phrase such as "Sunday" or "at 10" is not the start of "Sunday roast" or "10 Mill Lane". */
const PHRASE_ENDS = phrase(
  `${PUNCTUATION}|§+|\\d+(?:\\.\\d+)? ?(?:m|h)\\w*|to|for|at|in|on|by|due|before|after|until|and|or|but|so|about|around|that|with|if|when|because|as|is|i|i'\\w+|we|it|it'\\w+|its|please|thanks|not|only|takes?|should|will|needs?|half|an|a|high|low|medium|easy|hard|quick|remind|mornings|afternoons|evenings|maybe|probably|ask|\\d+`,
);
const DESCRIBED_NOUN = phrase(
  'roast|school|lunch|dinner|brunch|club|paper|league|meetings?|class|service|market|shop|party|thing|routine|walk|run|plans?|trip|bag|shift|pills|meds|floor|birthday|grade|anniversary|half|time',
);
const DETERMINER = /^(?:the|my|our|his|her|their|a|an|about|of|since|last|black|good|easter|opening)$/;
const OPENER = /^(?:|§+|me|reminder|[-,;:.(])$/;

interface Surroundings {
  from: number;
  /** A word such as "by" or "not" governs the moment. */
  governed: boolean;
  /** It follows "for", which makes a time likely but not certain. */
  hinted: boolean;
}

export function opensClause(sentence: Sentence, from: number): boolean {
  return OPENER.test(sentence.wordBefore(from));
}

/** Whether words that can name a time do so here, unlike those of "sun cream", "the 7pm show" or "Sunday lunch". */
export function isAboutTime(
  sentence: Sentence,
  moment: FoundMoment,
  { from, governed, hinted }: Surroundings,
): boolean {
  const { days, clock, part, to } = moment;
  const cued = governed || moment.cued;
  const opens = opensClause(sentence, from);
  const ends = to === sentence.plain.length || sentence.matchAt(PHRASE_ENDS, to) !== null;
  const certain = days?.certain === true || part?.certain === true;
  const before = sentence.wordBefore(from);

  // "Set a 7 am reminder" names the time of the task.
  if (!clock?.needsCue && sentence.plain.startsWith('reminder ', to)) return true;
  if (!cued && !hinted && (DETERMINER.test(before) || (before === 'to' && !part))) return false;
  if (!certain && !(cued && opens) && sentence.matchAt(DESCRIBED_NOUN, to)) return false;
  if (clock?.needsCue && !cued) return false;
  if (moment.pieces > 1 || moment.hours) return ends || cued || opens || certain;
  if (clock) return clock.needsCue ? ends || opens : ends || cued || opens;
  if (part) return certain || (ends && (cued || opens || (part.anyDay && !/^\d/.test(before))));
  if (days?.needsCue && !cued) return ends && days.weekdays !== undefined && !days.anyWeek && from > 0;
  if (days?.needsCue) return ends || opens;
  return certain || ends || opens || (cued && days?.weekdays !== undefined);
}
