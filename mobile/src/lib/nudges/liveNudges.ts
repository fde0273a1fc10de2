import type { Instant } from '@family-calendar/shared/time';
import { planNudges, type Nudge } from '@family-calendar/shared/upNext';
import * as z from 'zod';
import { notifier } from '../../platform/notifier';
import { timers } from '../../platform/timers';
import { takeTurns } from '../../platform/turns';
import { appStore } from '../../store/appStore';
import type { DeviceValue } from '../../store/deviceValues';
import { noticeOf, reconcileNotices } from './notices';

/** iOS keeps 64 notifications waiting, and drops the rest. */
const MOST_WAITING = 60;

/**
 * The nudges that this device knew of before their time, and that have not been put away. A past one
 * that is not listed never shows, which covers both news from a late sync and a reload.
 */
const ARMED: DeviceValue<string[]> = { name: 'armedNudges', schema: z.array(z.string()), initial: [] };

export function isArmed({ id }: Nudge): boolean {
  return appStore.values.get(ARMED).includes(id);
}

export function putAway(id: string): Promise<void> {
  return appStore.values.set(
    ARMED,
    appStore.values.get(ARMED).filter((armed) => armed !== id),
  );
}

const inTurn = takeTurns();

interface Replanned {
  nudges: Nudge[];
  /** Settles once the system's notifications match. It never rejects. */
  scheduled: Promise<unknown>;
}

/** Plans again from the rows, which have been known since the given time. With no household, nothing is left. */
export function replanNudges(knownSince: Instant = timers.now()): Replanned {
  const { view } = appStore.getState();
  const planned = view ? planNudges(view, view.me.id, timers.now()) : [];
  const nudges = planned.filter((nudge) => nudge.at > knownSince || isArmed(nudge)).slice(0, MOST_WAITING);
  const notices = view ? nudges.map((nudge) => noticeOf(view.zone, nudge)) : [];
  const work = [
    appStore.values.set(
      ARMED,
      nudges.map(({ id }) => id),
    ),
    inTurn(() => reconcileNotices(notifier, notices, timers.now)),
  ];
  return { nudges, scheduled: Promise.all(work.map((one) => one.catch(console.warn))) };
}
