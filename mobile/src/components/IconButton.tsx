import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import type { Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const GROUNDS = { bare: '', disc: 'bg-well', filled: 'bg-accent' };

interface Props extends Omit<PressableProps, 'children'> {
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
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <View className={`h-8 w-8 items-center justify-center rounded-full ${GROUNDS[kind]}`}>
        {busy ? (
          <Spinner tone={glyphTone} />
        ) : (
          <Icon name={icon} tone={glyphTone} size={kind === 'bare' ? 22 : 20} />
        )}
      </View>
    </Pressable>
  );
}
