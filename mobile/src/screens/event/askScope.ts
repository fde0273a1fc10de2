import type { Scope } from '@family-calendar/shared/events';
import { askToChoose } from '../../components';

const SCOPE_LABELS: Record<Scope, string> = {
  this: 'This one',
  later: 'This and later ones',
  all: 'All of them',
};

/** Asks which dates of a series are meant, unless there is no choice. Null means cancelled. */
export async function askScope(
  title: string,
  scopes: readonly Scope[],
  destructive = false,
): Promise<Scope | null> {
  if (scopes.length < 2) return scopes[0] ?? null;
  return askToChoose({
    title,
    options: scopes.map((value) => ({ value, label: SCOPE_LABELS[value], destructive })),
  });
}
