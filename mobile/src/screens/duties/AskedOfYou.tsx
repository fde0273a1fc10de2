import { useMemo, useState, type ReactElement } from 'react';
import * as z from 'zod';
import { nameOf } from '@family-calendar/shared/access';
import { asksOf, declinesFor, type OpenDuty } from '@family-calendar/shared/duties';
import { Banner, showProblem } from '../../components';
import { useDeviceValue, useHousehold, useNow, useSyncStatus, useToday } from '../../hooks';
import { appStore } from '../../store/appStore';
import type { DeviceValue } from '../../store/deviceValues';
import { DutySheet } from './DutySheet';
import { KIND_LABELS, dutyInSentence, titleOfDuty, whenOfDuty } from './dutyWords';
import { useMarkSeen } from './useMarkSeen';

const DISMISSED: DeviceValue<string[]> = {
  name: 'dismissedDeclines',
  schema: z.array(z.string()),
  initial: [],
};

function keyOf({ row }: OpenDuty): string {
  return `${row.id} ${row.askedAt}`;
}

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
      onDismiss={() => appStore.discardRefused(lost.id).catch(showProblem)}
    />
  );
}

/** One line on Today: the next ask to answer, or else an ask of yours that was declined. */
export function AskedOfYou(): ReactElement {
  const view = useHousehold();
  const now = useNow();
  const today = useToday();
  const [dismissed, setDismissed] = useDeviceValue(DISMISSED);
  const [opened, setOpened] = useState<OpenDuty | null>(null);
  const [ask] = useMemo(() => asksOf(view, view.me.id, now), [view, now]);
  const declines = useMemo(() => declinesFor(view, view.me.id, now), [view, now]);
  const shown = ask ?? declines.find((one) => !dismissed.includes(keyOf(one)));
  useMarkSeen(ask?.row ?? null);

  function messageOf({ row, occurrence }: OpenDuty): string {
    const when = whenOfDuty(view, occurrence, row.kind, today);
    const duty = dutyInSentence(view, occurrence, row.kind);
    if (row.state === 'agreed')
      return `${titleOfDuty(view, occurrence, row.kind)} has moved, and clashes · ${when}`;
    return row.state === 'asked'
      ? `${nameOf(view.rows, row.askedBy)} asks you to ${duty} · ${when}`
      : `${nameOf(view.rows, row.memberId)} can’t ${duty} · ${when}`;
  }

  function dismiss(decline: OpenDuty): void {
    setDismissed(declines.map(keyOf).filter((key) => key === keyOf(decline) || dismissed.includes(key)));
  }

  return (
    <>
      <ClaimLost />
      {shown && (
        <Banner
          icon="people"
          tone={ask ? 'accent' : 'warning'}
          message={messageOf(shown)}
          action={{ label: ask ? 'Answer' : 'Decide', onPress: () => setOpened(shown) }}
          onDismiss={ask ? undefined : () => dismiss(shown)}
        />
      )}
      {opened && (
        <DutySheet occurrence={opened.occurrence} kind={opened.row.kind} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
