export {};

declare global {
  interface AppRoutes {
    NudgeSettings: undefined;
  }
}
