import { Fragment, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { createSlot } from './createSlot';
import { Icon } from './Icon';
import { Box } from './primitives';

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 8000;
/** Clears the tab bar and the buttons that float above it. */
const LIFT = 136;

interface ToastOptions {
  undo?: () => unknown;
  action?: { label: string; onPress: () => unknown };
  /** Marks something that did not work. */
  problem?: boolean;
}

const shown = createSlot<Omit<ToastOptions, 'undo'> & { message: string }>();

const footRoom = createSlot<number>();

/** For a bar under the tabs, which pushes them up by this many points. Null when it has gone. */
export const liftToasts = footRoom.set;

/** Says what just happened, in place of the toast before. */
export function showToast(message: string, { undo, action, problem }: ToastOptions = {}): void {
  shown.set({ message, problem, action: undo ? { label: 'Undo', onPress: undo } : action });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a failure, such as a save that the device's storage refused. Fits `promise.catch`. */
export function showProblem(error: unknown): void {
  showToast(error instanceof Error ? error.message : 'That did not work. Please try again.', {
    problem: true,
  });
}

// iOS draws modal screens above the root view.
const AboveModals = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export function ToastHost(): ReactElement | null {
  const toast = shown.useContent();
  const lift = footRoom.useContent();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => shown.set(null),
      toast.action || toast.problem ? WITH_ACTION_MS : PLAIN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const act = (): void => {
    shown.set(null);
    Promise.resolve().then(toast.action?.onPress).catch(showProblem);
  };
  return (
    <AboveModals>
      <Box
        pointerEvents="box-none"
        className="absolute inset-x-4 items-center"
        style={{ bottom: LIFT + (lift ?? insets.bottom) }}
      >
        <Box
          role="status"
          pointerEvents="box-none"
          className="min-h-12 max-w-full flex-row items-center rounded-2xl border border-rim bg-floating shadow-lg shadow-scrim/25"
        >
          <Box pointerEvents="none" className="max-w-md shrink flex-row items-center gap-2 px-4 py-3">
            {toast.problem && <Icon name="alert-circle" tone="warning" />}
            <AppText variant="row" className="shrink">
              {toast.message}
            </AppText>
          </Box>
          {toast.action && (
            <ActionButton compact kind="link" label={toast.action.label} onPress={act} className="mr-1" />
          )}
        </Box>
      </Box>
    </AboveModals>
  );
}
