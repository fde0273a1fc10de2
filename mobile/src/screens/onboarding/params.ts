export {};

declare global {
  interface AppRoutes {
    Welcome: undefined;
  }
}
