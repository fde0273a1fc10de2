import type { ReactElement } from 'react';
import { usePalette } from '../theme';
import { Box } from './primitives';
import type { Mood } from './tones';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Without a label the bar is decoration, and a screen reader skips it. */
  label?: string;
  tone?: Mood;
}

export function ProgressBar({ fraction, label, tone = 'accent' }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 overflow-hidden rounded-full bg-well"
    >
      <Box className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: palette[tone] }} />
    </Box>
  );
}
