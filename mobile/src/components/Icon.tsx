import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { usePalette } from '../theme';
import type { Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Decoration only: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'muted', colour }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden selectable={false} name={name} size={size} color={colour ?? palette[tone]} />;
});
