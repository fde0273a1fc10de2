import type { ReactElement } from 'react';
import { AppText, Banner, EmptyNotice, Page } from '../../components';
import { NEEDS_A_CONNECTION } from '../../api/callError';
import { useSyncStatus } from '../../hooks';
import { formatCount } from '../../lib/format';
import { RefusedCard } from './RefusedCard';

export function ReviewScreen(): ReactElement {
  const { online, waiting, refused, syncNow } = useSyncStatus();
  const saved = `${formatCount(waiting, 'change is', 'changes are')} saved on this device`;
  const isSettled = online && waiting === 0;
  return (
    <Page>
      {!online && (
        <Banner
          tone="muted"
          icon="cloud-offline-outline"
          title={NEEDS_A_CONNECTION}
          message={
            waiting > 0
              ? `${saved}. Sending starts by itself when you are back online.`
              : 'You can carry on as usual. Your family’s changes arrive when you are back online.'
          }
          action={{ label: 'Try now', onPress: syncNow }}
        />
      )}
      {online && waiting > 0 && (
        <Banner tone="muted" icon="cloud-upload-outline" message={`${saved}. Sending now.`} />
      )}
      {refused.length > 0 && (
        <AppText variant="plain" tone="muted">
          {formatCount(refused.length, 'change')} did not go through. What you entered is kept here.
        </AppText>
      )}
      {refused.map((save) => (
        <RefusedCard key={save.id} save={save} />
      ))}
      {refused.length === 0 && (
        <EmptyNotice
          icon="checkmark-done"
          title={isSettled ? 'Everything is saved' : 'Nothing to review'}
          message="If a change ever does not go through, it waits here with what you entered."
        />
      )}
    </Page>
  );
}
