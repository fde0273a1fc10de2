export {};

declare global {
  interface AppRoutes {
    Settings: undefined;
    EnergyProfile: { memberId?: string } | undefined;
    HouseholdDetails: undefined;
    Password: undefined;
    YourData: undefined;
  }
}
