export type Mood = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

/** The ground on which text of each tone stays legible. */
export const SOFT_GROUNDS: Record<Mood, string> = {
  accent: 'bg-accent-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  muted: 'bg-well',
};
