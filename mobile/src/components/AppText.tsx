import { memo, type ReactElement } from 'react';
import { Words } from './primitives';
import type { WordsProps } from './primitives/props';

const VARIANTS = {
  display: 'text-3xl font-extrabold',
  title: 'text-2xl font-bold',
  figure: 'text-xl font-semibold',
  heading: 'text-lg font-bold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  row: 'text-row font-medium',
  plain: 'text-row',
  note: 'text-note',
  label: 'text-note font-semibold',
  small: 'text-sm font-semibold',
  caption: 'text-xs',
  tag: 'text-xs font-semibold',
  tiny: 'text-2xs font-semibold',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  page: 'text-page',
  'on-accent': 'text-on-accent',
  'on-brand': 'text-on-brand',
};

export type Tone = keyof typeof TONES;

export const LARGEST_TEXT_SCALE = 1.5;
const LARGEST_FIXED_SCALE = 1.1;

interface Props extends WordsProps {
  variant?: keyof typeof VARIANTS;
  /** Ink by default; muted for the `note` variant. */
  tone?: Tone;
  /** A colour from `useTint`, in place of a tone. */
  colour?: string;
  /** For text inside a shape that cannot grow with it. */
  fixed?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  tone,
  colour,
  fixed,
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  const toneClass = TONES[tone ?? (variant === 'note' ? 'muted' : 'ink')];
  return (
    <Words
      maxFontSizeMultiplier={fixed ? LARGEST_FIXED_SCALE : LARGEST_TEXT_SCALE}
      className={`${VARIANTS[variant]} ${toneClass} ${className}`}
      style={colour ? { color: colour, ...style } : style}
      {...rest}
    />
  );
});
