import { looksAfter } from '@family-calendar/shared/access';
import type { RowEdit } from '@family-calendar/shared/model';
import { scheduleSteps } from '@family-calendar/shared/planning';
import { MOST_STEPS } from '@family-calendar/shared/protocol';
import { saveSteps, stepsOf, type Task, type Writing } from '@family-calendar/shared/tasks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { ActionButton, AppText, Banner, Box, showProblem, useFormHeader } from '../../components';
import { newId, useHousehold, useSave, useToday } from '../../hooks';
import { formatCount, formatDuration } from '../../lib/format';
import type { ScreenProps } from '../routeTypes';
import { TaskGone } from '../tasks/TaskGone';
import { dueInWords } from '../tasks/taskWords';
import { ProposalNotice } from './ProposalNotice';
import { StepList } from './StepList';
import { StepRow } from './StepRow';
import { stepsForm, type StepsForm } from './stepsForm';
import { useStepEditing } from './useStepEditing';

const writingNow = (): Writing => ({ now: Date.now(), newId });

function Totals({ task, control }: { task: Task; control: Control<StepsForm> }): ReactElement {
  const steps = useWatch({ control, name: 'steps' });
  const minutes = steps.reduce((sum, { estimateMin }) => sum + estimateMin, 0);
  const size =
    steps.length > 0 ? `${formatCount(steps.length, 'step')} · ${formatDuration(minutes)} · due` : 'Due';
  return <AppText variant="plain" tone="muted">{`${size} ${dueInWords(task, useToday())}`}</AppText>;
}

function StepsReview({ task }: { task: Task }): ReactElement {
  const navigation = useNavigation();
  const view = useHousehold();
  const save = useSave();
  const form = useForm<StepsForm>({
    resolver: zodResolver(stepsForm),
    defaultValues: {
      steps: stepsOf(view.rows, task.id).map(({ id, title, estimateMin }) => ({ id, title, estimateMin })),
    },
  });
  const { control, handleSubmit } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const { fields, proposal, add, move, offerOptions } = useStepEditing(task, form);
  const [noRoom, setNoRoom] = useState<string | null>(null);

  async function keep(edits: RowEdit[], undoMessage: string): Promise<void> {
    if (await save(edits, { undoMessage })) close();
  }
  const { close } = useFormHeader({
    dirty: isDirty,
    saving: isSubmitting,
    onSave: handleSubmit(({ steps }) => keep(saveSteps(view, task, steps, writingNow()), 'Steps saved')),
  });
  const scheduleAll = handleSubmit(async ({ steps }) => {
    const result = scheduleSteps(view, task, steps, writingNow());
    setNoRoom('message' in result ? result.message : null);
    if ('edits' in result) await keep(result.edits, 'Every step has a time');
  });
  const changeDueDate = (): void => {
    setNoRoom(null);
    navigation.navigate('TaskEditor', { taskId: task.id });
  };

  const isDone = (id: string | undefined): boolean =>
    typeof (id && view.rows.get('task', id)?.doneAt) === 'number';
  return (
    <StepList
      fields={fields}
      onMove={move}
      renderStep={(index, startDrag) => (
        <StepRow
          control={control}
          index={index}
          isDone={isDone(fields[index]?.id)}
          startDrag={startDrag}
          onOptions={() => offerOptions(index)}
        />
      )}
      above={
        <Box className="gap-3">
          <Box className="gap-1">
            <AppText role="heading" aria-level={2} variant="heading" numberOfLines={3}>
              {task.title}
            </AppText>
            <Totals task={task} control={control} />
          </Box>
          <ProposalNotice proposal={proposal} />
        </Box>
      }
      below={
        <ActionButton
          kind="soft"
          icon="add"
          label="Add a step"
          disabled={fields.length >= MOST_STEPS}
          onPress={add}
        />
      }
      footer={
        <>
          {noRoom ? (
            <Box role="alert">
              <Banner
                tone="warning"
                message={noRoom}
                action={{ label: 'Edit task', onPress: changeDueDate }}
              />
            </Box>
          ) : null}
          <ActionButton
            icon="sparkles"
            label="Schedule all"
            disabled={isSubmitting || fields.every(({ id }) => isDone(id))}
            onPress={() => scheduleAll().catch(showProblem)}
          />
        </>
      }
    />
  );
}

export function StepsReviewScreen({ route }: ScreenProps<'StepsReview'>): ReactElement {
  const { rows, me } = useHousehold();
  const task = rows.get('task', route.params.taskId);
  return task && task.parentId === null && looksAfter(rows, me, task.memberId) ? (
    <StepsReview task={task} />
  ) : (
    <TaskGone />
  );
}
