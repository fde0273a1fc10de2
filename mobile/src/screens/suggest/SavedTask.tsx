import { reviseTask } from '@family-calendar/shared/planning';
import { proposalsOf, restoreDismissedTimes, type Task } from '@family-calendar/shared/tasks';
import type { ReactElement } from 'react';
import { useHousehold, useSave } from '../../hooks';
import { formatCount } from '../../lib/format';
import { DetailChip } from '../tasks/DetailChip';
import { SlotChooser } from './SlotChooser';
import { TaskChips } from './TaskChips';
import { useCommit } from './useCommit';

interface Props {
  task: Task;
  overline?: string;
  onFinished: () => void;
}

/** The chips and cards of a task that is in the list already. */
export function SavedTask({ task, overline, onFinished }: Props): ReactElement {
  const view = useHousehold();
  const save = useSave();
  const commit = useCommit();
  const dismissed = proposalsOf(view.rows, task, 'dismissed').length;
  return (
    <>
      <TaskChips
        task={task}
        overline={overline}
        onChange={(change) => save(reviseTask(view, task, change, view.me.id, Date.now()))}
      >
        {dismissed > 0 && (
          <DetailChip
            removes
            label={`${formatCount(dismissed, 'time')} passed on`}
            onPress={() => save(restoreDismissedTimes(view.rows, task))}
          />
        )}
      </TaskChips>
      <SlotChooser
        view={view}
        task={task}
        commit={(edits, outcome) => commit(edits, outcome, () => outcome !== undefined && onFinished())}
      />
    </>
  );
}
