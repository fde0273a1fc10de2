import type { ReadingContext } from './context';
import { EMPTY_DRAFT, type TaskDraft } from './draft';
import { canBeDoneAnywhere, isErrand } from './taskKind';

export function readLimits(text: string, _context: ReadingContext): TaskDraft {
  return { ...EMPTY_DRAFT, title: text.trim() };
}

export function readRequests(text: string, context: ReadingContext): TaskDraft[] {
  return text
    .split('\n')
    .map((line) => readLimits(line, context))
    .filter(({ title }) => title !== '')
    .map((draft) => ({ ...draft, errand: isErrand(draft.title), anywhere: canBeDoneAnywhere(draft.title) }));
}
