import { TEXT_LIMITS } from '../model';
import type { ReadingContext } from './context';
import { CLAUSE_END, phrase, phraseAnywhere, plainWords, type Found, type Sentence } from './sentence';
import { canBeDoneAnywhere, isErrand } from './taskKind';

const PREPOSITION = phraseAnywhere('(at|in|to|from|visit)(?: (?:the|my|our))?');
const NAME_WORD =
  '(?!(?:for|to|and|with|about|on|in|at|when|while|before|after|so|if|because|by|from|please|then|that|i|it|is) )[^ §,;:.!?()-][^ ]*';
const NAME = phrase(`${NAME_WORD}(?: ${NAME_WORD}){0,4}`);
const ENDS_CLAUSE = /$|[§,;:.!?()-]|please /y;
const COLLECTS = /(?:^| )(?:collect|pick|fetch) /;
const AT_HOME = phraseAnywhere(`(?:at|from) home${CLAUSE_END}`);
const NO_PLACE =
  /^(?:least|most|all|once|last|1th|some|any|home|house|moment|same|end|start|top|bottom|back|front|latest|earliest|ready|night|half|full|desk|table|his|her|their|your|him|them|me|us|this|that|an?|zoom|teams|\d\S*$|[$£€]|https?:)\b|^[$£€]|\.com|@/;
const AIMED_AT =
  /^(?:look|looking|looks|glance|peek|good|better|bad|laugh|shout|yell|aim|point|go|stab|crack|away|keep|set|priced)$/;
const NEEDS_ITS_PLACE = /^(?:be|arrive|stop|stay|meet|call|eat|shop|work|volunteer|help|park|swim|by|§+|)$/;
const PUBLIC_PLACE =
  /(?:^| )(?:pharmacy|chemist'?s?|library|post office|bank|school|nursery|daycare|shops?|store|supermarket|market|mall|gym|pool|vet'?s?|dentist'?s?|doctor'?s?|surgery|clinic|hospital|optician'?s?|garage|tip|dump|(?:dry )?cleaner'?s?|station|airport|cent(?:re|er)|bakery|butcher'?s?|barber'?s?|hairdresser'?s?|groomer'?s?|depot|town)$/;
const GOES_THERE = /(?:^| )(?:go|take|drive|walk|bring|head|run|pop|nip|get|grab|visit) /;

function savedPlaceAt(
  sentence: Sentence,
  from: number,
  places: ReadingContext['places'],
): { name: string; to: number } | null {
  const matches = places.flatMap(({ name, aliases }) =>
    [name, ...aliases]
      .map((spelling) => `${plainWords(spelling).replace(/^the /, '')} `)
      .filter((words) => words.length > 1 && sentence.plain.startsWith(words, from))
      .map((words) => ({ name, to: from + words.length })),
  );
  return matches.sort((a, b) => b.to - a.to)[0] ?? null;
}

function placeAfter(
  sentence: Sentence,
  cue: Found,
  places: ReadingContext['places'],
): { name: string; to: number } | null {
  const [preposition] = cue.groups;
  const doing = sentence.plain.slice(0, cue.to).replace(/§+ /g, '');
  // "Email the form to the school" and "get a quote from the garage" need no trip.
  const travels =
    (isErrand(doing) || GOES_THERE.test(doing)) &&
    !/ (?:quote|price|reply|back|way) (?:home )?from /.test(doing);
  if (canBeDoneAnywhere(doing) || AIMED_AT.test(preposition === 'at' ? sentence.wordBefore(cue.from) : ''))
    return null;
  if (preposition !== 'at' && preposition !== 'in' && !travels) return null;
  const name = sentence.matchAt(NAME, cue.to);
  const saved = savedPlaceAt(sentence, cue.to, places);
  if (saved && (preposition === 'at' || saved.to >= (name?.to ?? 0))) return saved;
  const words = name && sentence.plain.slice(name.from, name.to - 1);
  if (!name || !words || NO_PLACE.test(words)) return null;
  const collects = preposition === 'from' && COLLECTS.test(doing) && /^[A-Z]/.test(sentence.typed(name));
  // With no comma, nothing says where the place ends in "at the shop buy nappies".
  const runsOn = cue.from === 0 && !/[a-z]/.test(sentence.plain.slice(name.to));
  if (runsOn) return null;
  const isPlace =
    collects ||
    preposition === 'at' ||
    (PUBLIC_PLACE.test(words) && (preposition !== 'in' || /town|library/.test(words)));
  return isPlace ? { name: sentence.typed(name).slice(0, TEXT_LIMITS.location), to: name.to } : null;
}

/**
 * Finds where the task is done. A closing "at the post office" is taken out of the title;
 * "go to the post office" would mean nothing without its place, so it stays.
 */
export function takeLocation(sentence: Sentence, places: ReadingContext['places']): string | null {
  if (sentence.first(AT_HOME)) return null;
  for (const cue of sentence.all(PREPOSITION)) {
    const place = placeAfter(sentence, cue, places);
    if (!place) continue;
    const verb = sentence.wordBefore(cue.from);
    const closes = sentence.matchAt(ENDS_CLAUSE, place.to) !== null;
    const standsApart =
      /^(?:§+|,|)$/.test(verb) &&
      /[a-z]/.test(sentence.plain.slice(0, cue.from) + sentence.plain.slice(place.to));
    if (/^(?:at|in)$/.test(cue.groups[0] ?? '') && closes && (standsApart || !NEEDS_ITS_PLACE.test(verb))) {
      sentence.take({ from: cue.from, to: place.to });
    }
    return place.name;
  }
  return null;
}
