export {};

declare global {
  interface AppRoutes {
    StepsReview: { taskId: string };
  }
}
