import type { EntitlementReply, PlanId } from '@family-calendar/shared/protocol';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Banner, showToast } from '../../components';
import { useSyncStatus } from '../../hooks';
import { billing } from './billing';
import { PlanChoice } from './PlanChoice';

export function BuyPro({ onStarted }: { onStarted?: () => void }): ReactElement {
  const { syncNow } = useSyncStatus();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const plans = useQuery({ queryKey: ['plans'], queryFn: billing.plans, staleTime: Infinity });
  const start = useMutation({
    async mutationFn(how: 'purchase' | 'restore'): Promise<EntitlementReply> {
      const entitlement = await (how === 'purchase' ? billing.purchase(planId) : billing.restore());
      if (!entitlement.isPro) return entitlement;
      await syncNow();
      showToast('Pro is on for your household.');
      onStarted?.();
      return entitlement;
    },
  });
  return (
    <>
      {plans.data && <PlanChoice plans={plans.data} value={planId} onChange={setPlanId} />}
      {plans.error && (
        <Banner
          tone="warning"
          message={plans.error.message}
          action={{ label: 'Try again', onPress: () => void plans.refetch() }}
        />
      )}
      {start.error && (
        <Banner tone="danger" title="You are still on the free plan" message={start.error.message} />
      )}
      {start.data?.isPro === false && <Banner tone="muted" message="There is no purchase to restore." />}
      <ActionButton
        label="Start Pro"
        disabled={!plans.data}
        busy={start.isPending && start.variables === 'purchase'}
        onPress={() => start.mutate('purchase')}
      />
      <AppText variant="note" className="text-center">
        No payment is taken, and nothing renews by itself.
      </AppText>
      <ActionButton
        compact
        kind="link"
        label="Restore purchase"
        className="-my-2"
        busy={start.isPending && start.variables === 'restore'}
        onPress={() => start.mutate('restore')}
      />
    </>
  );
}
