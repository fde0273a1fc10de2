import type { ReactElement } from 'react';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './primitives';
import type { TappableProps } from './primitives/props';
import { Spinner } from './Spinner';

const KINDS = {
  filled: { ground: 'bg-accent', tone: 'on-accent' },
  soft: { ground: 'bg-accent-soft', tone: 'accent' },
  outlined: { ground: 'border border-rim', tone: 'ink' },
  link: { ground: '', tone: 'accent' },
  danger: { ground: 'bg-danger-soft', tone: 'danger' },
  brand: { ground: 'bg-brand-deep', tone: 'on-brand' },
  brandLink: { ground: '', tone: 'on-brand' },
} satisfies Record<string, { ground: string; tone: Tone }>;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For buttons inside a card or a row. Still 44 points tall. */
  compact?: boolean;
}

export function ActionButton({
  label,
  kind = 'filled',
  icon,
  busy,
  compact,
  disabled,
  className = '',
  ...rest
}: Props): ReactElement {
  const { ground, tone } = KINDS[kind];
  const size = compact ? 'min-h-11 px-3 py-2' : 'min-h-[50px] px-4 py-3';
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-xl active:opacity-70 ${size} ${ground} ${disabled ? 'opacity-60' : ''} ${className}`}
      {...rest}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={18} />}
      <AppText variant={compact ? 'row' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
