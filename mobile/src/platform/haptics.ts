import * as Haptics from 'expo-haptics';

export type Feel = 'lift' | 'tick' | 'success' | 'refused';

const FEELS: Record<Feel, () => Promise<void>> = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function vibrate(feel: Feel): void {
  // A device with no motor rejects, and the action has already succeeded.
  FEELS[feel]().catch(() => undefined);
}
