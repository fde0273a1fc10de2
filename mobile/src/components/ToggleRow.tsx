import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '../theme';
import type { IconName } from './Icon';
import { ItemRow } from './ItemRow';
import { Box } from './primitives';

export interface ToggleRowProps {
  label: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  error?: string;
}

export function ToggleRow({ label, value, onChange, disabled, ...rest }: ToggleRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ItemRow
      title={label}
      action={
        <Box className="px-2">
          <Switch
            aria-label={label}
            value={value}
            onValueChange={onChange}
            disabled={disabled}
            trackColor={{ false: palette.rim, true: palette.accent }}
            thumbColor={palette['on-brand']}
          />
        </Box>
      }
      {...rest}
    />
  );
}
