export {};

declare global {
  interface AppRoutes {
    Suggest: { taskId?: string; text?: string } | undefined;
    PlanTasks: undefined;
  }
}
