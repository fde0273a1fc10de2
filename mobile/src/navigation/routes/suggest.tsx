import { PlanTasksScreen } from '../../screens/suggest/PlanTasksScreen';
import { SuggestScreen } from '../../screens/suggest/SuggestScreen';
import type { Area } from '../area';

export const suggestArea: Area = {
  routes: {
    Suggest: { screen: () => SuggestScreen, title: 'Suggest slots', path: 'suggest', pro: 'slots' },
    PlanTasks: { screen: () => PlanTasksScreen, title: 'Plan my tasks', path: 'plan', pro: 'slots' },
  },
};
