export {};

declare global {
  interface AppRoutes {
    SignIn: undefined;
  }
}
