import type { ReactElement } from 'react';
import type { Option } from './option';
import { Pill } from './Pill';
import { Box } from './primitives';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

export function PillChoices<Value>({
  label,
  options,
  value,
  onChange,
  className = '',
}: Props<Value>): ReactElement {
  return (
    <Box role="radiogroup" aria-label={label} className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
}
