import type { RowEdit } from '@family-calendar/shared/model';
import { acceptedNow } from '@family-calendar/shared/tasks';
import { useRef } from 'react';
import { useSave } from '../../hooks';

/** Saves, then goes on. A second tap while the first is being saved is ignored. */
export function useCommit(): (
  edits: readonly RowEdit[],
  undoMessage: string | undefined,
  then?: () => void,
) => void {
  const save = useSave();
  const isSaving = useRef(false);
  return async (edits, undoMessage, then) => {
    if (isSaving.current) return;
    isSaving.current = true;
    if (await save(acceptedNow(edits, Date.now()), { undoMessage })) then?.();
    isSaving.current = false;
  };
}
