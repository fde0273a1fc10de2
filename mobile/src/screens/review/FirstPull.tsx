import type { ReactElement } from 'react';
import { NEEDS_A_CONNECTION } from '../../api/callError';
import { EmptyNotice, Page, Spinner } from '../../components';
import { useSyncStatus } from '../../hooks';

/** Shown while a signed-in device has no copy of its household yet. */
export function FirstPull(): ReactElement {
  const { online, syncNow } = useSyncStatus();
  return (
    <Page centred>
      {online ? (
        <Spinner label="Fetching your calendar" />
      ) : (
        <EmptyNotice
          icon="cloud-offline-outline"
          title={NEEDS_A_CONNECTION}
          message="Your calendar has to come to this device once. After that it works offline."
          action={{ label: 'Try again', onPress: syncNow }}
        />
      )}
    </Page>
  );
}
