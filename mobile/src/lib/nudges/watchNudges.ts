import { itemOf, type Item } from '@family-calendar/shared/schedule';
import { HOUR, type Instant } from '@family-calendar/shared/time';
import { REPLIES, type Nudge, type Reply } from '@family-calendar/shared/upNext';
import { watchForeground } from '../../platform/foreground';
import { notifier } from '../../platform/notifier';
import type { NoticeResponse } from '../../platform/notifierPort';
import type { Unsubscribe } from '../../platform/ports';
import { timers } from '../../platform/timers';
import { atInstant } from '../../platform/wallClockTimer';
import { appStore } from '../../store/appStore';
import { isArmed, replanNudges } from './liveNudges';
import { itemRefIn } from './notices';

/** Lets the screen answer an edit first, and makes one plan of a burst of them. */
const SETTLE_MS = 300;

interface NudgeListeners {
  /** The latest nudge that is due and unanswered, or null. */
  onDue(nudge: Nudge | null): void;
  /** A notification's button was pressed. */
  onReply(item: Item, reply: Reply): void;
}

function respond({ actionId, data }: NoticeResponse, { onReply }: NudgeListeners): void {
  const { view } = appStore.getState();
  const ref = itemRefIn(data);
  const reply = REPLIES.find((one) => one === actionId);
  const item = view && ref?.memberId === view.me.id ? itemOf(view, ref) : null;
  if (item && reply) onReply(item, reply);
}

/** Keeps the nudges in step with the rows and the clock while a household is open. */
export function watchNudges(listeners: NudgeListeners): Unsubscribe {
  let { view } = appStore.getState();
  let nudges: Nudge[] = [];
  let due: Nudge | null = null;
  let changedAt: Instant | undefined;
  let stopTimer: Unsubscribe | undefined;

  function showDue(): void {
    const now = timers.now();
    due = nudges.filter((nudge) => nudge.at <= now && now < nudge.until && isArmed(nudge)).pop() ?? null;
    listeners.onDue(due);
  }

  function replan(): void {
    const now = timers.now();
    const knownSince = changedAt;
    changedAt = undefined;
    due = null;
    stopTimer?.();
    ({ nudges } = replanNudges(knownSince));
    stopTimer = atInstant(
      Math.min(now + HOUR, ...nudges.map(({ at, until }) => (at > now ? at : until))),
      replan,
    );
    showDue();
  }

  function replanSoon(): void {
    if (changedAt !== undefined) return;
    changedAt = timers.now();
    stopTimer?.();
    stopTimer = timers.after(SETTLE_MS, replan);
  }

  function followStore(): void {
    const latest = appStore.getState().view;
    const wasPutAway = due !== null && !isArmed(due);
    if (latest !== view || wasPutAway) replanSoon();
    view = latest;
    if (wasPutAway) showDue();
  }

  const stops = [
    appStore.subscribe(followStore),
    // A timer may never run once the app has left the screen.
    watchForeground((isInFront) => (isInFront ? replanSoon() : replan())),
    notifier.listen((response) => respond(response, listeners)),
  ];
  return () => {
    stops.forEach((stop) => stop());
    stopTimer?.();
    if (appStore.getState().view === null) replanNudges();
  };
}
