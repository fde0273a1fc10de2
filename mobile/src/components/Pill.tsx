import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Box, Tappable } from './primitives';

interface Props {
  label: string;
  icon?: IconName;
  /** A member's colour, shown as a dot. */
  dot?: string;
  selected?: boolean;
  /** With `selected` given, a pill is a checkbox unless it is one of several radios. */
  role?: 'radio';
  'aria-label'?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A chip: 32 points to the eye and 44 to the thumb. Lay several out in a `flex-row flex-wrap gap-x-2`. */
export function Pill({ label, icon, dot, selected, role, disabled, ...rest }: Props): ReactElement {
  const tone = selected ? 'on-accent' : 'ink';
  return (
    <Tappable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      disabled={disabled}
      className={`min-h-11 min-w-11 max-w-full justify-center active:opacity-60 ${disabled ? 'opacity-60' : ''}`}
      {...rest}
    >
      <Box
        className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${selected ? 'border-accent bg-accent' : 'border-rim'}`}
      >
        {dot && selected ? <Icon name="checkmark" size={12} tone={tone} /> : null}
        {dot && !selected ? (
          <Box className="h-3 w-3 rounded-full border border-card" style={{ backgroundColor: dot }} />
        ) : null}
        {icon && <Icon name={icon} size={15} tone={selected ? tone : 'muted'} />}
        <AppText variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </AppText>
      </Box>
    </Tappable>
  );
}
