import { phrase, phraseAnywhere, SKIP, type Sentence } from './sentence';

const REMINDER = '(?:reminders?|remainder|alert|notification)';
const MAKE =
  '(?:set(?: ?up)?|create|make|add|put(?: in)?|send|give|schedule|start|need|want|get|have|like|place|leave|program)';
const ADJECTIVES =
  '(?:(?:an?|s|the|my|another|new|quick|calendar|1|daily|weekly|monthly|recurring|alarm and|timer and|me|us|up|§+) )*';
const SUBJECT = '[^ §,;.]+(?: [^ §,;.]+){0,4}?';
const LINK = '(?:to|that|about|of|for|regarding|saying|showing|re|on|so)';

const HAS_REMINDER = phraseAnywhere(`remind(?:ed|ing)?|${REMINDER}|notify|(?:tell|ping|nudge) me`);
const BACKGROUND = phrase(
  `(?:[^ ]+ ){4,}?[;.!-](?= (?:- )?(?:(?:so|please|can you|could you|will you) )*(?:remind me|${MAKE} a reminder) (?:[^ ]+ )*?(?:to|about|of) [a-z])`,
);
const WISH = `(?:(?:(?:i|we)|i'd) (?:(?:would )?(?:like|need|want|have)(?: to)? )?|need to |(?:can|could) i )?`;
const NOT_LINK = `(?!${LINK} |me |us |§)`;
const REMIND_FORMS = [
  `(?:remind|reminder|alert|notify|tell|ping|nudge|start reminding|keep reminding) (?:me|us|myself)(?: again| later| with an? ${REMINDER})?`,
  `${WISH}(?:be )?(?:reminded|notified|alerted)`,
  `${WISH}(?:${MAKE} )?${ADJECTIVES}${REMINDER}(?: set| alarm| later| ${REMINDER})?(?: ${SKIP}(?:for|to) (?:me|myself|us))?(?: ${SKIP}to remind me)?`,
].join('|');
const REMIND_ME = phrase(`${SKIP}(?:${REMIND_FORMS})`);
const REMIND_OTHER = phrase(
  `${SKIP}(?:remind ${NOT_LINK}(${SUBJECT})(?= ${SKIP}(?:to|that|about|of) )|${WISH}${MAKE} ${ADJECTIVES}${REMINDER} ${SKIP}for ${NOT_LINK}((?:my |the )?(?:(?:[^ ]+ ){1,2}(?:group|team|family)|[^ ]+))(?= ${SKIP}to )|(${SUBJECT}) needs? to be reminded)`,
);
const REMIND_ALONE = phrase(`${SKIP}remind`);
const OPENING_OF_NAMED = phrase(`${SKIP}${WISH}(?:set(?: up)?|create|add|make(?= an? ))(?: an?| the| my)?`);
const AFTER_REMINDER = phrase(
  `${SKIP}(?:${LINK}(?: ${SKIP}(?:to|about|that))?|before|when)(?: (?:(?:i|we) have|i've got|there is|there's|i am|i'm|it's|it is)(?! to| got| going| supposed))?|${SKIP}(?:(?:i|we) have|i've got|there is|there's)(?! to| got)`,
);
const CLOSING_REMINDER = phraseAnywhere(
  `(?:(?:and|so|please|can you|could you) )*(?:remind me|alert me|(?:set|start|send|create)(?: me)? (?:an? |the )?${REMINDER}|${REMINDER}(?= ${SKIP}$))(?: (?:about|of) (?:it|this|that)| to do (?:it|this|that|so))?(?= ${SKIP}(?:please )?${SKIP}$)`,
);
const ADVANCE_NOTICE = phraseAnywhere(
  "(?:(?:for|at|about) )?(?:\\d+|an?|the|half an|a few) (?:min\\w*|hours?|hrs?|days?|weeks?|night|morning) (?:before(?:hand)?|prior(?: to)?|ahead(?: of)?(?: time)?|early|in advance(?: of)?)( it(?: starts| begins| happens|(?:'s| is) (?:scheduled|due|on)))?",
);

/** Whether the request asks for a reminder. A remark that leads up to it is taken, with its dates. */
export function takeBackground(sentence: Sentence): boolean {
  if (!sentence.first(HAS_REMINDER)) return false;
  sentence.takeFirst(BACKGROUND);
  return true;
}

/** A task has no alert of its own to set early, so "an hour before" is neither its time nor its length. */
export function takeAdvanceNotice(sentence: Sentence): void {
  const notice = sentence.first(ADVANCE_NOTICE);
  if (!notice) return;
  const standsApart = notice.groups[0] !== undefined || sentence.matchAt(/$|[§,;.?!]/y, notice.to) !== null;
  if (standsApart || /^(?:me|reminders?|notification|alert|§+|,)$/.test(sentence.wordBefore(notice.from)))
    sentence.take(notice);
}

/** Takes "remind me to" in its many forms. Gives the name, as typed, when someone else is to be reminded. */
export function takeReminder(sentence: Sentence): string | null {
  const other = sentence.first(REMIND_OTHER);
  const name = other?.groups.find((group) => group !== undefined);
  let reminded: string | null = null;
  if (other && name && !/^(?:i|me|us|myself)\b/.test(name)) {
    const from = sentence.plain.lastIndexOf(`${name} `, other.to - 1);
    reminded = sentence.typed({ from, to: from + name.length + 1 });
    sentence.take(other);
  } else if (!(sentence.takeFirst(REMIND_ME) ?? sentence.takeFirst(REMIND_ALONE))) {
    if (sentence.takeFirst(CLOSING_REMINDER)) sentence.takeFirst(OPENING_OF_NAMED);
    return null;
  }
  sentence.takeFirst(AFTER_REMINDER);
  sentence.takeFirst(CLOSING_REMINDER);
  return reminded;
}
