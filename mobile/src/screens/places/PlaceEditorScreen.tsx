import { formOfPlace, placeForm, placeFormEdits, type PlaceForm } from '@family-calendar/shared/places';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormText, Page, RowGroup, useFormHeader } from '../../components';
import { newId, useHousehold, useSave } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { PlaceActions } from './PlaceActions';
import { HomeMinutes, PairMinutes } from './PlaceMinutes';

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>): ReactElement {
  const { rows } = useHousehold();
  const save = useSave();
  const [id] = useState(() => route.params?.placeId ?? newId());
  const place = rows.get('place', id) ?? null;
  const [opened] = useState(() => formOfPlace(rows, place));
  const { control, handleSubmit, formState } = useForm<PlaceForm>({
    resolver: zodResolver(placeForm(rows, place)),
    defaultValues: opened,
  });

  async function submit(values: PlaceForm): Promise<void> {
    if (await save(placeFormEdits(rows, id, opened, values))) close();
  }

  const { close } = useFormHeader({
    title: opened.name === '' ? 'New place' : 'Edit place',
    dirty: formState.isDirty,
    onSave: () => handleSubmit(submit)(),
  });
  return (
    <Page>
      <RowGroup note="Put each other name on its own line. An event at any of them uses this place.">
        <FormText control={control} name="name" label="Name" autoFocus={opened.name === ''} />
        <FormText control={control} name="aliases" label="Other names" multiline />
      </RowGroup>
      <HomeMinutes control={control} opened={opened} />
      <PairMinutes control={control} opened={opened} />
      {place && <PlaceActions place={place} onGone={close} />}
    </Page>
  );
}
