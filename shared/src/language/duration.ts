import { ESTIMATE_MIN } from '../model';
import { MINUTES_PER_DAY } from '../time';
import {
  applyRules,
  CLAUSE_END,
  phrase,
  phraseAnywhere,
  type Rule,
  type Sentence,
  type Stretch,
} from './sentence';

const NUMBER = '\\d{1,6}(?:\\.\\d+)?|\\.\\d+';
const UP_TO = `(?:(?:${NUMBER})(?: ?- ?| to | or ))?`;
const HOURS = ' ?(?:hours?|hrs?|h)';
const MINUTES = ' ?(?:minutes?|mins?|mns?|m)';
const FRACTIONS: Record<string, number> = { half: 30, '1/2': 30, '½': 30, quarter: 15, '1/4': 15 };
const FRACTION = '(half|quarter|1/2|1/4|½)';

function hours(count = ''): number {
  return (
    60 * (/^[\d.]/.test(count) ? Number(count) : count.includes('couple') ? 2 : count.includes('few') ? 3 : 1)
  );
}

const RULES: readonly Rule<number, null>[] = [
  [phrase('(?:3 quarters|3/4)(?: of)?(?: an)? (?:hour|hr)'), () => 45],
  [
    phrase(`(\\d+) ?(?:and (?:a )?)?${FRACTION}${HOURS}`),
    ([count, part = '']) => hours(count) + (FRACTIONS[part] ?? 0),
  ],
  [phrase(`(?:an? )?${FRACTION}(?: of)?(?: an?)?${HOURS}`), ([part = '']) => FRACTIONS[part] ?? null],
  [
    phrase(`(?:(\\d+|an?) ?)?hours? and (?:a )?${FRACTION}`),
    ([count, part = '']) => hours(count) + (FRACTIONS[part] ?? 0),
  ],
  [
    phrase(`(\\d+|an)${HOURS}(?:(?: and| ,)? ?(\\d\\d?)${MINUTES}|(\\d\\d)| ([0-5][05])${CLAUSE_END})`),
    ([count, ...minutes]) => hours(count) + Number(minutes.find((value) => value !== undefined)),
  ],
  [phrase(`(\\d):([0-5]\\d)${HOURS}`), ([count, minutes]) => hours(count) + Number(minutes)],
  [phrase('(?:an|1) hour or 2'), () => 120],
  [phrase('(?:an )?hour(?:-?ish| or so)'), () => 60],
  [phrase(`${UP_TO}(${NUMBER})${HOURS}`), ([count]) => hours(count)],
  [
    phrase('(an?(?: good| full| whole| solid)?|(?:a )?couple(?: of)?|(?:a )?few) (?:hours?|hrs?)'),
    ([count]) => hours(count),
  ],
  [phrase(`(?:a|1) hundred(?: and)?(?: (\\d\\d?))?${MINUTES}`), ([rest = '0']) => 100 + Number(rest)],
  [phrase(`${UP_TO}(-?(?:${NUMBER}))${MINUTES}`), ([count]) => Number(count)],
  [phrase('(?:a )?(?:few|couple(?: of)?) (?:minutes|mins)'), () => 5],
  [phrase('half (?:a|the) day'), () => 240],
];

/** "An hour and a half", "1h30", "20-30 min": a range counts as its longer end. */
export function readLength(sentence: Sentence, from: number): { meaning: number; to: number } | null {
  const length = applyRules(RULES, sentence, from, null);
  return length && { meaning: Math.round(length.meaning), to: length.to };
}

const HEDGE =
  '(?:about|around|maybe|perhaps|probably|prob|like|say|only|just|at least|at most|up to|under|less than|no more than|another|a good|max|i think|i reckon|i guess)';
const SUBJECT = "(?:(?:and |but )?(?:it|this|that|which|i|it'll|that'll|i'll|itll|it's) )?";
const TAKES = `${SUBJECT}(?:(?:will|should|shouldn't|would|might|may|could|can|usually|going to|gonna|${HEDGE}) )*(?:takes?|taking|needs?|lasts?|lasting|be done in|be)(?: me| us)?(?: more than)?`;
const ALLOW =
  '(?:allow(?:ing)?|give (?:it|me|myself)|spend(?:ing)?|estimated?(?: time)?|est|duration|time|make it|call it)(?: [:.])?';
const LEAD_WORDS = new RegExp(`(?:(${TAKES}|${ALLOW}|for) )?(?:${HEDGE} )*(?:an? (?=\\d))?`, 'y');
const TAIL = phrase(
  '(?: ?(?:or so|or less|tops|max|at most|ish|long|job|task|total|in total|should do(?: it)?|(?:is|should be|will be) (?:enough|fine|plenty)|needed|of work|i think|i reckon|i guess|maybe|probably))+',
);
const GOES_ON = phrase(
  '[^a-z ][^ ]*|to|for|on|at|in|by|before|after|due|until|within|and|but|or|of|it|i|this|next|not|please|today|tomorrow|tonight|high|low|medium|easy|hard|sometime|\\w+days?|\\w+ing',
);
const IN_DAYS = phraseAnywhere(
  `${TAKES} (?:${HEDGE} )*(?:(\\d{1,3}) (day|week)s?|(?:all|a (?:whole|full)|the whole|a) day)`,
);
const CLAUSE_ENDS = phrase('[^a-z ][^ ]*|to|for');
/** "30 minutes before dinner" says when. */
const OFFSET_FROM = phrase('(?:before|after) (?!§)[^ ]+|early|earlier|later|late|ago');
const DESCRIBED = /^(?:the|a|an|my|our|every|each)$/;

const LONGEST_DESCRIBED_MIN = 180;

interface Length extends Stretch {
  minutes: number;
  /** In "go for a 30 minute run" the length is part of the title. */
  describes: boolean;
}

function lengthAt(sentence: Sentence, from: number): Length | null {
  const lead = sentence.matchAt(LEAD_WORDS, from);
  const length = lead && readLength(sentence, lead.to);
  if (!length) return null;
  const to = sentence.matchAt(TAIL, length.to)?.to ?? length.to;
  const words = sentence.plain.slice(from, to);
  const last = to === sentence.plain.length || to > length.to;
  const nounFollows = !last && !sentence.matchAt(GOES_ON, to);
  const isMetres = /\d ?m $/.test(words) && (nounFollows || sentence.plain.startsWith('of ', to));
  const isAdjective = !last && /(?:^| )an? \d/.test(words) && !sentence.matchAt(CLAUSE_ENDS, to);
  const opensRequest = from === 0 && lead.groups[0] === undefined;
  const describes =
    DESCRIBED.test(sentence.wordBefore(from)) ||
    (!opensRequest && (isAdjective || (nounFollows && !words.endsWith('s '))));
  const isOffset =
    lead.groups[0] === undefined && !opensRequest && sentence.matchAt(OFFSET_FROM, to) !== null;
  return isMetres || isOffset ? null : { from, to, minutes: length.meaning, describes };
}

/** Takes the words that say how long the task is, and gives its minutes, which may be out of range. */
export function takeEstimate(sentence: Sentence): number | null {
  const days = sentence.takeFirst(IN_DAYS);
  if (days) {
    const [count, unit] = days.groups;
    return count === undefined
      ? ESTIMATE_MIN.most
      : Number(count) * MINUTES_PER_DAY * (unit === 'week' ? 7 : 1);
  }
  const lengths: Length[] = [];
  for (let from = 0; from < sentence.plain.length;) {
    const length = lengthAt(sentence, from);
    if (length) lengths.push(length);
    from = length?.to ?? sentence.wordAfter(from);
  }
  const said = lengths.filter(({ describes }) => !describes).pop();
  if (said) sentence.take(said);
  // "The 24 hour chemist" is no estimate.
  return (
    (said ?? lengths.find(({ minutes }) => minutes >= ESTIMATE_MIN.least && minutes <= LONGEST_DESCRIBED_MIN))
      ?.minutes ?? null
  );
}
