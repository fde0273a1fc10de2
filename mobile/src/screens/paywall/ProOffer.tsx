import type { ProFeature } from '@family-calendar/shared/model';
import { membersInOrder } from '@family-calendar/shared/rows';
import type { ReactElement } from 'react';
import { AppText, Banner, Box, Page } from '../../components';
import { useHousehold } from '../../hooks';
import { Benefits } from './Benefits';
import { BuyPro } from './BuyPro';

interface Props {
  feature?: ProFeature;
  onStarted?: () => void;
}

/** The paywall itself. A Pro screen or tab shows it in its own place. */
export function ProOffer({ feature, onStarted }: Props): ReactElement {
  const { rows, me } = useHousehold();
  const organisers = membersInOrder(rows)
    .filter(({ role }) => role === 'organiser')
    .map(({ displayName }) => displayName);
  const footer =
    me.role === 'organiser' ? (
      <BuyPro onStarted={onStarted} />
    ) : (
      <Banner
        message={`${organisers.join(' or ')} can start Pro for the whole household. No payment is taken.`}
      />
    );
  return (
    <Page centred footer={footer}>
      <Box className="gap-1">
        <AppText role="heading" aria-level={2} variant="display" className="text-center">
          Family Calendar Pro
        </AppText>
        <AppText variant="plain" tone="muted" className="text-center">
          Less to hold in your head, for everyone at home.
        </AppText>
      </Box>
      <Benefits wanted={feature} />
    </Page>
  );
}
