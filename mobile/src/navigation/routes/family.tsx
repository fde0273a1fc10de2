import { FamilyScreen } from '../../screens/family/FamilyScreen';
import type { Area } from '../area';

export const familyArea: Area = { tabs: { Family: { screen: () => FamilyScreen, pro: 'family' } } };
