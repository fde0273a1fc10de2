import { ENTITIES } from '@family-calendar/shared/model';
import { profileOf } from '@family-calendar/shared/rows';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ActionButton, FormText, RowGroup, showToast, useUnsavedGuard } from '../../components';
import { useHousehold, useSave } from '../../hooks';

/** A blank removes the link, and one typed without its https:// gets it. */
function linkIn(text: string): string | null {
  if (text === '') return null;
  return /^[\w-]+(\.[\w-]+)+(\/|$)/.test(text) ? `https://${text}` : text;
}

const linkForm = z.object({
  listeningUrl: z.string().trim().transform(linkIn).pipe(ENTITIES.profile.fields.listeningUrl.unwrap()),
});

export function ListeningLink(): ReactElement {
  const { rows, me } = useHousehold();
  const save = useSave();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(linkForm),
    defaultValues: { listeningUrl: profileOf(rows, me.id).listeningUrl ?? '' },
  });
  useUnsavedGuard(formState.isDirty);
  const submit = handleSubmit(async (fields) => {
    if (!(await save([{ entity: 'profile', id: me.id, fields }]))) return;
    reset({ listeningUrl: fields.listeningUrl ?? '' });
    showToast(fields.listeningUrl === null ? 'Link removed' : 'Link saved');
  });
  return (
    <>
      <RowGroup
        title="Listening time"
        note="A podcast or a playlist. Each trip has a button that opens it. Only you can see it."
      >
        <FormText
          control={control}
          name="listeningUrl"
          label="Your link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
      </RowGroup>
      {formState.isDirty && <ActionButton label="Save link" onPress={() => void submit()} />}
    </>
  );
}
