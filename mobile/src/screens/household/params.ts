export {};

declare global {
  interface AppRoutes {
    HouseholdMembers: undefined;
    /** With no id, it adds a child. */
    MemberEdit: { memberId?: string } | undefined;
  }
}
