import { logInRequest, PASSWORD_LENGTH, signUpRequest } from '@family-calendar/shared/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton, AppText, FormText } from '../../components';
import { useSession } from '../../hooks';
import { useServerForm } from '../../hooks/useServerForm';
import { BrandNotice, OrRule } from './BrandParts';
import { EMAIL_INPUT, type WayProps } from './ways';

export function CredentialsForm({ isNew, email, onWay }: WayProps & { isNew: boolean }): ReactElement {
  const { signUp, logIn } = useSession();
  const form = useForm({
    resolver: zodResolver(isNew ? signUpRequest : logInRequest),
    defaultValues: { email, password: '' },
  });
  const { submit, busy, problem } = useServerForm(form, isNew ? signUp : logIn);
  const action = isNew ? 'Create account' : 'Sign in';
  return (
    <>
      <FormText
        control={form.control}
        name="email"
        {...EMAIL_INPUT}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label="Password"
        look="brand"
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {isNew && !form.formState.errors.password && (
        <AppText variant="note" tone="on-brand" className="-mt-2">
          {PASSWORD_LENGTH.least} characters or more
        </AppText>
      )}
      <BrandNotice message={problem} />
      <ActionButton kind="brand" label={problem ? 'Try again' : action} busy={busy} onPress={submit} />
      <OrRule />
      <ActionButton
        kind="brandLink"
        className="border border-on-brand/40"
        icon="mail-outline"
        label={isNew ? 'Email me a link' : 'No password? Email me a link'}
        onPress={() => onWay('link', form.getValues('email'))}
      />
      <ActionButton
        compact
        kind="brandLink"
        label={isNew ? 'I have an account' : 'New here? Sign up'}
        onPress={() => onWay(isNew ? 'password' : 'signUp', form.getValues('email'))}
      />
    </>
  );
}
