import { EnergyProfileScreen } from '../../screens/settings/EnergyProfileScreen';
import { HouseholdDetailsScreen } from '../../screens/settings/HouseholdDetailsScreen';
import { PasswordScreen } from '../../screens/settings/PasswordScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { YourDataScreen } from '../../screens/settings/YourDataScreen';
import type { Area } from '../area';

export const settingsArea: Area = {
  routes: {
    Settings: { screen: () => SettingsScreen, title: 'Settings', path: 'settings' },
    EnergyProfile: {
      screen: () => EnergyProfileScreen,
      title: 'Energy profile',
      path: 'settings/energy',
      modal: true,
    },
    HouseholdDetails: {
      screen: () => HouseholdDetailsScreen,
      title: 'Household',
      path: 'settings/household',
      modal: true,
    },
    Password: { screen: () => PasswordScreen, title: 'Password', path: 'settings/password', modal: true },
    YourData: { screen: () => YourDataScreen, title: 'Your data', path: 'settings/data' },
  },
};
