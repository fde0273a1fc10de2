import type { Instant, LocalDate } from '@family-calendar/shared/time';

/** With `eventId` it edits that occurrence. Otherwise the rest prefill a new event. */
export interface EventEditorParams {
  eventId?: string;
  occurrenceKey?: string;
  start?: Instant;
  date?: LocalDate;
  memberId?: string;
}

declare global {
  interface AppRoutes {
    EventEditor: EventEditorParams | undefined;
  }
}
