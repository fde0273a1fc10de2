import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { IconButton } from './IconButton';
import { showProblem } from './ToastHost';
import { useUnsavedGuard } from './useUnsavedGuard';

/** A save to the device is over before this, and a spinner would only delay it. */
const SPINNER_AFTER_MS = 200;

interface FormHeader {
  /** Replaces the route's title. */
  title?: string;
  dirty: boolean;
  /** For a save that `onSave` does not wait for. */
  saving?: boolean;
  /** ✓ is ignored until it settles. If it rejects, the form stays open and the error is shown. */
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
  const isSaving = useRef(false);
  const [isSlow, setSlow] = useState(false);
  const busy = saving || isSlow;
  useLayoutEffect(() => {
    async function save(): Promise<void> {
      if (isSaving.current) return;
      isSaving.current = true;
      const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
      try {
        await latestSave.current();
      } catch (error) {
        showProblem(error);
      }
      clearTimeout(timer);
      setSlow(false);
      isSaving.current = false;
    }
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
          busy={busy}
          onPress={() => void save()}
        />
      ),
    });
  }, [navigation, busy, title]);
  const close = (): void => {
    release();
    navigation.goBack();
  };
  return { close, release };
}
