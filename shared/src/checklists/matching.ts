import type { Row } from '../model';
import type { HouseholdRows } from '../rows';

type Template = Row<'template'>;

/** Emoji, and the scripts that are written without spaces. */
const STANDS_ALONE = /[\p{So}\u3040-\u30ff\u3400-\u9fff]/gu;
const WORD = /[\p{L}\p{M}\p{N}\p{So}]+/gu;

/** With a space at each side of each word, so that `includes` finds only whole words. */
function spacedWords(text: string): string {
  const plain = text.normalize('NFKC').toLowerCase().replaceAll('\ufe0f', '');
  return ` ${plain.replace(STANDS_ALONE, ' $& ').match(WORD)?.join(' ') ?? ''} `;
}

export function templatesInOrder(rows: HouseholdRows): Template[] {
  return [...rows.all('template')].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

export function keywordsOf({ keywords, name }: Template): string[] {
  return keywords.length > 0 ? keywords : [name];
}

/** Finds the first template with a keyword among a title's words. */
export function templateFinder(rows: HouseholdRows): (title: string) => Template | undefined {
  const candidates = templatesInOrder(rows)
    .filter(({ items }) => items.length > 0)
    .map((template) => ({ template, phrases: keywordsOf(template).map(spacedWords) }));
  return (title) => {
    if (candidates.length === 0) return undefined;
    const words = spacedWords(title);
    return candidates.find(({ phrases }) => phrases.some((phrase) => phrase.trim() && words.includes(phrase)))
      ?.template;
  };
}
