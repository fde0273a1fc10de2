import { profileOf } from '@family-calendar/shared/rows';
import { nudgeSettingsForm } from '@family-calendar/shared/upNext';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormText, FormToggle, Page, RowGroup, useFormHeader } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { changedValues } from '../settings/changedValues';
import { PermissionRow } from './PermissionRow';

const SWITCHES = [
  { name: 'nudgeGetReady', label: 'Get ready', subtitle: 'When the buffer before something begins' },
  { name: 'nudgeLeave', label: 'Time to leave', subtitle: 'When a trip begins, with what is still to pack' },
  { name: 'nudgeLate', label: 'Late alert', subtitle: 'Once, 5 minutes after the start' },
  { name: 'nudgeBreak', label: 'Take a break', subtitle: 'After a long stretch in the app' },
] as const;

export function NudgeSettingsScreen(): ReactElement {
  const { rows, me } = useHousehold();
  const save = useSave();
  const [opened] = useState(() => nudgeSettingsForm.parse(profileOf(rows, me.id)));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nudgeSettingsForm),
    defaultValues: { ...opened, listeningUrl: opened.listeningUrl ?? '' },
  });
  const { close } = useFormHeader({
    dirty: formState.isDirty,
    onSave: handleSubmit(async (values) => {
      if (await save([{ entity: 'profile', id: me.id, fields: changedValues(opened, values) }])) close();
    }),
  });
  return (
    <Page>
      <PermissionRow />
      <RowGroup title="Nudges" note="These are yours alone, and apply on all your devices.">
        {SWITCHES.map((row) => (
          <FormToggle key={row.name} control={control} {...row} />
        ))}
      </RowGroup>
      <RowGroup title="Listening time" note="A podcast or playlist. Each of your trips can open it.">
        <FormText
          control={control}
          name="listeningUrl"
          label="Listening link"
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </RowGroup>
    </Page>
  );
}
