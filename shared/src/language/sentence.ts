import { compoundNumber, plainForm, repairTranscript } from './spelling';

/** Stands in `plain` for words that have been read, so that later patterns cannot match them. */
export const READ = '§+';
export const PUNCTUATION = '[-,;:.!?()…|]';
/** Passes over marks and words that have been read. */
export const SKIP = `(?:(?:${READ}|${PUNCTUATION}) )*`;
/** Looks ahead to the end of a clause, from the end of a word. */
export const CLAUSE_END = `(?= (?:$|§|${PUNCTUATION} ))`;
/** Looks back to the start of a clause, from the start of a word. */
export const CLAUSE_START = `(?<=^|§ |(?:^| )${PUNCTUATION} )`;

/** A part of `plain`. Its end lies after its last word's space. */
export interface Stretch {
  from: number;
  to: number;
}

export interface Found extends Stretch {
  groups: readonly (string | undefined)[];
}

interface Word extends Stretch {
  typed: Stretch;
}

const MARKS = ',;!?()…|"“”–—~§';
const WORD = new RegExp(`https?://[^ ]*[^ ${MARKS}.]|(?:[^ ${MARKS}.:@]|[.:@](?=[^ ${MARKS}.:]))+|[^ ]`, 'g');

/** Matches whole words, and only at the position that it is asked about. */
export function phrase(source: string): RegExp {
  return new RegExp(`(?:${source}) `, 'y');
}

/** Matches whole words anywhere in a sentence. */
export function phraseAnywhere(source: string): RegExp {
  return new RegExp(`(?<![^ ])(?:${source}) `, 'g');
}

/** "Forty-five" and "half-hour" are two words to the patterns; "check-in" and "2-4pm" are one. */
function hyphenParts(word: string): string[] {
  const parts = word.split('-');
  const opensNumber = /^(?:[\d.]+|half|an|high|low|medium|mid)$/.test(plainForm(parts[0] ?? ''));
  return opensNumber && /^[a-z]/i.test(parts[1] ?? '') && !parts.includes('') ? parts : [word];
}

function typedWords(text: string): (Stretch & { form: string })[] {
  const words: (Stretch & { form: string })[] = [];
  for (const match of text.matchAll(WORD)) {
    let from = match.index;
    for (const part of hyphenParts(match[0])) {
      const last = words[words.length - 1];
      const number = last && compoundNumber(text.slice(last.from, last.to), part);
      const to = from + part.length;
      if (last && number) Object.assign(last, { to, form: number });
      else words.push({ from, to, form: part === '§' ? '¶' : plainForm(part) });
      from = to + 1;
    }
  }
  return words;
}

/** One request. Readers match `plain` and take the words that they understand; the rest is the title. */
export class Sentence {
  /** Lower case with numbers in digits. Every word and mark is followed by one space. */
  plain = '';
  private readonly text: string;
  private readonly words: Word[];

  constructor(text: string) {
    this.text = repairTranscript(text);
    this.words = typedWords(this.text).map(({ form, ...typed }) => {
      const from = this.plain.length;
      this.plain += `${form} `;
      return { from, to: this.plain.length, typed };
    });
  }

  matchAt(pattern: RegExp, from: number): Found | null {
    pattern.lastIndex = from;
    const match = pattern.exec(this.plain);
    return match && { from: match.index, to: match.index + match[0].length, groups: match.slice(1) };
  }

  first(pattern: RegExp): Found | null {
    return this.matchAt(pattern, 0);
  }

  all(pattern: RegExp): Found[] {
    const found: Found[] = [];
    for (let next = this.first(pattern); next; next = this.matchAt(pattern, next.to)) found.push(next);
    return found;
  }

  wordAfter(position: number): number {
    return this.plain.indexOf(' ', position) + 1;
  }

  /** The unread word that ends at `position`; empty at the start. */
  wordBefore(position: number): string {
    return position < 2 ? '' : this.plain.slice(this.plain.lastIndexOf(' ', position - 2) + 1, position - 1);
  }

  /** Neighbouring read words become one run, so that no pattern has many of them to step over. */
  take({ from, to }: Stretch): void {
    const marked = `${this.plain.slice(0, from)}${'§'.repeat(to - from - 1)} ${this.plain.slice(to)}`;
    this.plain = marked.replace(/§ (?=§)/g, '§§');
  }

  takeFirst(pattern: RegExp): Found | null {
    const found = this.first(pattern);
    if (found) this.take(found);
    return found;
  }

  /** Takes the first match for as long as there is one. */
  takeEvery(pattern: RegExp): void {
    while (this.takeFirst(pattern));
  }

  /** The unread words of a stretch, as they were typed. */
  typed({ from, to }: Stretch = { from: 0, to: this.plain.length }): string {
    const unread = this.words.filter(
      (word) => word.from >= from && word.to <= to && this.plain[word.from] !== '§',
    );
    return unread
      .map(({ typed, from: start }, index) => {
        const last = unread[index - 1];
        const joins = last?.to === start ? this.text.slice(last.typed.to, typed.from) : ' ';
        return joins + this.text.slice(typed.from, typed.to);
      })
      .join('')
      .replace(/ ([,;])/g, '$1')
      .trim();
  }
}

/** A name or title in the form that `plain` would hold it, without its last space. */
export function plainWords(text: string): string {
  return new Sentence(text).plain.trim();
}

/** A pattern and what a match of it means; null when the words turn out to mean nothing. */
export type Rule<Meaning, Given> = readonly [
  RegExp,
  (groups: Found['groups'], given: Given) => Meaning | null,
];

/** The first rule that gives a meaning at `from`, with the position after its words. */
export function applyRules<Meaning, Given>(
  rules: readonly Rule<Meaning, Given>[],
  sentence: Sentence,
  from: number,
  given: Given,
): { meaning: Meaning; to: number } | null {
  for (const [pattern, meaningOf] of rules) {
    const found = sentence.matchAt(pattern, from);
    const meaning = found && meaningOf(found.groups, given);
    if (found && meaning !== null) return { meaning, to: found.to };
  }
  return null;
}
