export interface PickerProps<Value> {
  /** What a screen reader says. */
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export interface DatePickerProps extends PickerProps<string> {
  /** The earliest date offered. */
  min?: string;
}
