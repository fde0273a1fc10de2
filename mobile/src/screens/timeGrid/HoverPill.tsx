import type { ReactElement } from 'react';
import { AppText, Icon, Tappable, type IconName } from '../../components';

interface Props {
  label: string;
  icon?: IconName;
  /** Shows the icon alone. */
  round?: boolean;
  onPress: () => void;
}

/** A secondary button that floats over the timeline. */
export function HoverPill({ label, icon, round, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-11 flex-row items-center justify-center gap-1.5 rounded-full border border-rim bg-floating active:bg-well ${round ? 'w-11' : 'px-3.5'}`}
    >
      {icon && <Icon name={icon} tone="accent" size={round ? 20 : 17} />}
      {!round && (
        <AppText variant="label" fixed>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}
