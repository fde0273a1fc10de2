import type { ReadingContext } from './context';
import { phrase, phraseAnywhere, plainWords, SKIP, type Sentence } from './sentence';

type Members = ReadingContext['members'];

const NAME = '[^ §,;.]+(?: [^ §,;.]+){0,2}?';
const ASKED = phrase(
  `${SKIP}(?:(?:ask|tell|get|need|want|i need|i want|assign) (${NAME}) ${SKIP}(?:to|if (?:he|she|they) (?:can|could))|(?:can|could|have) ([^ ]+)(?: please)?|(?:for )?([^ ]+(?: [^ ]+)??) (?:needs to|has to|should|must|will|can|to|is to|:)|@([^ ]+))`,
);
const ASSIGNED = phraseAnywhere(
  `(?:(?<=, |- |\\( )(?:for|give (?:it|this) to)|(?:assign(?:ed)?(?: it| this)? to)) ([^ ]+)(?= ${SKIP}$)|@([^ ]+)|(?<=, |- )(?:ask )?([^ ]+) (?:to|can|will|should) do (?:it|this)`,
);

function onlyOneNamed(
  name: string,
  members: Members,
  namesOf: (member: Members[number]) => (string | null)[],
): string | null {
  const [first, second] = members.filter((member) =>
    namesOf(member).some((one) => one && plainWords(one) === name),
  );
  return first && !second ? first.id : null;
}

/** By full name or label, else by first name. A name that two members share names neither. */
export function memberNamed(said: string, members: Members): string | null {
  const name = plainWords(said).replace(/^(?:my|our|the) /, '');
  return (
    onlyOneNamed(name, members, ({ displayName, label }) => [displayName, label]) ??
    onlyOneNamed(name, members, ({ displayName }) => displayName.split(' ', 1))
  );
}

/** Takes "ask Sam to" when Sam is a member. "Ask the teacher to sign it" is the user's own task. */
export function takeAssignee(sentence: Sentence, members: Members): string | null {
  for (const pattern of [ASKED, ASSIGNED]) {
    const found = sentence.first(pattern);
    const memberId = found && memberNamed(found.groups.find((group) => group !== undefined) ?? '', members);
    if (memberId === null || !found) continue;
    sentence.take(found);
    return memberId;
  }
  return null;
}
