import { householdDetails } from '@family-calendar/shared/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EmptyNotice, Page, useFormHeader } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { changedValues } from './changedValues';
import { HouseholdFields } from './HouseholdFields';

function DetailsEditor(): ReactElement {
  const { household } = useHousehold();
  const save = useSave();
  const [opened] = useState(() => householdDetails.parse(household));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(householdDetails),
    defaultValues: opened,
  });
  const { close } = useFormHeader({
    dirty: formState.isDirty,
    onSave: handleSubmit(async (values) => {
      if (await save([{ entity: 'household', id: household.id, fields: changedValues(opened, values) }]))
        close();
    }),
  });
  return <HouseholdFields control={control} />;
}

export function HouseholdDetailsScreen(): ReactElement {
  const { me } = useHousehold();
  return (
    <Page>
      {me.role === 'organiser' ? (
        <DetailsEditor />
      ) : (
        <EmptyNotice
          icon="home-outline"
          title="An organiser sets these"
          message="Ask them to change the household’s name, time zone or country."
        />
      )}
    </Page>
  );
}
