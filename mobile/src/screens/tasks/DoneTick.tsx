import type { ReactElement } from 'react';
import { Icon, Tappable } from '../../components';

interface Props {
  title: string;
  isDone: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function DoneTick({ title, isDone, disabled, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={`Done: ${title}`}
      aria-checked={isDone}
      disabled={disabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center active:opacity-50 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        tone={isDone ? 'accent' : 'muted'}
        size={26}
      />
    </Tappable>
  );
}
