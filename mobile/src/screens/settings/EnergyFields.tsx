import { energyProfile, type EnergyProfile } from '@family-calendar/shared/protocol';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FormNumber, ItemRow, PickerRow, RowGroup, TimePicker } from '../../components';
import { drainExample } from './drainExample';

interface Props {
  control: Control<EnergyProfile>;
}

function HoursRow({ control, hours, label }: Props & { hours: 'peak' | 'low'; label: string }): ReactElement {
  const start = useController({ control, name: `${hours}Start` });
  const end = useController({ control, name: `${hours}End` });
  return (
    <PickerRow label={label} error={(start.fieldState.error ?? end.fieldState.error)?.message}>
      <TimePicker label={`${label} start`} value={start.field.value} onChange={start.field.onChange} />
      <TimePicker label={`${label} end`} value={end.field.value} onChange={end.field.onChange} />
    </PickerRow>
  );
}

export function EnergyFields({ control }: Props): ReactElement {
  const threshold = energyProfile.shape.drainThreshold.safeParse(
    useWatch({ control, name: 'drainThreshold' }),
  ).data;
  return (
    <>
      <RowGroup title="Energy" note="Hard tasks are offered in peak hours. Low hours are offered last.">
        <HoursRow control={control} hours="peak" label="Peak hours" />
        <HoursRow control={control} hours="low" label="Low hours" />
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
      <RowGroup title="Full days" note="On a full day, no errand is offered after noon.">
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
