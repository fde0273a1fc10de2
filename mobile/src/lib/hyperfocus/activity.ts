import { profileOf } from '@family-calendar/shared/rows';
import { MINUTE, type Instant } from '@family-calendar/shared/time';
import * as z from 'zod';
import { watchForeground } from '../../platform/foreground';
import type { Unsubscribe } from '../../platform/ports';
import { timers } from '../../platform/timers';
import { appStore } from '../../store/appStore';
import type { DeviceValue } from '../../store/deviceValues';

const activityLog = z.object({
  memberId: z.string(),
  sessionStart: z.number(),
  lastActive: z.number(),
  prompted: z.boolean(),
});
type ActivityLog = z.infer<typeof activityLog>;

const ACTIVITY_LOG: DeviceValue<ActivityLog | null> = {
  name: 'activityLog',
  schema: activityLog.nullable(),
  initial: null,
};
const IDLE_RESET = 10 * MINUTE;
/** The log is written this often, so a longer silence means that the app was away, killed or asleep. */
const HEARTBEAT = MINUTE;

function stretchAt(log: ActivityLog | null, memberId: string, now: Instant): ActivityLog {
  const goesOn = log?.memberId === memberId && now >= log.sessionStart && now - log.lastActive < IDLE_RESET;
  return goesOn
    ? { ...log, lastActive: now }
    : { memberId, sessionStart: now, lastActive: now, prompted: false };
}

/** Counts time in the foreground, and calls `prompt` once in each stretch that reaches the member's limit. */
export function watchForHyperfocus(prompt: (minutes: number) => void): Unsubscribe {
  let isInFront = false;
  let stopTimer: Unsubscribe | undefined;

  function logActivity(): void {
    const { view } = appStore.getState();
    if (!view) return;
    const now = timers.now();
    const { hyperfocusMin, nudgeBreak } = profileOf(view.rows, view.me.id);
    const log = stretchAt(appStore.values.get(ACTIVITY_LOG), view.me.id, now);
    const left = log.sessionStart + hyperfocusMin * MINUTE - now;
    const isDue = isInFront && nudgeBreak && !log.prompted && left <= 0;
    appStore.values.set(ACTIVITY_LOG, { ...log, prompted: log.prompted || isDue }).catch(console.warn);
    if (isDue) prompt(Math.floor((now - log.sessionStart) / MINUTE));
    if (isInFront) stopTimer = timers.after(left > 0 ? Math.min(left, HEARTBEAT) : HEARTBEAT, logActivity);
  }

  const stopWatching = watchForeground((isNowInFront) => {
    const wasInFront = isInFront;
    isInFront = isNowInFront;
    stopTimer?.();
    if (isInFront || wasInFront) logActivity();
  });
  return () => {
    stopWatching();
    stopTimer?.();
  };
}
