import { isActive } from '@family-calendar/shared/model';
import { dateAt } from '@family-calendar/shared/time';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActionButton, AppText, askToConfirm, IconDisc, Page, Panel, showProblem } from '../../components';
import { useHousehold, useNow, useSyncStatus } from '../../hooks';
import { formatDay } from '../../lib/format';
import { Benefits } from './Benefits';
import { billing } from './billing';

export function ProStatus(): ReactElement {
  const { rows, me, zone } = useHousehold();
  const now = useNow();
  const { syncNow } = useSyncStatus();
  const own = me.userId === null ? undefined : rows.get('entitlement', me.userId);
  const endsAt = own && isActive(own, now) && me.role === 'organiser' ? own.expiresAt : null;
  const end = useMutation({ mutationFn: () => billing.cancel().then(syncNow), onError: showProblem });
  const askToEnd = async (): Promise<void> => {
    const message = 'Nothing is deleted. Pro screens close, and only your oldest calendar keeps syncing.';
    if (await askToConfirm({ title: 'End Pro now?', message, confirmLabel: 'End Pro', destructive: true })) {
      end.mutate();
    }
  };
  return (
    <Page>
      <Panel tone="success" className="items-center">
        <IconDisc icon="checkmark-circle" tone="success" size={56} />
        <AppText role="heading" aria-level={2} variant="heading" className="text-center">
          Your household has Pro
        </AppText>
        <AppText variant="plain" className="text-center">
          {endsAt === null
            ? 'An organiser looks after it.'
            : `It runs until ${formatDay(dateAt(zone, endsAt), 'withYear')}. No payment is taken.`}
        </AppText>
      </Panel>
      <Benefits />
      {endsAt !== null && (
        <ActionButton kind="link" label="End Pro" busy={end.isPending} onPress={askToEnd} />
      )}
    </Page>
  );
}
