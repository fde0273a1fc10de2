import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { Tappable } from './primitives';

interface Props {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function FloatingButton({ label, icon = 'add', onPress }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute h-14 w-14 items-center justify-center rounded-full bg-accent active:opacity-80"
      style={{ bottom: 16 + insets.bottom, right: 16 + insets.right }}
    >
      <Icon name={icon} tone="on-accent" size={28} />
    </Tappable>
  );
}
