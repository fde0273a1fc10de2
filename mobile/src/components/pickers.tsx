import { MINUTE } from '@family-calendar/shared/time';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatDay, formatWallTime } from '../lib/format';
import { usePalette, useScheme } from '../theme';
import { AppText } from './AppText';
import type { DatePickerProps, PickerProps } from './pickerProps';
import { Tappable } from './primitives';

interface MomentProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  text: string;
  minimumDate?: Date;
}

/** The system's picker works in UTC here, so the device's zone cannot shift a date or a wall time. */
function MomentPicker({ label, text, onChange, ...moment }: MomentProps): ReactElement {
  const scheme = useScheme();
  const { accent } = usePalette();
  const options = {
    ...moment,
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) => onChange(picked),
  };
  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        {...options}
        accessibilityLabel={label}
        display="compact"
        themeVariant={scheme}
        accentColor={accent}
      />
    );
  }
  return (
    <Tappable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open(options)}
      className="min-h-11 justify-center rounded-lg bg-well px-3 active:opacity-60"
    >
      <AppText variant="plain">{text}</AppText>
    </Tappable>
  );
}

export function DatePicker({ label, value, onChange, min }: DatePickerProps): ReactElement {
  return (
    <MomentPicker
      mode="date"
      label={label}
      text={formatDay(value)}
      value={new Date(`${value}T12:00:00Z`)}
      minimumDate={min ? new Date(`${min}T00:00:00Z`) : undefined}
      onChange={(picked) => onChange(picked.toISOString().slice(0, 10))}
    />
  );
}

export function TimePicker({ label, value, onChange }: PickerProps<number>): ReactElement {
  return (
    <MomentPicker
      mode="time"
      label={label}
      text={formatWallTime(value)}
      value={new Date(Date.UTC(2020, 0, 1) + value * MINUTE)}
      onChange={(picked) => onChange(picked.getUTCHours() * 60 + picked.getUTCMinutes())}
    />
  );
}
