import { memberDetails, newChildDetails, type MemberDetails } from '@family-calendar/shared/access';
import type { Row, RowEdit } from '@family-calendar/shared/model';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { FormText, RowGroup, useFormHeader } from '../../components';
import { newId, useHousehold, useSave } from '../../hooks';
import { changedValues } from '../settings/changedValues';
import { ColourChoice } from './ColourChoice';
import { MemberActions } from './MemberActions';
import { MemberHeading } from './MemberHeading';
import { askToStepDown } from './memberQuestions';
import { RoleRows } from './RoleRows';

function addedNow(id: string, details: MemberDetails): RowEdit {
  return { entity: 'member', id, fields: { ...details, createdAt: Date.now() } };
}

/** With no member, it adds a child. */
export function MemberForm({ member }: { member?: Row<'member'> }): ReactElement {
  const view = useHousehold();
  const save = useSave();
  const [id] = useState(() => member?.id ?? newId());
  const [opened] = useState(() => (member ? memberDetails.parse(member) : newChildDetails(view.rows)));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(memberDetails),
    defaultValues: opened,
  });
  const [name, colour] = useWatch({ control, name: ['displayName', 'colour'] });

  async function editsFor(values: MemberDetails): Promise<RowEdit[] | null> {
    if (!member) return [addedNow(id, values)];
    const fields = changedValues(opened, values);
    const edits: RowEdit[] = [{ entity: 'member', id, fields }];
    return fields.role === 'adult' ? askToStepDown(view, member, edits) : edits;
  }

  const { close } = useFormHeader({
    title: member ? 'Edit member' : 'Add a child',
    dirty: formState.isDirty,
    onSave: handleSubmit(async (values) => {
      const edits = await editsFor(values);
      if (edits && (await save(edits))) close();
    }),
  });

  return (
    <>
      <MemberHeading name={name} colour={colour} />
      <RowGroup>
        <FormText
          control={control}
          name="displayName"
          label="Name"
          autoCapitalize="words"
          autoFocus={!member}
        />
        <FormText
          control={control}
          name="label"
          label="Label"
          placeholder={opened.role === 'child' ? 'Optional, like Year 4' : 'Optional, like Dad or Au pair'}
        />
      </RowGroup>
      <Controller
        control={control}
        name="colour"
        render={({ field }) => (
          <ColourChoice
            others={view.rows.all('member').filter((other) => other.id !== id)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {member && (
        <>
          <Controller
            control={control}
            name="role"
            render={({ field }) => <RoleRows member={member} value={field.value} onChange={field.onChange} />}
          />
          <MemberActions member={member} onRemoved={close} />
        </>
      )}
    </>
  );
}
