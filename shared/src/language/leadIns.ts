import type { ReadingContext } from './context';
import {
  phrase,
  phraseAnywhere,
  plainWords,
  PUNCTUATION,
  READ,
  type Sentence,
  type Stretch,
} from './sentence';

const SKIP = `(?:(?:${READ}|${PUNCTUATION}) )*`;
const WE = '(?:i|we)';
const REALLY =
  '(?:(?:really|also|still|just|urgently|definitely|probably|do|actually|finally|kind of|totally) )*';
const REMINDER = '(?:reminders?|remainder|alert|notification)';
const MAKE =
  '(?:set(?: ?up)?|create|make|add|put(?: in)?|send|give|schedule|start|need|want|get|have|like|place|leave|program)';
const ADJECTIVES =
  '(?:(?:an?|s|the|my|another|new|quick|calendar|1|daily|weekly|monthly|recurring|me|us|up|§+) )*';
const SUBJECT = '[^ §,;.]+(?: [^ §,;.]+){0,4}?';
const LINK = '(?:to|that|about|of|for|regarding|saying|showing|re|on|so)';

const COURTESY =
  "please|kindly|hey(?: siri| google| there)?|ok(?:ay)?(?: google)?|alexa|siri|hi|hello|oh|so|well(?= ,)|right(?= ,| i )|alright|yeah|yes|and|also|then|now|just|actually|basically|maybe|anyway|like(?= ,)|you know|i said|i mean|i think|i guess|sorry|thanks|thank you|(?:can|could|would|will) (?:you|u)|(?:i want|i need|i'd like|i would like) you to|(?:be sure|make sure|don'?t forget|do not forget|remember) to(?= remind| set)";
const NEEDS = [
  `(?:${WE} )?${REALLY}(?:need|needs|have|has|got|have got|ought|want|would like|am supposed|am going|plan|am meant) (?:${READ} )?to`,
  `(?:i've|ive|we've) ${REALLY}(?:got to|gotta|to)|(?:i'd|id|we'd) (?:like to|better)|(?:i'm|im) (?:going|supposed|meant) to|i'll (?:need|have) to`,
  `(?:${WE} )?${REALLY}(?:must|should|gotta|wanna|needa)(?: really| probably)?`,
  `(?:${WE} )?(?:(?:don'?t|do not|mustn'?t|must not|can'?t|not)(?: let me| want to)? forget|keep forgetting|forgot|remember)(?: to| about| that)?`,
  `(?:make|be) sure (?:to|(?:that )?${WE})|let'?s|help me(?: to)?|try (?:to|and)|(?:it's )?time to|when (?:can|could|should) ${WE}`,
];
const PLANNING = [
  `(?:(?:can|could) ${WE} )?(?:${WE} )?(?:find|schedule|book|block(?: out| off)?|set aside|make|give|get|need|want|plan|reserve|put aside|put in|pencil in|carve out|allow|suggest|have)(?: me| us| in)? (?:(?:(?:some|a|a good|a bit of) )?(?:${READ} )?(?:time|slots?|gap|window|block) |(?:an? )?${READ} )${SKIP}(?:to|for|when i can|so i can)`,
  `(?:add|create|make|new)(?: an?)?(?: new)? (?:task|to-?do|to do)(?: ${SKIP}(?:to|for|called|:))?|(?:task|to-?do|to do|note|note to self|urgent) :|to-?do|note to self`,
  `(?:fit|squeeze|slot|pencil) in|(?<=${READ} )(?:to|for|on|of)`,
];
const BULLET = '[*•·>☐□✓]|\\[ ?x? ?\\]|\\d\\d? [.)]';

const POLITE = phrase(`${SKIP}(?:${COURTESY}|${BULLET})`);
const LEAD_IN = phrase(`${SKIP}(?:${[COURTESY, BULLET, ...NEEDS, ...PLANNING].join('|')})`);
const HAS_REMINDER = phraseAnywhere(`remind(?:ed|ing)?|${REMINDER}|notify|(?:tell|ping|nudge) me`);
const BACKGROUND = phrase(
  `(?:[^ ]+ ){4,}?[;.!-](?= (?:- )?(?:(?:so|please|can you|could you|will you) )*(?:remind me|${MAKE} a reminder) (?:[^ ]+ )*?(?:to|about|of) [a-z])`,
);
const WISH = `(?:(?:${WE}|i'd) (?:(?:would )?(?:like|need|want|have)(?: to)? )?|need to |(?:can|could) i )?`;
const NOT_LINK = `(?!${LINK} |me |us |§)`;
const REMIND_FORMS = [
  `(?:remind|reminder|alert|notify|tell|ping|nudge|start reminding|keep reminding) (?:me|us|myself)(?: again| later)?`,
  `${WISH}be (?:reminded|notified|alerted)`,
  `${WISH}(?:${MAKE} )?${ADJECTIVES}${REMINDER}(?: set| alarm| later)?(?: ${SKIP}(?:for|to) (?:me|myself|us))?(?: ${SKIP}to remind me)?`,
].join('|');
const REMIND_ME = phrase(`${SKIP}(?:${REMIND_FORMS})`);
const REMIND_OTHER = phrase(
  `${SKIP}(?:remind ${NOT_LINK}(${SUBJECT})(?= ${SKIP}(?:to|that|about|of) )|${WISH}${MAKE} ${ADJECTIVES}${REMINDER} ${SKIP}(?:for|to(?= [^ ]+ §* ?to )) ${NOT_LINK}((?:my |the )?[^ ]+)(?= ${SKIP}to )|(${SUBJECT}) needs? to be reminded)`,
);
const REMIND_ALONE = phrase(`${SKIP}remind`);
const OPENING_OF_NAMED = phrase(`${SKIP}${WISH}(?:set(?: up)?|create|add|make(?= an? ))(?: an?| the| my)?`);
const AFTER_REMINDER = phrase(
  `${SKIP}(?:${LINK}(?: ${SKIP}(?:to|about|that))?|before|when)(?: (?:${WE} have|i've got|there is|there's|i am|i'm|it's|it is)(?! to| got| going| supposed))?|${SKIP}(?:${WE} have|i've got|there is|there's)(?! to| got)`,
);
const CLOSING_REMINDER = phraseAnywhere(
  `(?:(?:and|so|please|can you|could you) )*(?:remind me|alert me|(?:set|start|send|create)(?: me)? (?:an? |the )?${REMINDER}|${REMINDER}(?= ${SKIP}$))(?: (?:about|of) (?:it|this|that)| to do (?:it|this|that|so))?(?= ${SKIP}(?:please )?${SKIP}$)`,
);
const ADVANCE_NOTICE = phraseAnywhere(
  '(?:(?:for|at|about) )?(?:\\d+|an?|the|half an|a few) (?:min\\w*|hours?|hrs?|days?|weeks?|night|morning) (?:before(?:hand)?|prior(?: to)?|ahead(?: of)?(?: time)?|early|in advance(?: of)?)(?: it (?:starts|begins))?',
);
const TO_THE_LIST = phrase(
  `${SKIP}(?:add|put|stick)(?= (?:[^ ]+ )+?(?:to|on|in) (?:my|the|our) (?:to-?do list|to do list|task list|tasks|to-?dos?|list|calendar|diary|schedule) )`,
);
const THE_LIST = phraseAnywhere(
  '(?:to|on|in) (?:my|the|our) (?:to-?do list|to do list|task list|tasks|to-?dos?|list|calendar|diary|schedule)',
);
const ASKED = phrase(
  `${SKIP}(?:(?:ask|tell|get|need|want|i need|i want|assign) (${SUBJECT}) ${SKIP}(?:to|if (?:he|she|they) (?:can|could))|(?:can|could|have) ([^ ]+)(?: please)?|(?:for )?([^ ]+(?: [^ ]+)??) (?:needs to|has to|should|must|will|can|to|is to|:)|@([^ ]+))`,
);
const ASSIGNED = phraseAnywhere(
  `(?:(?<=, |- |\\( )(?:for|give (?:it|this) to)|(?:assign(?:ed)?(?: it| this)? to)) ([^ ]+)(?= ${SKIP}$)|@([^ ]+)|(?<=, |- )(?:ask )?([^ ]+) (?:to|can|will|should) do (?:it|this)`,
);

export interface Assignee {
  memberId: string | null;
  /** Someone who was to be reminded and is not in the household. */
  stranger: string | null;
}

function memberNamed(words: string | undefined, members: ReadingContext['members']): string | null {
  const name = words?.replace(/^(?:my|our|the) /, '');
  const named = (
    spellings: (member: ReadingContext['members'][number]) => (string | null)[],
  ): string | null => {
    const matches = members.filter((member) =>
      spellings(member).some((one) => one && plainWords(one) === name),
    );
    return matches.length === 1 ? (matches[0]?.id ?? null) : null;
  };
  if (name === undefined) return null;
  return (
    named(({ displayName, label }) => [displayName, label]) ??
    named(({ displayName }) => displayName.split(' ', 1))
  );
}

function takeAll(sentence: Sentence, pattern: RegExp): void {
  while (sentence.takeFirst(pattern));
}

function saidName(groups: readonly (string | undefined)[]): string | undefined {
  return groups.find((group) => group !== undefined);
}

/** Whether the request asks for a reminder. A remark that leads up to it is taken, with its dates. */
export function takeBackground(sentence: Sentence): boolean {
  if (!sentence.first(HAS_REMINDER)) return false;
  sentence.takeFirst(BACKGROUND);
  return true;
}

/** A task has no alert of its own to set early, so "an hour before" is neither its time nor its length. */
export function takeAdvanceNotice(sentence: Sentence): void {
  const notice = sentence.first(ADVANCE_NOTICE);
  if (notice && /^(?:me|reminders?|§+|,)$/.test(sentence.wordBefore(notice.from))) sentence.take(notice);
}

function takeReminder(sentence: Sentence, members: ReadingContext['members']): Assignee | null {
  const other = sentence.first(REMIND_OTHER);
  const name = other && saidName(other.groups);
  let stranger: string | null = null;
  const memberId = memberNamed(name ?? undefined, members);
  if (other && name && !/^(?:i|me|us|myself)\b/.test(name)) {
    const from = sentence.plain.lastIndexOf(`${name} `, other.to - 1);
    const stretch: Stretch = { from, to: from + name.length + 1 };
    stranger = memberId === null ? sentence.typed(stretch) : null;
    sentence.take(other);
  } else if (!(sentence.takeFirst(REMIND_ME) ?? sentence.takeFirst(REMIND_ALONE))) {
    if (sentence.takeFirst(CLOSING_REMINDER)) sentence.takeFirst(OPENING_OF_NAMED);
    return null;
  }
  sentence.takeFirst(AFTER_REMINDER);
  sentence.takeFirst(CLOSING_REMINDER);
  return { memberId, stranger };
}

function takeMember(sentence: Sentence, pattern: RegExp, members: ReadingContext['members']): string | null {
  const found = sentence.first(pattern);
  const memberId = found && memberNamed(saidName(found.groups), members);
  if (found && memberId !== null) sentence.take(found);
  return memberId;
}

/** Takes the words that only ask for a task ("can you remind me to"), and those that say whose it is. */
export function takeLeadIns(sentence: Sentence, members: ReadingContext['members']): Assignee {
  takeAll(sentence, POLITE);
  const reminded = takeReminder(sentence, members);
  if (!reminded && sentence.takeFirst(TO_THE_LIST)) sentence.takeFirst(THE_LIST);
  takeAll(sentence, LEAD_IN);
  const memberId =
    reminded?.memberId ?? takeMember(sentence, ASKED, members) ?? takeMember(sentence, ASSIGNED, members);
  takeAll(sentence, LEAD_IN);
  return { memberId, stranger: reminded?.stranger ?? null };
}
