import type { ReactElement } from 'react';
import { Box, Tappable } from './primitives';
import type { BoxProps } from './primitives/props';
import { SOFT_GROUNDS, type Mood } from './tones';

interface Props extends Omit<BoxProps, 'pointerEvents'> {
  /** Tints the whole card. */
  tone?: Mood;
  /** Makes the card one button, so it must hold no other control. */
  onPress?: () => void;
}

/** A card, with 8 points between its children. */
export function Panel({ tone, onPress, className = '', ...rest }: Props): ReactElement {
  const ground = tone ? `border-transparent ${SOFT_GROUNDS[tone]}` : 'border-line bg-card';
  const frame = `gap-2 rounded-2xl border p-4 ${ground} ${className}`;
  if (!onPress) return <Box className={frame} {...rest} />;
  return <Tappable role="button" onPress={onPress} className={`${frame} active:opacity-70`} {...rest} />;
}
