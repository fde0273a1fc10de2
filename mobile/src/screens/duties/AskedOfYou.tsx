import { useMemo, useState, type ReactElement } from 'react';
import * as z from 'zod';
import { Banner, showProblem, type Mood } from '../../components';
import { useDeviceValue, useHousehold, useNow, useSyncStatus } from '../../hooks';
import { appStore } from '../../store/appStore';
import type { DeviceValue } from '../../store/deviceValues';
import { dutyNoticesFor, type DutyNotice } from './dutyNotices';
import { DutySheet } from './DutySheet';
import { KIND_LABELS } from './dutyWords';
import { useMarkSeen } from './useMarkSeen';

const DISMISSED: DeviceValue<string[]> = {
  name: 'dismissedDeclines',
  schema: z.array(z.string()),
  initial: [],
};

const LOOKS: Record<DutyNotice['about'], { tone: Mood; action?: string }> = {
  ask: { tone: 'accent', action: 'Answer' },
  uncovered: { tone: 'warning', action: 'Decide' },
  decline: { tone: 'warning', action: 'Decide' },
  takenOver: { tone: 'success' },
};

/** Tells the second of two adults who claimed one duty, until they have read it. */
function ClaimLost(): ReactElement | null {
  const { rows } = useHousehold();
  const lost = useSyncStatus().refused.find(({ code }) => code === 'dutyTaken');
  const duty = lost && rows.get('duty', lost.edits[0]?.id ?? '');
  if (!lost || !duty) return null;
  return (
    <Banner
      icon="people"
      title={`${KIND_LABELS[duty.kind]} · ${rows.get('event', duty.eventId)?.title ?? 'An event'}`}
      message={lost.message}
      onDismiss={() => appStore.discardRefused(lost).catch(showProblem)}
    />
  );
}

/** One line on Today: an ask to answer, a child with no cover today, a decline, or a date that was taken over. */
export function AskedOfYou(): ReactElement {
  const view = useHousehold();
  const now = useNow();
  const [dismissed, setDismissed] = useDeviceValue(DISMISSED);
  const [opened, setOpened] = useState<DutyNotice | null>(null);
  const notices = useMemo(() => dutyNoticesFor(view, now), [view, now]);
  const shown = notices.find(
    ({ dismissalKey }) => dismissalKey === null || !dismissed.includes(dismissalKey),
  );
  useMarkSeen(shown?.about === 'ask' ? shown.row : null);

  function dismiss(): void {
    const keys = notices.flatMap(({ dismissalKey }) => dismissalKey ?? []);
    setDismissed(keys.filter((key) => key === shown?.dismissalKey || dismissed.includes(key)));
  }

  const look = shown && LOOKS[shown.about];
  return (
    <>
      <ClaimLost />
      {look && (
        <Banner
          icon="people"
          tone={look.tone}
          message={shown.message}
          action={look.action ? { label: look.action, onPress: () => setOpened(shown) } : undefined}
          onDismiss={shown.dismissalKey === null ? undefined : dismiss}
        />
      )}
      {opened && (
        <DutySheet occurrence={opened.occurrence} kind={opened.kind} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
