import { MINUTE, dateAt, type Instant, type LocalDate } from '@family-calendar/shared/time';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../platform/ports';
import { appStore } from '../store/appStore';
import { currentHousehold } from './useHousehold';
import { useWhileFocused } from './useWhileFocused';

function onEachStep(stepMs: number, notify: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
    notify();
  };
  tick();
  // Timers stand still while a phone sleeps.
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    waking?.remove();
  };
}

/** The time, rounded down to the step. Renders again at each step while the screen is in focus. */
export function useNow(stepMs: number = MINUTE): Instant {
  return useWhileFocused(
    useCallback((notify) => onEachStep(stepMs, notify), [stepMs]),
    () => Math.floor(Date.now() / stepMs) * stepMs,
  );
}

function onMinuteOrZone(notify: () => void): Unsubscribe {
  const stops = [onEachStep(MINUTE, notify), appStore.subscribe(notify)];
  return () => stops.forEach((stop) => stop());
}

/** Today in the household's zone. Renders again only when that changes. */
export function useToday(): LocalDate {
  return useWhileFocused(onMinuteOrZone, () => dateAt(currentHousehold().zone, Date.now()));
}
