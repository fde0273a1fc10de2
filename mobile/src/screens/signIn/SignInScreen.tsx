import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { failedWith } from '../../api/callError';
import { ActionButton, Box, Page } from '../../components';
import { useSession } from '../../hooks';
import { BrandNotice, Wordmark } from './BrandParts';
import { CredentialsForm } from './CredentialsForm';
import { LinkForm } from './LinkForm';
import { openedToken, signInWithToken } from './signInLink';
import type { Way } from './ways';

export function SignInScreen(): ReactElement {
  const { expired } = useSession();
  const token = openedToken.useContent();
  const [{ way, email }, setChoice] = useState<{ way: Way; email: string }>({ way: 'password', email: '' });
  const linkSignIn = useMutation({
    mutationFn: signInWithToken,
    onError: (error) => failedWith(error, 'linkNotValid') && setChoice({ way: 'link', email }),
  });
  const onWay = (next: Way, typed: string): void => {
    linkSignIn.reset();
    openedToken.set(null);
    setChoice({ way: next, email: typed });
  };
  return (
    <Page brand centred>
      <StatusBar style="light" />
      <Box className="w-full max-w-sm gap-3.5 self-center px-2">
        <Wordmark />
        <BrandNotice message={linkSignIn.error?.message} />
        {expired && !token && (
          <BrandNotice
            icon="information-circle"
            message="Please sign in again. Your unsent changes are kept."
          />
        )}
        {token ? (
          <>
            <ActionButton
              kind="brand"
              label={linkSignIn.isError ? 'Try again' : 'Sign in with this link'}
              busy={linkSignIn.isPending}
              onPress={() => linkSignIn.mutate(token)}
            />
            <ActionButton compact kind="brandLink" label="Not now" onPress={() => onWay('password', email)} />
          </>
        ) : way === 'link' ? (
          <LinkForm email={email} onWay={onWay} />
        ) : (
          <CredentialsForm key={way} isNew={way === 'signUp'} email={email} onWay={onWay} />
        )}
      </Box>
    </Page>
  );
}
