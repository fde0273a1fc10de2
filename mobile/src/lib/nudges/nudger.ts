import { HOUR, type Instant } from '@family-calendar/shared/time';
import { planNudges, type Nudge } from '@family-calendar/shared/upNext';
import * as z from 'zod';
import { watchForeground } from '../../platform/foreground';
import { notifier } from '../../platform/notifier';
import type { Unsubscribe } from '../../platform/ports';
import { takeTurns } from '../../platform/turns';
import { appStore } from '../../store/appStore';
import type { DeviceValue } from '../../store/deviceValues';
import { noticeOf } from './notices';
import { reconcile } from './reconcile';

/** iOS keeps no more pending notifications than this. */
const MOST_ARMED = 64;
/** Lets the tap that made a change be answered first, and gathers a burst of changes. */
const SETTLE_MS = 150;

/**
 * The nudges that this device knew of before their time, less those dismissed. Only these are shown,
 * so a sync never brings one for the past, and one that was dismissed never returns.
 */
export const ARMED_IDS: DeviceValue<string[]> = {
  name: 'armedNudges',
  schema: z.array(z.string()),
  initial: [],
};
const HAS_ASKED: DeviceValue<boolean> = { name: 'askedToNotify', schema: z.boolean(), initial: false };

const inTurn = takeTurns();

function arm(knownSince: Instant): Nudge[] {
  const { view } = appStore.getState();
  if (!view) return [];
  const wasArmed = new Set(appStore.values.get(ARMED_IDS));
  const armed = planNudges(view, view.me.id, Date.now())
    .filter(({ id, at }) => at > knownSince || wasArmed.has(id))
    .slice(0, MOST_ARMED);
  const ids = armed.map(({ id }) => id);
  appStore.values.set(ARMED_IDS, ids).catch(console.warn);
  return armed;
}

function tellSystem(armed: readonly Nudge[]): Promise<void> {
  const { view } = appStore.getState();
  const notices = view
    ? armed.map((one) => ({ id: one.id, at: one.at, payload: noticeOf(view.zone, one) }))
    : [];
  return inTurn(() => reconcile(notifier, notices));
}

/** With no session to read, as before a phone's first unlock, what is scheduled stays. */
export async function replanNudges(): Promise<void> {
  if (appStore.getState().view) await tellSystem(arm(Date.now()));
}

export function dismissNudge({ id }: Nudge): void {
  const others = appStore.values.get(ARMED_IDS).filter((armedId) => armedId !== id);
  appStore.values.set(ARMED_IDS, others).catch(console.warn);
  inTurn(() => notifier.cancel(id)).catch(console.warn);
}

/** The question comes with the first thing to be nudged about, when its reason is plain. */
async function askOnce(): Promise<void> {
  if (notifier.needsTapToAsk || appStore.values.get(HAS_ASKED)) return;
  await appStore.values.set(HAS_ASKED, true);
  if ((await notifier.permission()) !== 'askable') return;
  await notifier.askPermission();
  await replanNudges();
}

/** Plans after every change and at each nudge's time, and reports the nudges that are due. */
export function keepNudging(onDue: (due: Nudge[]) => void): Unsubscribe {
  let { view } = appStore.getState();
  let changedAt: Instant | null = null;
  let isInFront = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function plan(): void {
    clearTimeout(timer);
    const now = Date.now();
    const armed = arm(changedAt ?? now);
    changedAt = null;
    const moments = armed.map(({ at, until }) => (at > now ? at : until));
    timer = setTimeout(plan, Math.min(now + HOUR, ...moments) - now);
    onDue(armed.filter(({ at }) => at <= now));
    tellSystem(armed).catch(console.warn);
    if (isInFront && armed.length > 0) askOnce().catch(console.warn);
  }

  function planSoon(): void {
    const isWaiting = changedAt !== null;
    changedAt = Date.now();
    if (isWaiting) return;
    clearTimeout(timer);
    timer = setTimeout(plan, SETTLE_MS);
  }

  const stops = [
    appStore.subscribe(() => {
      if (view === appStore.getState().view) return;
      ({ view } = appStore.getState());
      planSoon();
    }),
    // Timers stand still while a phone sleeps, and the permission may have changed meanwhile.
    watchForeground((inFront) => {
      isInFront = inFront;
      if (inFront) planSoon();
      else plan();
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    if (!appStore.getState().view) tellSystem([]).catch(console.warn);
  };
}
