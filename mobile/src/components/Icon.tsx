import { memo, type ReactElement } from 'react';
import { usePalette } from '../theme';
import { Glyph, type IconName } from './primitives/Glyph';
import type { Tone } from './AppText';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Decoration only: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'muted', colour }: Props): ReactElement {
  const palette = usePalette();
  return <Glyph name={name} size={size} colour={colour ?? palette[tone]} />;
});
