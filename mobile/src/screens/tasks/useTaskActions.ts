import {
  declineTask,
  giverOf,
  isTaskDone,
  markDone,
  removeTask,
  reopenTask,
  type Task,
} from '@family-calendar/shared/tasks';
import { useMemo } from 'react';
import { useSave } from '../../hooks';
import { currentHousehold } from '../../hooks/useHousehold';
import { vibrate } from '../../platform/haptics';
import { memberName } from './taskWords';

type TaskAction = (task: Task) => Promise<boolean>;

/** Each can be undone from its toast. They keep their identity, so that a list's rows need not render again. */
export function useTaskActions(): Record<'toggleDone' | 'remove' | 'decline', TaskAction> {
  const save = useSave();
  return useMemo(
    () => ({
      toggleDone(task) {
        const { rows } = currentHousehold();
        if (isTaskDone(rows, task)) return save(reopenTask(rows, task));
        vibrate('success');
        return save(markDone(rows, task, Date.now()), { undoMessage: 'Done' });
      },
      remove: (task) => save(removeTask(currentHousehold().rows, task), { undoMessage: 'Task deleted' }),
      decline(task) {
        const { rows } = currentHousehold();
        const giver = memberName(rows, giverOf(rows, task) ?? '');
        return save(declineTask(rows, task), { undoMessage: `Handed back to ${giver}` });
      },
    }),
    [save],
  );
}
