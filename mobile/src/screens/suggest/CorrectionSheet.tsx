import { taskFormChanges, type Task, type TaskChange } from '@family-calendar/shared/tasks';
import type { ReactElement } from 'react';
import { ActionButton, FormText, RowGroup, Sheet, showProblem } from '../../components';
import { DueFields, EnergyField, LengthField, PlaceFields, WhoFields } from '../tasks/TaskFields';
import { useTaskForm } from '../tasks/useTaskForm';

const TITLES = { due: 'Due date', length: 'How long', energy: 'Energy', place: 'Place', more: 'Details' };
export type TaskPart = keyof typeof TITLES;

interface Props {
  task: Task;
  part: TaskPart;
  onClose: (change: TaskChange) => void;
}

/** One part of the task editor. Closing it keeps what was changed, if that is valid. */
export function CorrectionSheet({ task, part, onClose }: Props): ReactElement {
  const { control, handleSubmit, opened } = useTaskForm(task);
  const finish = (onInvalid?: () => void): void =>
    void handleSubmit((values) => onClose(taskFormChanges(opened, values)), onInvalid)().catch(showProblem);
  return (
    <Sheet open title={TITLES[part]} onClose={() => finish(() => onClose({}))}>
      {part === 'due' && <DueFields control={control} />}
      {part !== 'due' && part !== 'place' && (
        <RowGroup>
          {part === 'length' && <LengthField control={control} />}
          {part === 'energy' && <EnergyField control={control} />}
          {part === 'more' && <FormText control={control} name="title" label="Title" />}
        </RowGroup>
      )}
      {part === 'more' && task.parentId === null && <WhoFields control={control} />}
      {(part === 'more' || part === 'place') && <PlaceFields control={control} />}
      <ActionButton label="Done" onPress={() => finish()} />
    </Sheet>
  );
}
