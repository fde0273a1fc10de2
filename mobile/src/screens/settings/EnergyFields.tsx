import { energyProfile, type EnergyProfile } from '@family-calendar/shared/protocol';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FormNumber, ItemRow, RowGroup } from '../../components';
import { HoursRow } from '../tasks/HoursRow';
import { drainExample } from './drainExample';

interface Props {
  control: Control<EnergyProfile>;
}

function EnergyHours({
  control,
  hours,
  label,
}: Props & { hours: 'peak' | 'low'; label: string }): ReactElement {
  const start = useController({ control, name: `${hours}Start` });
  const end = useController({ control, name: `${hours}End` });
  return (
    <HoursRow
      label={label}
      value={{ start: start.field.value, end: end.field.value }}
      error={(start.fieldState.error ?? end.fieldState.error)?.message}
      onChange={(next) => {
        start.field.onChange(next.start);
        end.field.onChange(next.end);
      }}
    />
  );
}

export function EnergyFields({ control }: Props): ReactElement {
  const threshold = energyProfile.shape.drainThreshold.safeParse(
    useWatch({ control, name: 'drainThreshold' }),
  ).data;
  return (
    <>
      <RowGroup title="Energy" note="Hard tasks are offered in peak hours. Low hours are offered last.">
        <EnergyHours control={control} hours="peak" label="Peak hours" />
        <EnergyHours control={control} hours="low" label="Low hours" />
      </RowGroup>
      <RowGroup title="Breathing room">
        <FormNumber
          control={control}
          name="bufferMin"
          label="Buffer"
          subtitle="Kept free before and after each thing"
          unit="min"
        />
      </RowGroup>
      <RowGroup title="Drained days" note="On a drained day, no errand is offered after noon.">
        <FormNumber
          control={control}
          name="drainThreshold"
          label="Drain threshold"
          subtitle="From 1 to 10. Lower protects more days"
        />
        {threshold !== undefined && <ItemRow icon="battery-half-outline" title={drainExample(threshold)} />}
      </RowGroup>
    </>
  );
}
