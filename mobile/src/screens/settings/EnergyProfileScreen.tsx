import type { Row } from '@family-calendar/shared/model';
import { energyProfile } from '@family-calendar/shared/protocol';
import { isChild, profileOf } from '@family-calendar/shared/rows';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EmptyNotice, Page, useFormHeader } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { changedValues } from './changedValues';
import { EnergyFields } from './EnergyFields';
import { energyValuesOf } from './energyValues';

function EnergyEditor({ member }: { member: Row<'member'> }): ReactElement {
  const { rows } = useHousehold();
  const save = useSave();
  const [opened] = useState(() => energyValuesOf(profileOf(rows, member.id)));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(energyProfile),
    defaultValues: opened,
  });
  const { close } = useFormHeader({
    title: isChild(member) ? `${member.displayName}’s energy` : undefined,
    dirty: formState.isDirty,
    onSave: handleSubmit(async (values) => {
      if (await save([{ entity: 'profile', id: member.id, fields: changedValues(opened, values) }])) close();
    }),
  });
  return (
    <Page>
      <EnergyFields control={control} />
    </Page>
  );
}

export function EnergyProfileScreen({ route }: ScreenProps<'EnergyProfile'>): ReactElement {
  const { rows, me } = useHousehold();
  const member = rows.get('member', route.params?.memberId ?? me.id);
  if (member && (member.id === me.id || isChild(member))) return <EnergyEditor member={member} />;
  return (
    <Page>
      <EmptyNotice
        icon="person-outline"
        title="This profile is not yours to change"
        message="You can set your own energy profile, and a child’s."
      />
    </Page>
  );
}
