export {};

declare global {
  interface AppRoutes {
    Review: undefined;
  }
}
