import type { Surroundings, Unsubscribe } from './ports';

function listen(target: EventTarget, events: string[], listener: () => void): Unsubscribe {
  events.forEach((event) => target.addEventListener(event, listener));
  return () => events.forEach((event) => target.removeEventListener(event, listener));
}

export const surroundings: Surroundings = {
  // A hidden tab still gives nudges, so it stays up to date as if it were in front.
  onForegroundChange(listener) {
    listener(true);
    return listen(document, ['visibilitychange'], () => listener(true));
  },
  onConnectionChange: (listener) => listen(window, ['online', 'offline'], () => listener(navigator.onLine)),
  onStorageChange: (listener) => listen(window, ['storage'], listener),
};
