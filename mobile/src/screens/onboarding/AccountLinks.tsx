import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActionButton, Box, showProblem } from '../../components';
import { confirmAndDeleteAccount } from '../settings/deleteAccount';
import { useSignOut } from '../settings/useSignOut';

/** Someone with no household has no Settings, and must still be able to leave. */
export function AccountLinks(): ReactElement {
  const signOut = useSignOut();
  const deletion = useMutation({ mutationFn: confirmAndDeleteAccount, onError: showProblem });
  return (
    <Box className="-mt-4 flex-row flex-wrap justify-center">
      <ActionButton compact kind="link" label="Sign out" onPress={signOut} />
      <ActionButton
        compact
        kind="link"
        label="Delete my account"
        busy={deletion.isPending}
        onPress={() => deletion.mutate('Your address and password are deleted.')}
      />
    </Box>
  );
}
