import { HouseholdMembersScreen } from '../../screens/household/HouseholdMembersScreen';
import { MemberEditScreen } from '../../screens/household/MemberEditScreen';
import type { Area } from '../area';

export const householdArea: Area = {
  routes: {
    HouseholdMembers: { screen: () => HouseholdMembersScreen, title: 'Members', path: 'settings/members' },
    MemberEdit: { screen: () => MemberEditScreen, title: 'Member', path: 'settings/member', modal: true },
  },
};
