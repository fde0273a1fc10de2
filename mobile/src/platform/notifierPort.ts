import type { Instant } from '@family-calendar/shared/time';
import type { Unsubscribe } from './ports';

export type NoticePermission = 'granted' | 'denied' | 'notAsked' | 'unavailable';

export interface NoticePayload {
  title: string;
  body: string;
  /** Notices of one category have the same actions. It may hold only letters. */
  category: string;
  actions: readonly { id: string; label: string }[];
  /** It is not worth showing from then on. */
  until: Instant;
  /** Comes back with the user's response. */
  data: Record<string, unknown>;
}

export interface HeldNotice {
  id: string;
  title: string | null;
  body: string | null;
}

export interface NoticeResponse {
  id: string;
  /** Null when the notice itself was tapped. */
  actionId: string | null;
  data: unknown;
}

/** The system's notifications. While the app is in front it shows nudges itself, so these stay out of sight. */
export interface Notifier {
  /** Replaces a notice with the same id. */
  schedule(id: string, at: Instant, payload: NoticePayload): Promise<void>;
  /** Also takes it away if it is already showing. */
  cancel(id: string): Promise<void>;
  /** Never shows a prompt. */
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<NoticePermission>;
  /** Those that are waiting or showing. */
  held(): Promise<HeldNotice[]>;
  /** Reports each response once, beginning with one that opened the app. */
  listen(listener: (response: NoticeResponse) => void): Unsubscribe;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  /** Null unless the user is able to make this app's alarms late. */
  openAlarmSettings: (() => Promise<void>) | null;
}
