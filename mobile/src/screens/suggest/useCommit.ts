import type { RowEdit } from '@family-calendar/shared/model';
import { acceptedNow } from '@family-calendar/shared/tasks';
import { useRef } from 'react';
import { useSave } from '../../hooks';

/** `kept` is saved first and apart, so that Undo leaves it be. */
type Commit = (
  edits: readonly RowEdit[],
  undoMessage?: string,
  then?: () => void,
  kept?: readonly RowEdit[],
) => void;

/** Saves, then goes on. A second tap while the first is being saved is ignored. */
export function useCommit(): Commit {
  const save = useSave();
  const isSaving = useRef(false);
  return async (edits, undoMessage, then, kept) => {
    if (isSaving.current) return;
    isSaving.current = true;
    const isReady = kept === undefined || (await save(kept));
    if (isReady && (await save(acceptedNow(edits, Date.now()), { undoMessage }))) then?.();
    isSaving.current = false;
  };
}
