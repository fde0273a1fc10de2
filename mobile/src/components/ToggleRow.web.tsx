import type { ReactElement } from 'react';
import { ItemRow } from './ItemRow';
import { Box } from './primitives';
import type { ToggleRowProps } from './ToggleRow';

/** The browser's Switch is 20 points tall, so here the whole row is the switch. */
export function ToggleRow({ label, value, onChange, ...rest }: ToggleRowProps): ReactElement {
  return (
    <ItemRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      trailing={
        <Box className={`h-[30px] w-[50px] rounded-full p-0.5 ${value ? 'items-end bg-accent' : 'bg-rim'}`}>
          <Box className="h-[26px] w-[26px] rounded-full bg-on-brand" />
        </Box>
      }
      {...rest}
    />
  );
}
