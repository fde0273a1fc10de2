import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { helperForm } from '@family-calendar/shared/duties';
import { ActionButton, Box, FormText } from '../../components';

export function HelperName({ onNamed }: { onNamed: (name: string) => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(helperForm),
    defaultValues: { helperName: '' },
  });
  const submit = (): void => void handleSubmit(({ helperName }) => onNamed(helperName))();
  return (
    <Box className="flex-row items-center pr-2 web:focus-within:bg-accent-soft">
      <FormText
        control={control}
        name="helperName"
        label="Helper’s name"
        className="flex-1"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ActionButton compact label="Done" onPress={submit} />
    </Box>
  );
}
