export {};

declare global {
  interface AppRoutes {
    SignIn: undefined;
    AccountMaker: undefined;
  }
}
