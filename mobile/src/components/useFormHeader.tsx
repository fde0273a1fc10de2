import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { IconButton } from './IconButton';
import { showProblem } from './ToastHost';
import { useUnsavedGuard } from './useUnsavedGuard';

interface FormHeader {
  /** Replaces the route's title. */
  title?: string;
  dirty: boolean;
  saving?: boolean;
  /** If it rejects, the form stays open and the error is shown. */
  onSave: () => unknown;
}

interface FormExits {
  /** Goes back without asking. */
  close: () => void;
  /** Lets the next navigation through without asking. */
  release: () => void;
}

/** Puts ✕ and ✓ in the header, and guards unsaved changes. */
export function useFormHeader({ title, dirty, saving, onSave }: FormHeader): FormExits {
  const navigation = useNavigation();
  const release = useUnsavedGuard(dirty);
  const latestSave = useRef(onSave);
  useLayoutEffect(() => {
    latestSave.current = onSave;
  });
  useLayoutEffect(() => {
    const save = (): void =>
      void Promise.resolve()
        .then(() => latestSave.current())
        .catch(showProblem);
    navigation.setOptions({
      ...(title && { title }),
      headerLeft: () => (
        <IconButton
          icon="close"
          label="Close"
          kind="disc"
          className="web:ml-2.5"
          onPress={() => navigation.goBack()}
        />
      ),
      headerRight: () => (
        <IconButton
          icon="checkmark"
          label="Save"
          kind="filled"
          className="web:mr-2.5"
          busy={saving}
          onPress={save}
        />
      ),
    });
  }, [navigation, saving, title]);
  const close = (): void => {
    release();
    navigation.goBack();
  };
  return { close, release };
}
