import type { ReactElement } from 'react';
import type { Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Box, Tappable } from './primitives';
import type { TappableProps } from './primitives/props';
import { Spinner } from './Spinner';

const GROUNDS = { bare: '', disc: 'bg-well', filled: 'bg-accent' };

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  kind?: keyof typeof GROUNDS;
  tone?: Tone;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  kind = 'bare',
  tone = 'ink',
  busy,
  disabled,
  className = '',
  ...rest
}: Props): ReactElement {
  const glyphTone = kind === 'filled' ? 'on-accent' : tone;
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Box className={`h-8 w-8 items-center justify-center rounded-full ${GROUNDS[kind]}`}>
        {busy ? (
          <Spinner tone={glyphTone} />
        ) : (
          <Icon name={icon} tone={glyphTone} size={kind === 'bare' ? 22 : 20} />
        )}
      </Box>
    </Tappable>
  );
}
