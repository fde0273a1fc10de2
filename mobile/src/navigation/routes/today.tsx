import { TodayScreen } from '../../screens/today/TodayScreen';
import type { Area } from '../area';

export const todayArea: Area = { tabs: { Today: { screen: () => TodayScreen } } };
