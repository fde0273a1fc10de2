import { nextTask } from './nextTask';
import type { Timers } from './ports';

export const timers: Timers = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  jitter: Math.random,
  breathe: nextTask,
};
