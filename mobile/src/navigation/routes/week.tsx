import { WeekScreen } from '../../screens/week/WeekScreen';
import type { Area } from '../area';

export const weekArea: Area = { tabs: { Week: { screen: () => WeekScreen } } };
