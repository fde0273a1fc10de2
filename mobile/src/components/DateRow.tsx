import type { ReactElement } from 'react';
import type { DatePickerProps } from './pickerProps';
import { PickerRow } from './PickerRow';
import { DatePicker } from './pickers';

export function DateRow({ error, ...picker }: DatePickerProps & { error?: string }): ReactElement {
  return (
    <PickerRow label={picker.label} error={error}>
      <DatePicker {...picker} />
    </PickerRow>
  );
}
