import type { SlotLimit } from '../../model';
import { MINUTES_PER_DAY } from '../../time';
import { CLAUSE_END, phraseAnywhere, plainWords, type Sentence, type Stretch } from '../sentence';
import { opensClause } from './isAboutTime';

const BESIDE = phraseAnywhere(
  '(?:(?:right|just|straight|only|sometime) )?(?<!look |looking |looks |named )(after|before) (?=(?:(?:the|my|our) )?((?:[^ §,;.]+ ){1,6}))(?:the|my|our|[^ ]+)',
);
const ROUTINE = phraseAnywhere(
  `(?:(?:right|just|straight|only) )?(after|before) (breakfast|lunch|school|work|dinner|supper|tea|bed|bedtime)${CLAUSE_END}`,
);
/** When each part of an ordinary day starts and ends, in hours, for when the calendar has no item of that name. */
const ROUTINE_HOURS: Record<string, readonly [number, number]> = {
  breakfast: [7.5, 8],
  lunch: [12, 13],
  school: [8.5, 15.5],
  work: [9, 17],
  dinner: [18, 19],
  supper: [18, 19],
  tea: [17, 18],
  bed: [22, 22],
  bedtime: [20, 20],
};
/** "Before bed" is the evening, not the whole day. */
const HOURS_BEFORE = 3;
const LINKING_WORD = /^(?:the|a|an|my|our|i|we|it|and|to|at|in|on|for|of|with|\d+)$/;

/** The item whose title holds the most of `words`, counted from the first. A whole title wins a tie. */
function namedItem(
  words: readonly string[],
  titles: readonly string[],
): { title: string; said: string } | null {
  const opening = words[0] ?? '';
  if (LINKING_WORD.test(opening)) return null;
  const candidates = titles
    .filter((title) => title.toLowerCase().includes(opening.replace(/'.*/, '')))
    .map((title) => ({ title, plain: ` ${plainWords(title)} ` }))
    .sort((a, b) => a.plain.length - b.plain.length);
  for (let count = words.length; count > 0; count--) {
    const said = words.slice(0, count).join(' ');
    const item = candidates.find(({ plain }) => plain.includes(` ${said} `));
    const next = words[count];
    const stopsThere =
      next === undefined ||
      /^(?:by|on|at|for|and|but|not|to|in|due|this|next|please|today|tomorrow|\w+day|\d.*)$/.test(next);
    if (item && !LINKING_WORD.test(words[count - 1] ?? '') && (stopsThere || item.plain === ` ${said} `)) {
      return { title: item.title, said };
    }
  }
  return null;
}

/** Takes "after the school run" when the user has an item of that name. */
export function takeItemLimits(sentence: Sentence, titles: readonly string[]): SlotLimit[] {
  return sentence.all(BESIDE).flatMap(({ from, groups: [side, words = ''] }): SlotLimit[] => {
    const item = namedItem(words.trim().split(' '), titles);
    if (!item) return [];
    const stretch: Stretch = { from, to: sentence.plain.indexOf(words, from) + item.said.length + 1 };
    sentence.take(stretch);
    return [{ kind: side === 'after' ? 'afterItem' : 'beforeItem', title: item.title }];
  });
}

/** Reads "after lunch" as hours of the day. Those hours are a guess, so inside a title the words stay. */
export function takeRoutineLimits(sentence: Sentence): SlotLimit[] {
  return sentence.all(ROUTINE).map((found): SlotLimit => {
    const [side, name = ''] = found.groups;
    const [start, end] = ROUTINE_HOURS[name] ?? [0, 0];
    if (opensClause(sentence, found.from)) sentence.take(found);
    return side === 'after'
      ? { kind: 'inHours', start: end * 60, end: MINUTES_PER_DAY }
      : { kind: 'inHours', start: Math.max(6, start - HOURS_BEFORE) * 60, end: start * 60 };
  });
}
