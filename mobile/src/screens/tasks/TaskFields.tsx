import { isChild, membersInOrder } from '@family-calendar/shared/rows';
import { energy } from '@family-calendar/shared/model';
import type { TaskForm } from '@family-calendar/shared/tasks';
import { MINUTES_PER_DAY, shiftDate } from '@family-calendar/shared/time';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  AppText,
  Box,
  DateRow,
  FormNumber,
  FormSegments,
  FormToggle,
  Pill,
  PillChoices,
  RowGroup,
  SegmentsRow,
  TimeRow,
  ToggleRow,
} from '../../components';
import { useHousehold, useToday } from '../../hooks';
import { LocationField } from '../travel/LocationField';
import { HoursRow } from './HoursRow';
import { ENERGY_NAMES, memberName } from './taskWords';

interface Props {
  control: Control<TaskForm>;
}

const DUE_PRESETS = [
  { days: 1, label: 'Tomorrow' },
  { days: 3, label: 'In 3 days' },
  { days: 7, label: 'In a week' },
];
const USUAL_DUE_TIME = 17 * 60;
const FINISH_BY = [
  { value: null, label: 'Day before' },
  { value: MINUTES_PER_DAY, label: 'End of day' },
  { value: USUAL_DUE_TIME, label: 'Set time' },
];
const SHOP_HOURS = { start: 9 * 60, end: 17 * 60 };
const ENERGY_OPTIONS = energy.options.map((value) => ({ value, label: ENERGY_NAMES[value] }));

export function DueFields({ control }: Props): ReactElement {
  const today = useToday();
  const { field: deadline, fieldState } = useController({ control, name: 'deadline' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  const setTime = dueTime.value === MINUTES_PER_DAY ? null : dueTime.value;
  function chooseDate(date: string): void {
    deadline.onChange(date);
    // The day before today has no time left in it.
    if (date === today && dueTime.value === null) dueTime.onChange(MINUTES_PER_DAY);
  }
  return (
    <RowGroup>
      <Box>
        <DateRow label="Due" value={deadline.value} onChange={chooseDate} error={fieldState.error?.message} />
        <PillChoices
          label="Presets for Due"
          className="px-3.5 pb-1.5"
          options={DUE_PRESETS.map(({ days, label }) => ({ value: shiftDate(today, days), label }))}
          value={deadline.value}
          onChange={chooseDate}
        />
      </Box>
      <SegmentsRow
        label="Finish by"
        options={FINISH_BY}
        value={setTime === null ? dueTime.value : USUAL_DUE_TIME}
        onChange={dueTime.onChange}
      />
      {setTime !== null && <TimeRow label="Due time" value={setTime} onChange={dueTime.onChange} />}
    </RowGroup>
  );
}

export function LengthField({ control }: Props): ReactElement {
  return (
    <FormNumber control={control} name="estimateMin" label="Takes about" unit="min" presets={[15, 30, 60]} />
  );
}

export function EnergyField({ control }: Props): ReactElement {
  return (
    <FormSegments
      control={control}
      name="energy"
      label="Energy it takes"
      subtitle="High-energy tasks go in peak hours."
      options={ENERGY_OPTIONS}
    />
  );
}

export function PlaceFields({ control }: Props): ReactElement {
  const { field: hours } = useController({ control, name: 'allowedHours' });
  return (
    <RowGroup>
      <LocationField control={control} />
      <FormToggle
        control={control}
        name="errand"
        label="Errand"
        subtitle="Only before noon on a drained day"
      />
      <FormToggle
        control={control}
        name="anywhere"
        label="Can be done anywhere"
        subtitle="Fits while you wait between stops"
      />
      <ToggleRow
        label="Only at certain hours"
        subtitle="Such as a shop’s opening times"
        value={hours.value !== null}
        onChange={(isOn) => hours.onChange(isOn ? SHOP_HOURS : null)}
      />
      {hours.value && <HoursRow label="Hours" value={hours.value} onChange={hours.onChange} />}
    </RowGroup>
  );
}

export function WhoFields({ control }: Props): ReactElement {
  const { rows, me } = useHousehold();
  const { field } = useController({ control, name: 'memberId' });
  const members = membersInOrder(rows);
  const isGift = field.value !== me.id && !isChild(rows.get('member', field.value));
  return (
    <RowGroup
      note={isGift ? `${memberName(rows, field.value)} chooses the time, and may decline.` : undefined}
    >
      {members.length > 1 && (
        <Box role="radiogroup" aria-label="Who does it" className="px-3.5 pb-1.5 pt-3">
          <AppText variant="row">Who does it</AppText>
          <Box className="flex-row flex-wrap gap-x-2 pt-1">
            {members.map(({ id, displayName, colour }) => (
              <Pill
                key={id}
                role="radio"
                label={id === me.id ? 'Me' : displayName}
                dot={colour}
                selected={id === field.value}
                onPress={() => field.onChange(id)}
              />
            ))}
          </Box>
        </Box>
      )}
      {field.value === me.id && (
        <FormToggle
          control={control}
          name="private"
          label="Private"
          subtitle="The family sees only that you are busy"
        />
      )}
    </RowGroup>
  );
}
