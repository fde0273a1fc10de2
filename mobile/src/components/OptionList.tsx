import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ItemRow } from './ItemRow';
import type { Option } from './option';
import { Box } from './primitives';
import { RowGroup } from './RowGroup';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A card of rows, with a tick on the chosen one. */
export function OptionList<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <Box role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <ItemRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            trailing={option.value === value && <Icon name="checkmark" tone="accent" />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </Box>
  );
}
