import type { ComponentProps, ReactElement } from 'react';
import { Icon } from './Icon';
import { ItemRow } from './ItemRow';

interface Props extends Pick<
  ComponentProps<typeof ItemRow>,
  'title' | 'subtitle' | 'value' | 'action' | 'disabled'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ checked, onChange, ...rest }: Props): ReactElement {
  return (
    <ItemRow
      role="checkbox"
      aria-checked={checked}
      leading={
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          tone={checked ? 'accent' : 'muted'}
          size={24}
        />
      }
      trailing={false}
      onPress={() => onChange(!checked)}
      {...rest}
    />
  );
}
