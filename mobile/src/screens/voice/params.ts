export {};

declare global {
  interface AppRoutes {
    Voice: undefined;
  }
}
