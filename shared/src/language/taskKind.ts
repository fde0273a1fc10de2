const CONTACT =
  /^(?:call|ring|phone|telephone|text|message|e-?mail|dm|whatsapp|facetime|reply|respond|rsvp|(?:return|make) (?:\S+ ){0,3}calls?|(?:send|answer|return|write|check) (?:\S+ ){0,3}(?:e-?mails?|texts?|messages?)|give (?:\S+ ){1,3}a (?:call|ring))\b/i;
const ERRAND_WORDS = [
  'buy|purchase|collect|fetch|donate|groceries|errands?|pickup|(?:food|big|weekly) shop|shopping(?! list)',
  // These are verbs only at the start of a clause: a tax return and a blog post need no trip.
  '(?:^|(?:and|then|to|go) )(?:return|post|mail|shop|exchange|deliver)',
  '^go (?:to|and get|get)(?! bed| sleep)',
  '(?:pick|drop)[ -](?:\\S+ ){0,4}(?:up|off)|(?:take|bring) (?:\\S+ ){1,4}back',
];
const ERRAND = new RegExp(`\\b(?:${ERRAND_WORDS.join('|')})\\b`, 'i');
const FROM_A_DESK = /\bonline\b/i;

/** Calls and messages can be made while waiting somewhere. */
export function canBeDoneAnywhere(title: string): boolean {
  return CONTACT.test(title.trim());
}

/** Whether the title's words mean going out. A task with a location is an errand as well. */
export function isErrand(title: string): boolean {
  return ERRAND.test(title.trim()) && !canBeDoneAnywhere(title) && !FROM_A_DESK.test(title);
}
