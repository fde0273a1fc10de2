import { TaskEditorScreen } from '../../screens/tasks/TaskEditorScreen';
import { TaskOverviewScreen } from '../../screens/tasks/TaskOverviewScreen';
import { TasksTab } from '../../screens/tasks/TasksTab';
import { WorkingHoursScreen } from '../../screens/tasks/WorkingHoursScreen';
import type { Area } from '../area';

export const tasksArea: Area = {
  tabs: { Tasks: { screen: () => TasksTab } },
  routes: {
    TaskEditor: { screen: () => TaskEditorScreen, title: 'Task', path: 'edit-task', modal: true },
    TaskDetail: { screen: () => TaskOverviewScreen, title: 'Task', path: 'task/:taskId' },
    WorkingHours: { screen: () => WorkingHoursScreen, title: 'Working hours', path: 'settings/hours' },
  },
};
