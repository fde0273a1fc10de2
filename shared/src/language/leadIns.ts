import { phrase, phraseAnywhere, READ, SKIP, type Sentence } from './sentence';

const WE = '(?:i|we)';
const REALLY =
  '(?:(?:really|also|still|just|urgently|definitely|probably|do|actually|finally|kind of|totally) )*';
const COURTESY =
  "please|kindly|hey(?: siri| google| there)?|ok(?:ay)?(?: google)?|alexa|siri|hi|hello|oh|so|well(?= ,)|right(?= ,| i )|alright|yeah|yes|and|also|then|now|just|actually|basically|maybe|anyway|like(?= ,)|(?<=§ )like|you know|i said|i mean|i think|i guess|sorry|thanks|thank you|(?:can|could|would|will) (?:you|u)|(?:i want|i need|i'd like|i would like) you to|(?:be sure|make sure|don'?t forget|do not forget|remember) to(?= remind| set)";
const NEEDS = [
  `(?:${WE} )?${REALLY}(?:need|needs|have|has|got|have got|ought|want|would like|am supposed|am going|plan|am meant) (?:${READ} )?to`,
  `(?:i've|ive|we've) ${REALLY}(?:got (?:${READ} )?to|gotta|to)|(?:i'd|id|we'd) (?:like to|better)|(?:i'm|im) (?:going|supposed|meant) to|i'll (?:need|have) to`,
  `(?:${WE} )?${REALLY}(?:must|should|gotta|wanna|needa)(?: really| probably)?`,
  `(?:${WE} )?(?:(?:don'?t|do not|mustn'?t|must not|can'?t|not)(?: let me| want to)? forget|keep forgetting|forgot|remember)(?: to| about| that)?`,
  `it'?s (?:important|vital) (?:to|that ${WE})|(?:${WE} have|i've got|there is|there's)(?= an? )`,
  `(?:make|be) sure (?:to|(?:that )?${WE})|let'?s|help me(?: to)?|try (?:to|and)|(?:it's )?time to|when (?:can|could|should) ${WE}`,
];
const PLANNING = [
  `(?:(?:can|could) ${WE} )?(?:${WE} )?(?:find|schedule|book|block(?: out| off)?|set aside|make|give|get|need|want|plan|reserve|put aside|put|pencil|fit|squeeze|slot|carve out|allow|suggest|have)(?: me| us)?(?: in)? (?:(?:(?:some|a|a good|a bit of) )?(?:${READ} )?(?:time|slots?|gap|window|block) |(?:an? )?${READ} )${SKIP}(?:to|for|when i can|so i can)`,
  `(?:add|create|make|new)(?: an?)?(?: new)? (?:task|to-?do|to do)(?: ${SKIP}(?:to|for|called|:))?|(?:task|to-?do|to do|note|note to self|urgent) :|to-?do|note to self|(?:make|take|leave) a note (?:to|of|that|about)`,
  `(?:fit|squeeze|slot|pencil) in|(?<=${READ} )(?:to|for|on|of)`,
];
const BULLET = '[*•·>☐□✓]|\\[ ?x? ?\\]|\\d\\d? [.)]';

const POLITE = phrase(`${SKIP}(?:${COURTESY}|${BULLET})`);
const LEAD_IN = phrase(`${SKIP}(?:${[COURTESY, BULLET, ...NEEDS, ...PLANNING].join('|')})`);
const TO_THE_LIST = phrase(
  `${SKIP}(?:add|put|stick)(?= (?:[^ ]+ )+?(?:to|on|in) (?:my|the|our) (?:to-?do list|to do list|task list|tasks|to-?dos?|list|calendar|diary|schedule) )`,
);
const THE_LIST = phraseAnywhere(
  '(?:to|on|in) (?:my|the|our) (?:to-?do list|to do list|task list|tasks|to-?dos?|list|calendar|diary|schedule)',
);

/** Takes an opening "hey, can you please". */
export function takeCourtesies(sentence: Sentence): void {
  sentence.takeEvery(POLITE);
}

/** Takes the words around the task in "put renew passport on my list". */
export function takeListRequest(sentence: Sentence): void {
  if (sentence.takeFirst(TO_THE_LIST)) sentence.takeFirst(THE_LIST);
}

/** Takes the opening words that only ask for a task, such as "I really need to" and "find me time to". */
export function takeLeadIns(sentence: Sentence): void {
  sentence.takeEvery(LEAD_IN);
}
