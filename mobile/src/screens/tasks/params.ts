import type { TaskDraft } from '@family-calendar/shared/language';

declare global {
  interface AppRoutes {
    /** `draft` prefills a new task; `text` is kept as its title. */
    TaskEditor: { taskId?: string; draft?: TaskDraft; text?: string } | undefined;
    /** `picksTime` opens it with "Pick a time" showing. */
    TaskDetail: { taskId: string; picksTime?: boolean };
    WorkingHours: { memberId?: string } | undefined;
  }
}
