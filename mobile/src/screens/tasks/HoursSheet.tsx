import { localDate, wallHours } from '@family-calendar/shared/model';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import {
  ActionButton,
  askToConfirm,
  FormDate,
  FormSegments,
  FormToggle,
  RowGroup,
  Sheet,
  showProblem,
  useUnsavedGuard,
} from '../../components';
import { HoursRow } from './HoursRow';

const hoursForm = z.object({
  date: localDate,
  isOff: z.boolean(),
  hours: wallHours,
  reach: z.enum(['one', 'alike', 'all']),
});
export type HoursValues = z.infer<typeof hoursForm>;

interface Props {
  opened: HoursValues;
  /** For a weekday: its name, and the name of the days that are like it. Without, the form is for one date. */
  weekday?: { name: string; alike: string };
  onSave: (values: HoursValues) => Promise<void>;
  onClose: () => void;
}

export function HoursSheet({ opened, weekday, onSave, onClose }: Props): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(hoursForm),
    defaultValues: opened,
  });
  const { field: hours } = useController({ control, name: 'hours' });
  const isOff = useWatch({ control, name: 'isOff' });
  const reaches = weekday && [
    { value: 'one', label: weekday.name },
    { value: 'alike', label: weekday.alike },
    { value: 'all', label: 'Every day' },
  ];
  const { isDirty } = formState;
  useUnsavedGuard(isDirty);

  async function close(): Promise<void> {
    const question = { title: 'Discard these hours?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' };
    if (!isDirty || (await askToConfirm({ ...question, destructive: true }))) onClose();
  }

  return (
    <Sheet open title={weekday?.name ?? 'One date'} onClose={close}>
      <RowGroup>
        {!weekday && <FormDate control={control} name="date" label="Date" />}
        <FormToggle
          control={control}
          name="isOff"
          label={weekday ? 'Day off' : 'Away'}
          subtitle="No tasks are offered"
        />
        {!isOff && <HoursRow label="Hours" value={hours.value} onChange={hours.onChange} />}
        {reaches && <FormSegments control={control} name="reach" label="Use for" options={reaches} />}
      </RowGroup>
      <ActionButton
        label="Save"
        busy={formState.isSubmitting}
        onPress={() => handleSubmit(onSave)().catch(showProblem)}
      />
    </Sheet>
  );
}
