import { CLAUSE_END, CLAUSE_START, phraseAnywhere, PUNCTUATION, READ, type Sentence } from './sentence';

const VAGUE_TIME =
  'asap|as soon as (?:possible|i can)|right (?:now|away)|urgently|later(?: on)?|soon|some ?time(?: soon)?|at some point|whenever|when i (?:can|get a chance|have time)|if possible';
const COURTESY = 'please|thanks|thank you|cheers';
const GLUE =
  "and|but|so|or|then|it|it's|its|is|that|which|this|do it|should|will|maybe|probably|ok|okay|like|you know|i think|i guess|i mean|actually|for me|for|about|around|ideally|only|quick 1|urgent|no rush";
const OFTEN =
  '(?:every|each) (?:other |single )?(?:day|week|month|year|\\d+ (?:day|week|month|hour|minute)s)|daily|weekly|monthly';

const ASIDES = phraseAnywhere(
  `(?:${VAGUE_TIME}|(?<!say |a |to )(?:${COURTESY}))${CLAUSE_END}|${CLAUSE_START}(?:(?:${GLUE}) )*(?:${GLUE})${CLAUSE_END}`,
);
const LOOSE_ENDS = phraseAnywhere(
  [
    `(?<=^(?:${READ} )*)(?:${PUNCTUATION}|to(?= (?:${READ} )*$))`,
    `(?:[-,;:.!?(…|]|and|but|or|which|(?<!^|§ )for)(?= (?:${READ} )*$)`,
    `[-,;:.(](?= (?:${READ} )+${PUNCTUATION} )`,
    `(?<=§ )\\)|\\((?= §)`,
  ].join('|'),
);
const REPEAT = phraseAnywhere(`(?:${OFTEN})${CLAUSE_END}`);

export function takeRepeat(sentence: Sentence): boolean {
  return sentence.takeFirst(REPEAT) !== null;
}

export function takeAsides(sentence: Sentence): void {
  sentence.all(ASIDES).forEach((aside) => sentence.take(aside));
}

/** What is left once everything else is read, without the marks and joining words that held it. */
export function titleOf(sentence: Sentence): string {
  takeAsides(sentence);
  sentence.takeEvery(LOOSE_ENDS);
  const title = sentence.typed().replace(/^["“]([^"“”]*)["”]$/, '$1');
  return /[^\s!-/:-@[-`{-~¡-¿–-…]/.test(title) ? title : '';
}
