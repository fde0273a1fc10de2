import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { guardClosing } from '../platform/dialogs';
import { askToConfirm } from './QuestionHost';

/** Asks before any exit from a form with unsaved changes. Call the result once they are saved. */
export function useUnsavedGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      released.current ||
      (await askToConfirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  useEffect(() => {
    released.current = false;
    return dirty ? guardClosing() : undefined;
  }, [dirty]);
  return useCallback(() => {
    released.current = true;
  }, []);
}
