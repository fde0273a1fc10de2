import { commitmentsAhead } from '@family-calendar/shared/upNext';
import { useMemo, type ReactElement } from 'react';
import * as z from 'zod';
import { Banner } from '../../components';
import { useDeviceValue, useHousehold, useNow } from '../../hooks';
import type { DeviceValue } from '../../store/deviceValues';
import { askForNotices, useNoticePermission } from './useNoticePermission';

const ANSWERED: DeviceValue<boolean> = { name: 'noticeOfferAnswered', schema: z.boolean(), initial: false };

function Offer({ onAnswer }: { onAnswer: () => void }): ReactElement | null {
  const [view, now] = [useHousehold(), useNow()];
  const isWorthAsking = useMemo(() => commitmentsAhead(view, view.me.id, now).length > 0, [view, now]);
  const allow = (): void => {
    onAnswer();
    askForNotices();
  };
  if (!isWorthAsking) return null;
  return (
    <Banner
      icon="notifications-outline"
      message="Get a nudge when it’s time to go?"
      action={{ label: 'Turn on', onPress: allow }}
      onDismiss={onAnswer}
    />
  );
}

/** Asks once, when there is first something to be nudged about. */
export function NoticeOffer(): ReactElement | null {
  const permission = useNoticePermission();
  const [isAnswered, setAnswered] = useDeviceValue(ANSWERED);
  return permission === 'notAsked' && !isAnswered ? <Offer onAnswer={() => setAnswered(true)} /> : null;
}
