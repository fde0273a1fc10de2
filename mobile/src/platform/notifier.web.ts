import { MINUTE } from '@family-calendar/shared/time';
import type { NoticePayload, NoticePermission, NoticeResponse, Notifier } from './notifierPort';

/** A timer that slept with the computer for longer than this has nothing useful to say. */
const TOO_LATE = 5 * MINUTE;
const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'askable' } as const;

const held = new Map<string, { payload: NoticePayload; stop: () => void }>();
const listeners = new Set<(response: NoticeResponse) => void>();

function currentPermission(): NoticePermission {
  const isOffered = 'Notification' in window && window.isSecureContext;
  return isOffered ? PERMISSIONS[Notification.permission] : 'unavailable';
}

function show(id: string, payload: NoticePayload): void {
  try {
    // With one tag, several tabs show one notification.
    const shown = new Notification(payload.title, { body: payload.body, tag: id });
    shown.onclick = () => {
      window.focus();
      shown.close();
      listeners.forEach((listener) => listener({ data: payload.data, actionId: null }));
    };
    held.set(id, { payload, stop: () => shown.close() });
  } catch (error) {
    // Phones' browsers allow only a service worker to notify. The nudge still shows in the page.
    console.warn(error);
  }
}

/** Works while a tab is open. A page's notifications have no buttons; a click opens the item. */
export const notifier: Notifier = {
  async schedule(id, at, payload) {
    held.get(id)?.stop();
    const timer = setTimeout(() => {
      if (!document.hasFocus() && Date.now() - at < TOO_LATE) show(id, payload);
    }, at - Date.now());
    held.set(id, { payload, stop: () => clearTimeout(timer) });
  },
  async cancel(id) {
    held.get(id)?.stop();
    held.delete(id);
  },
  permission: async () => currentPermission(),
  async askPermission() {
    if (currentPermission() === 'askable') await Notification.requestPermission();
    return currentPermission();
  },
  needsTapToAsk: true,
  held: async () => new Map([...held].map(([id, { payload }]) => [id, JSON.stringify(payload)])),
  onResponse(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
