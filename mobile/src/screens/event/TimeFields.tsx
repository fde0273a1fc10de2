import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { startingAt } from '@family-calendar/shared/events';
import { weekdayOfDate, type LocalDate, type WallMinutes } from '@family-calendar/shared/time';
import { DatePicker, FormToggle, PickerRow, RowGroup, TimePicker } from '../../components';
import { AS_AN_EDIT, type FormPartProps } from './formParts';

export function TimeFields({ form }: FormPartProps): ReactElement {
  const { control, getValues, setValue, trigger } = form;
  const [allDay, startDate, startTime, endDate, endTime] = useWatch({
    control,
    name: ['allDay', 'startDate', 'startTime', 'endDate', 'endTime'],
  });
  const { errors } = useFormState({ control, name: 'endDate' });

  function moveStart(date: LocalDate, time: WallMinutes): void {
    const moved = startingAt(getValues(), date, time);
    const repeat = getValues('repeat');
    if (repeat && repeat !== 'asItIs' && !repeat.weekdays.includes(weekdayOfDate(date))) {
      const weekdays = repeat.weekdays.map((day) =>
        day === weekdayOfDate(startDate) ? weekdayOfDate(date) : day,
      );
      setValue('repeat', { ...repeat, weekdays }, AS_AN_EDIT);
    }
    for (const field of ['startDate', 'startTime', 'endTime', 'endDate'] as const)
      setValue(field, moved[field], AS_AN_EDIT);
  }

  function changeEndTime(time: WallMinutes): void {
    setValue('endTime', time, AS_AN_EDIT);
    void trigger('endDate');
  }

  return (
    <RowGroup>
      <FormToggle control={control} name="allDay" label="All day" />
      <PickerRow label="Starts">
        <DatePicker label="Start date" value={startDate} onChange={(date) => moveStart(date, startTime)} />
        {!allDay && (
          <TimePicker label="Start time" value={startTime} onChange={(time) => moveStart(startDate, time)} />
        )}
      </PickerRow>
      <PickerRow label="Ends" error={errors.endDate?.message}>
        <DatePicker
          label="End date"
          value={endDate}
          min={startDate}
          onChange={(date) => setValue('endDate', date, AS_AN_EDIT)}
        />
        {!allDay && <TimePicker label="End time" value={endTime} onChange={changeEndTime} />}
      </PickerRow>
      {allDay && (
        <FormToggle
          control={control}
          name="busy"
          label="Busy"
          subtitle="No tasks are offered on these days."
        />
      )}
    </RowGroup>
  );
}
