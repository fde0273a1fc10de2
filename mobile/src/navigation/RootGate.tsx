import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Page, Spinner } from '../components';
import { useSession } from '../hooks';
import { FirstPull } from '../screens/review/FirstPull';
import { RootStack } from './RootStack';

void preventAutoHideAsync();

/** A phone keeps its splash screen up until the session has been read. */
export function RootGate(): ReactElement {
  const { status, account } = useSession();
  const hasSomethingToShow = status !== 'loading' || account !== null;
  useEffect(() => {
    if (hasSomethingToShow) hide();
  }, [hasSomethingToShow]);
  if (status !== 'loading') return <RootStack stage={status} />;
  if (account) return <FirstPull />;
  return (
    <Page centred>
      <Spinner label="Opening your calendar" />
    </Page>
  );
}
