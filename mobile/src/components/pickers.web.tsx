import { useState, type ReactElement } from 'react';
import type { DatePickerProps, PickerProps } from './pickerProps';

interface InputProps extends PickerProps<string> {
  type: 'date' | 'time';
  min?: string;
  isComplete: (text: string) => boolean;
}

/** The browser's own picker. Half-typed text stays here until it is a whole value. */
function MomentInput({ label, value, onChange, isComplete, ...rest }: InputProps): ReactElement {
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const type = (text: string): void => {
    setUnfinished(isComplete(text) ? null : text);
    if (isComplete(text)) onChange(text);
  };
  return (
    <input
      required
      aria-label={label}
      value={unfinished ?? value}
      onChange={(event) => type(event.target.value)}
      onBlur={() => setUnfinished(null)}
      className="h-11 rounded-lg bg-well px-2 text-row text-ink"
      {...rest}
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  // Typing a year passes through 0002, 0020 and 0202.
  return <MomentInput type="date" isComplete={(text) => /^(19|2\d)\d\d-/.test(text)} {...props} />;
}

const twoDigits = (figure: number): string => String(figure).padStart(2, '0');

export function TimePicker({ label, value, onChange }: PickerProps<number>): ReactElement {
  return (
    <MomentInput
      type="time"
      label={label}
      isComplete={Boolean}
      value={`${twoDigits(Math.floor(value / 60) % 24)}:${twoDigits(value % 60)}`}
      onChange={(text) => onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5)))}
    />
  );
}
