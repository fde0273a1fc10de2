import { tripMode } from '@family-calendar/shared/model';
import { formOfPlace, placeForm, placeFormEdits, type PlaceForm } from '@family-calendar/shared/places';
import { MINUTES_FIELD } from '@family-calendar/shared/schedule';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormNumber, FormSegments, FormText, Page, RowGroup, useFormHeader } from '../../components';
import { newId, useHousehold, useSave } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { MODES, MODE_OPTIONS } from '../travel/travelWords';
import { PlaceActions } from './PlaceActions';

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
    saving: formState.isSubmitting,
    onSave: () => handleSubmit(submit)(),
  });
  return (
    <Page>
      <RowGroup note="An event at any of these names, one a line, uses this place.">
        <FormText control={control} name="name" label="Name" autoFocus={opened.name === ''} />
        <FormText control={control} name="aliases" label="Other names" multiline />
      </RowGroup>
      <RowGroup title="From home">
        <FormSegments control={control} name="mode" label="Usual way" options={MODE_OPTIONS} />
        {tripMode.options.map((mode) => (
          <FormNumber
            key={mode}
            control={control}
            name={MINUTES_FIELD[mode]}
            label={`Minutes ${MODES[mode].by}`}
          />
        ))}
        <FormNumber control={control} name="parkMin" label="Minutes to park" />
      </RowGroup>
      {opened.pairs.length > 0 && (
        <RowGroup
          title="Minutes from other places"
          note="Both ways. Left blank, the minutes from home are the guess."
        >
          {opened.pairs.map(({ placeId }, index) => (
            <FormNumber
              key={placeId}
              control={control}
              name={`pairs.${index}.minutes`}
              label={`From ${rows.get('place', placeId)?.name ?? 'a deleted place'}`}
            />
          ))}
        </RowGroup>
      )}
      {place && <PlaceActions place={place} onGone={close} />}
    </Page>
  );
}
