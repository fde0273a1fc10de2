const CONTACT =
  /^(?:call|ring|phone|telephone|text|message|e-?mail|dm|whatsapp|facetime|reply|respond|rsvp|(?:return|make) (?:\S+ ){0,3}calls?|(?:send|answer|return|write|check) (?:\S+ ){0,3}(?:e-?mails?|texts?|messages?)|give (?:\S+ ){1,3}a (?:call|ring))\b/i;
const ERRAND =
  /\b(?:buy|purchase|collect|return|fetch|deliver|donate|shopping|groceries|errands?|(?:pick|drop) (?:\S+ ){0,4}(?:up|off)|pickup|(?:take|bring) (?:\S+ ){1,4}back|(?:food|big|weekly) shop)\b|^(?:post|mail|shop|exchange|go (?:to|and get|get))\b/i;
const FROM_A_DESK = /\bonline\b/i;

/** Calls and messages can be made while waiting somewhere. */
export function canBeDoneAnywhere(title: string): boolean {
  return CONTACT.test(title.trim());
}

/** Whether the title's words mean going out. A task with a location is an errand as well. */
export function isErrand(title: string): boolean {
  return ERRAND.test(title.trim()) && !canBeDoneAnywhere(title) && !FROM_A_DESK.test(title);
}
