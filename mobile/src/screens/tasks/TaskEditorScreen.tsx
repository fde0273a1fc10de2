import { looksAfter } from '@family-calendar/shared/access';
import { EMPTY_DRAFT } from '@family-calendar/shared/language';
import type { RowEdit } from '@family-calendar/shared/model';
import { reviseTask } from '@family-calendar/shared/planning';
import {
  addTask,
  taskFormChanges,
  taskFromDraft,
  withAssignment,
  type Task,
  type TaskChange,
  type TaskForm,
} from '@family-calendar/shared/tasks';
import { useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import {
  ActionButton,
  Banner,
  Box,
  FormText,
  GroupLabel,
  Page,
  RowGroup,
  showProblem,
  showToast,
  useFormHeader,
} from '../../components';
import { newId, useHousehold, useSave, type MyHousehold } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { LimitChips } from './LimitChips';
import { DueFields, EnergyField, LengthField, PlaceFields, WhoFields } from './TaskFields';
import { TaskGone } from './TaskGone';
import { memberName } from './taskWords';
import { useTaskForm } from './useTaskForm';

interface Props extends Pick<ScreenProps<'TaskEditor'>, 'navigation'> {
  task: Task;
  isNew: boolean;
  /** What the request that prefilled the form left to say. */
  notice?: string | null;
}

function editsFor(view: MyHousehold, task: Task, isNew: boolean, change: TaskChange): RowEdit[] {
  const { rows, me } = view;
  if (isNew) return [addTask({ ...task, ...withAssignment(rows, me.id, change) })];
  return reviseTask(view, rows.get('task', task.id) ?? task, change, me.id, Date.now());
}

function TaskEditor({ navigation, task, isNew, notice }: Props): ReactElement {
  const view = useHousehold();
  const save = useSave();
  const { control, handleSubmit, opened } = useTaskForm(task);
  const { isDirty, isSubmitting } = useFormState({ control });
  const { field: limits } = useController({ control, name: 'limits' });
  const memberId = useWatch({ control, name: 'memberId' });
  const isGift = !looksAfter(view.rows, view.me, memberId);
  const isStep = task.parentId !== null;

  const store = (values: TaskForm): Promise<boolean> =>
    save(editsFor(view, task, isNew, taskFormChanges(opened, values)));

  const { close, release } = useFormHeader({
    title: isNew ? 'New task' : `Edit ${isStep ? 'step' : 'task'}`,
    dirty: isDirty || (isNew && task.title !== ''),
    saving: isSubmitting,
    onSave: handleSubmit(async (values) => {
      if (!(await store(values))) return;
      if (isGift) showToast(`Given to ${memberName(view.rows, memberId)}`);
      else if (isNew) showToast('Added to Tasks');
      close();
    }),
  });
  const saveAndSchedule = handleSubmit(async (values) => {
    if (!(await store(values))) return;
    release();
    if (view.isPro) navigation.replace('Suggest', { taskId: task.id });
    else navigation.replace('TaskDetail', { taskId: task.id, picksTime: true });
  });

  return (
    <Page
      footer={
        isNew &&
        !isGift && (
          <ActionButton
            icon={view.isPro ? 'sparkles' : 'time-outline'}
            label={view.isPro ? 'Add and find a time' : 'Add and pick a time'}
            disabled={isSubmitting}
            onPress={() => saveAndSchedule().catch(showProblem)}
          />
        )
      }
    >
      {notice ? <Banner message={notice} /> : null}
      <RowGroup>
        <FormText
          control={control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
          autoFocus={task.title === ''}
        />
      </RowGroup>
      {!isStep && <DueFields control={control} />}
      {limits.value.length > 0 && (
        <Box>
          <GroupLabel>When to do it</GroupLabel>
          <Box className="flex-row flex-wrap gap-x-2 px-3.5">
            <LimitChips limits={limits.value} onChange={limits.onChange} />
          </Box>
        </Box>
      )}
      <RowGroup>
        <LengthField control={control} />
        <EnergyField control={control} />
      </RowGroup>
      {!isStep && <WhoFields control={control} />}
      <PlaceFields control={control} />
    </Page>
  );
}

export function TaskEditorScreen({ navigation, route }: ScreenProps<'TaskEditor'>): ReactElement {
  const view = useHousehold();
  const { taskId, draft, text = '' } = route.params ?? {};
  const [task] = useState(() => {
    if (taskId !== undefined) return view.rows.get('task', taskId);
    const author = { id: newId(), viewerId: view.me.id, now: Date.now() };
    return taskFromDraft(view, draft ?? { ...EMPTY_DRAFT, title: text.replace(/\s+/g, ' ').trim() }, author);
  });
  const isNew = taskId === undefined;
  if (!task || (!isNew && !looksAfter(view.rows, view.me, task.memberId))) return <TaskGone />;
  return (
    <TaskEditor navigation={navigation} task={task} isNew={isNew} notice={draft?.problem ?? draft?.note} />
  );
}
