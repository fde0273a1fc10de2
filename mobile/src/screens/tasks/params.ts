import type { TaskDraft } from '@family-calendar/shared/language';

declare global {
  interface AppRoutes {
    /** `draft` prefills a new task; `text` is kept as its title. */
    TaskEditor: { taskId?: string; draft?: TaskDraft; text?: string } | undefined;
    TaskDetail: { taskId: string };
    WorkingHours: { memberId?: string } | undefined;
  }
}
