import { PASSWORD_LENGTH, passwordRequest } from '@family-calendar/shared/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fetchPasswordState, postLinkRequest, postPassword } from '../../api/account';
import {
  ActionButton,
  Banner,
  EmptyNotice,
  FormText,
  LoadingRows,
  Page,
  RowGroup,
  showProblem,
  showToast,
  useFormHeader,
} from '../../components';
import { useSession } from '../../hooks';
import { useServerForm } from '../../hooks/useServerForm';
import { appStore } from '../../store/appStore';
import { linkSentWords } from '../signIn/linkSentWords';

const SECRET_INPUT = { secureTextEntry: true, autoCapitalize: 'none' } as const;

function ForgottenPassword({ email }: { email: string }): ReactElement {
  const link = useMutation({ mutationFn: () => postLinkRequest(appStore.api, email), onError: showProblem });
  if (link.data) return <Banner {...linkSentWords(link.data, email)} />;
  return (
    <ActionButton
      kind="link"
      label="Forgot it? Email me a link"
      busy={link.isPending}
      onPress={() => link.mutate()}
    />
  );
}

function PasswordForm({
  needsCurrent,
  recheck,
}: {
  needsCurrent: boolean;
  recheck: () => void;
}): ReactElement {
  const { email } = useSession();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(passwordRequest),
    defaultValues: { password: '', currentPassword: '' },
  });
  const { submit, busy, problem } = useServerForm(form, (values) =>
    // The time that a link allows may run out while the form is open.
    postPassword(appStore.api, values)
      .then(() => setIsSaved(true))
      .finally(recheck),
  );
  const { close } = useFormHeader({ dirty: form.formState.isDirty, saving: busy, onSave: submit });
  const leave = useEffectEvent(() => {
    showToast('Your password is set.');
    close();
  });
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);
  return (
    <>
      <RowGroup note="Your other devices will be signed out.">
        {needsCurrent && (
          <FormText
            control={form.control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            {...SECRET_INPUT}
          />
        )}
        <FormText
          control={form.control}
          name="password"
          label="New password"
          autoComplete="new-password"
          placeholder={`${PASSWORD_LENGTH.least} characters or more`}
          onSubmitEditing={submit}
          {...SECRET_INPUT}
        />
      </RowGroup>
      {problem && <Banner tone="danger" message={problem} action={{ label: 'Try again', onPress: submit }} />}
      {needsCurrent && email && <ForgottenPassword email={email} />}
    </>
  );
}

export function PasswordScreen(): ReactElement {
  const { data, error, refetch } = useQuery({
    queryKey: ['password'],
    queryFn: () => fetchPasswordState(appStore.api),
    gcTime: 0,
  });
  return (
    <Page>
      {data ? (
        <PasswordForm needsCurrent={data.needsCurrent} recheck={() => void refetch()} />
      ) : error ? (
        <EmptyNotice
          icon="cloud-offline-outline"
          title={error.message}
          message="A password is kept on the server."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      ) : (
        <LoadingRows />
      )}
    </Page>
  );
}
