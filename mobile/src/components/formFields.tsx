import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';
import { DateRow } from './DateRow';
import { NumberRow, type NumberRowProps } from './NumberRow';
import type { DatePickerProps } from './pickerProps';
import { SegmentsRow, type SegmentsRowProps } from './SegmentsRow';
import { TextBox, type TextBoxProps } from './TextBox';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';

/** A row's props, with a react-hook-form field in place of its value, change handler and error. */
type Bound<Form extends FieldValues, Output, RowProps> = Omit<RowProps, 'value' | 'onChange' | 'error'> & {
  control: Control<Form, unknown, Output>;
  name: FieldPath<Form>;
};

export function FormText<Form extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Form, Output, TextBoxProps>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={value ?? ''}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormNumber<Form extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Form, Output, NumberRowProps>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  // A schema's own words for a wrong type are written for programmers.
  const message = error?.message?.startsWith('Invalid input') ? 'Enter a whole number.' : error?.message;
  return (
    <NumberRow
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={message}
      {...rest}
    />
  );
}

export function FormToggle<Form extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Form, Output, ToggleRowProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ToggleRow value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}

export function FormDate<Form extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Form, Output, DatePickerProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateRow value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}

export function FormChoice<Form extends FieldValues, Output, Value>({
  control,
  name,
  ...rest
}: Bound<Form, Output, ChoiceRowProps<Value>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceRow<Value>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormSegments<Form extends FieldValues, Output, Value>({
  control,
  name,
  ...rest
}: Bound<Form, Output, SegmentsRowProps<Value>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SegmentsRow<Value>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
