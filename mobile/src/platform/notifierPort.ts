import type { Instant } from '@family-calendar/shared/time';
import type { Unsubscribe } from './ports';

/** `askable` can still bring up the system's question; `denied` is changed only in its settings. */
export type NoticePermission = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface NoticePayload {
  title: string;
  body: string;
  /** Names the set of actions, in letters only. */
  category: string;
  actions: { id: string; label: string }[];
  /** Comes back with the response. */
  data: string;
}

export interface NoticeResponse {
  data: string;
  /** Null when the notification itself was tapped. */
  actionId: string | null;
}

/** The system's notifications. It shows none while the app is on screen, where the app shows its own. */
export interface Notifier {
  /** Replaces a notification with the same id. */
  schedule(id: string, at: Instant, payload: NoticePayload): Promise<void>;
  /** Also takes it away if it has been delivered. */
  cancel(id: string): Promise<void>;
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<NoticePermission>;
  /** A browser asks only in answer to a tap. */
  needsTapToAsk: boolean;
  /** Each pending or delivered notification's payload as JSON, by id. */
  held(): Promise<Map<string, string>>;
  /** Also reports the response that opened the app. */
  onResponse(listener: (response: NoticeResponse) => void): Unsubscribe;
}
