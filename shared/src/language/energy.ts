import type { Energy } from '../model';
import { CLAUSE_END, CLAUSE_START, phraseAnywhere, type Sentence } from './sentence';

const ITS = "(?:(?:and |but )?(?:it's|its|it is|it'll be|this is|that's|should be|will be) )?";
const VERY = '(?:(?:an?|very|really|pretty|quite|fairly|super|dead|a bit|nice and|quick and|quick) )*';
const THING = '(?: (?:1|job|task|thing|stuff|work|going))?';
const NEEDS = '(?:(?:it|this|that|which|i) )?(?:will )?(?:needs?|takes?|requires?|with)';
const NOT_A_PRODUCT = '(?! (?:bills?|bulbs?|light\\w*|bars?|drinks?|snacks?|tariff|prices?|costs?) )';

function wordsFor(level: string, adjectives: string, sayings: string): RegExp {
  return phraseAnywhere(
    [
      `${ITS}(?:${NEEDS} )?${VERY}(?:${level}) (?:energy|effort|focus|brain ?power|concentration)${THING}${NOT_A_PRODUCT}`,
      `(?:energy|effort)(?: level)?(?: is| :)? (?:${level})`,
      // "Hard" describes the task only as a clause of its own, unlike in "back up the hard drive".
      `(?:${CLAUSE_START}|(?=it'?s |it is |should be ))${ITS}${VERY}(?:${adjectives})${THING}${CLAUSE_END}`,
      `(?:an? )?(?:${adjectives}) (?:1|task)${CLAUSE_END}`,
      `(?:${sayings})${CLAUSE_END}`,
    ].join('|'),
  );
}

const LEVELS: readonly (readonly [Energy, RegExp])[] = [
  [
    'low',
    wordsFor(
      'low|little|no|minimal|not much',
      'easy|easy peasy|simple|mindless|light|low|low key|brainless|no[ -]brainer|effortless|not (?:hard|difficult)',
      "(?:even )?(?:when|if) (?:i'm|im|i am) tired|(?:it )?(?:doesn't|won't) (?:need|take) much (?:energy|effort|focus|thought)|on autopilot|nothing (?:too )?(?:taxing|hard|heavy)",
    ),
  ],
  ['medium', wordsFor('medium|med|mid|moderate|normal|average', 'medium|moderate', 'not too (?:hard|bad)')],
  [
    'high',
    wordsFor(
      'high|lots of|a lot of|loads of|full|max|big|deep',
      'hard|difficult|tough|tricky|demanding|draining|intense|heavy|big|high|exhausting|tiring|challenging|(?:big )?scary|deep work',
      `${NEEDS} (?:(?:to|some|real|my|full|proper|a lot of|lots of) )*(?:focus|concentrate|concentration|brain ?power|brain|energy|a clear head)|(?:when|while) (?:i'm|im|i am) (?:fresh|sharp|at my best)`,
    ),
  ],
];

/** When a request says it twice ("big job, high energy"), both are taken and the first counts. */
export function takeEnergy(sentence: Sentence): Energy | null {
  const said = LEVELS.flatMap(([level, words]) => sentence.all(words).map((found) => ({ level, found })));
  said.forEach(({ found }) => sentence.take(found));
  return said.sort((a, b) => a.found.from - b.found.from)[0]?.level ?? null;
}
