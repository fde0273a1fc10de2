import { useState, type ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { ItemRow } from './ItemRow';
import type { Option } from './option';
import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

export interface ChoiceRowProps<Value> {
  label: string;
  subtitle?: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown while no option has the value. */
  placeholder?: string;
  disabled?: boolean;
  error?: string;
}

/** A row that shows the chosen option and opens a sheet of the others. */
export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...rest
}: ChoiceRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const pick = (next: Value): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <ItemRow
        title={label}
        value={options.find((option) => option.value === value)?.label ?? placeholder}
        trailing={<Icon name="chevron-expand" size={16} />}
        onPress={() => setOpen(true)}
        {...rest}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <OptionList label={label} options={options} value={value} onChange={pick} />
      </Sheet>
    </>
  );
}
