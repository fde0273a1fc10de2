import type { WallHours } from '@family-calendar/shared/model';
import type { ReactElement } from 'react';
import { AppText, PickerRow, TimePicker } from '../../components';

interface Props {
  label: string;
  value: WallHours;
  onChange: (hours: WallHours) => void;
  error?: string;
}

export function HoursRow({ label, value, onChange, error }: Props): ReactElement {
  const runsOvernight = value.end <= value.start && value.end > 0;
  return (
    <PickerRow label={runsOvernight ? `${label}, overnight` : label} error={error}>
      <TimePicker
        label={`${label} from`}
        value={value.start}
        onChange={(start) => onChange({ ...value, start })}
      />
      <AppText variant="note">to</AppText>
      <TimePicker
        label={`${label} until`}
        value={value.end}
        onChange={(end) => onChange({ ...value, end })}
      />
    </PickerRow>
  );
}
