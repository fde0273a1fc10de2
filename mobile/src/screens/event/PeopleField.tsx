import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Row } from '@family-calendar/shared/model';
import { AppText, Box, ErrorText, Pill } from '../../components';
import type { FormPartProps } from './formParts';

export function PeopleField({
  form: { control },
  members,
}: FormPartProps & { members: readonly Row<'member'>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'memberIds' });
  const toggle = (id: string): void =>
    field.onChange(field.value.includes(id) ? field.value.filter((one) => one !== id) : [...field.value, id]);
  return (
    <Box role="group" aria-label="Who is going" className="px-3.5 pb-1.5 pt-3">
      <AppText variant="row">Who is going</AppText>
      <Box className="flex-row flex-wrap gap-x-2">
        {members.map(({ id, displayName, colour }) => (
          <Pill
            key={id}
            label={displayName}
            dot={colour}
            selected={field.value.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Box>
      <ErrorText className="pb-1">{fieldState.error?.message}</ErrorText>
    </Box>
  );
}
