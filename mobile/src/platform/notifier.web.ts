import type { NoticePayload, NoticePermission, NoticeResponse, Notifier } from './notifierPort';
import { atInstant } from './wallClockTimer';

const notices = new Map<string, { payload: NoticePayload; remove: () => void }>();
const listeners = new Set<(response: NoticeResponse) => void>();

async function permission(): Promise<NoticePermission> {
  // Browsers on Android show notifications only for a service worker, and none does on plain http.
  if (!window.isSecureContext || !('Notification' in window) || /Android/.test(navigator.userAgent))
    return 'unavailable';
  return Notification.permission === 'default' ? 'notAsked' : Notification.permission;
}

/** It has no buttons: a click brings up the tab, where the nudge has them. */
function show(id: string, payload: NoticePayload): void {
  if (document.hasFocus() || Date.now() >= payload.until) return;
  // The tag makes one notification of those that several tabs show.
  const shown = new Notification(payload.title, { body: payload.body, tag: id });
  shown.onclick = () => {
    window.focus();
    shown.close();
    listeners.forEach((listener) => listener({ id, actionId: null, data: payload.data }));
  };
  notices.set(id, { payload, remove: () => shown.close() });
}

/** Works for as long as a tab is open. */
export const notifier: Notifier = {
  async schedule(id, at, payload) {
    notices.get(id)?.remove();
    notices.set(id, { payload, remove: atInstant(at, () => show(id, payload)) });
  },
  async cancel(id) {
    notices.get(id)?.remove();
    notices.delete(id);
  },
  permission,
  askPermission: () => Notification.requestPermission().then(permission),
  held: async () =>
    [...notices].map(([id, { payload }]) => ({ id, title: payload.title, body: payload.body })),
  listen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  openSettings: null,
  openAlarmSettings: null,
};
