import type { ReactElement } from 'react';
import type { PickerProps } from './pickerProps';
import { PickerRow } from './PickerRow';
import { TimePicker } from './pickers';

export function TimeRow({ error, ...picker }: PickerProps<number> & { error?: string }): ReactElement {
  return (
    <PickerRow label={picker.label} error={error}>
      <TimePicker {...picker} />
    </PickerRow>
  );
}
