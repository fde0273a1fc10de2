import type { RowEdit } from '@family-calendar/shared/model';
import { showProblem, showToast } from '../components';
import { appStore } from '../store/appStore';
import { writtenValues } from '../store/undoGuard';

interface SaveOptions {
  /** Shown in a toast that offers Undo. */
  undoMessage?: string;
}

/** True once the edits are in the queue. False if they are not, which the user has been told. */
export type Save = (edits: readonly RowEdit[], options?: SaveOptions) => Promise<boolean>;

function undoing(edits: readonly RowEdit[], undo: readonly RowEdit[]): () => Promise<unknown> {
  const read = (): string => writtenValues(appStore.getState().view?.rows, edits);
  const saved = read();
  return async () =>
    read() === saved ? save(undo) : showToast('That has changed since, so it stays as it is.');
}

const save: Save = async (edits, { undoMessage } = {}) => {
  try {
    const { undo } = await appStore.save(edits);
    if (undoMessage) showToast(undoMessage, { undo: undo.length > 0 ? undoing(edits, undo) : undefined });
    return true;
  } catch (error) {
    showProblem(error);
    return false;
  }
};

export function useSave(): Save {
  return save;
}

export function newId(): string {
  return appStore.newId();
}
