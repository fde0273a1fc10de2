import { looksAfter } from '@family-calendar/shared/access';
import { capitalised, describeLimit } from '@family-calendar/shared/planning';
import { giveTask, giverOf, isTaskDone, progressOf, stepsOf, type Task } from '@family-calendar/shared/tasks';
import { useLayoutEffect, type ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  askToConfirm,
  Banner,
  Box,
  ItemRow,
  Page,
  Panel,
  ProgressBar,
  RowGroup,
  Tag,
} from '../../components';
import { useHousehold, useNow, useProGate, useSave, useToday } from '../../hooks';
import { formatCount, formatDuration, wordingFor } from '../../lib/format';
import type { ScreenProps } from '../routeTypes';
import { DoneTick } from './DoneTick';
import { TaskGone } from './TaskGone';
import { peopleTags, taskLineOf } from './taskLine';
import { TaskListRow } from './TaskListRow';
import { TaskTime } from './TaskTime';
import { ENERGY_NAMES, dueInWords, hoursInWords, memberName, progressInWords } from './taskWords';
import { useLeaveAnd } from './useLeaveAnd';
import { useTaskActions } from './useTaskActions';

function Steps({ task }: { task: Task }): ReactElement | null {
  const view = useHousehold();
  const now = useNow();
  const progress = progressOf(view.rows, task);
  if (!progress) return null;
  return (
    <>
      <Panel>
        <AppText variant="strong">{progressInWords(progress)}</AppText>
        <ProgressBar label="Progress" fraction={progress.fraction} />
      </Panel>
      <RowGroup>
        {stepsOf(view.rows, task.id).map((step) => (
          <TaskListRow key={step.id} task={step} line={taskLineOf(view, step, now)} />
        ))}
      </RowGroup>
    </>
  );
}

function Facts({ task, hasSteps }: { task: Task; hasSteps: boolean }): ReactElement {
  const view = useHousehold();
  const words = wordingFor(view, task.memberId, useNow());
  const today = useToday();
  const { allowedHours: hours, limits } = task;
  const kinds = [task.errand && 'errand', task.anywhere && 'can be done anywhere'].filter(Boolean).join(', ');
  const conditions = [
    ...limits.map((limit) => describeLimit(limit, words)),
    ...(hours ? [hoursInWords(hours)] : []),
  ];
  return (
    <RowGroup>
      <ItemRow icon="flag-outline" title="Due" value={capitalised(dueInWords(task, today))} />
      {!hasSteps && (
        <ItemRow icon="hourglass-outline" title="Takes about" value={formatDuration(task.estimateMin)} />
      )}
      <ItemRow icon="flash-outline" title="Energy" value={ENERGY_NAMES[task.energy]} />
      {task.location ? <ItemRow icon="location-outline" title="Location" value={task.location} /> : null}
      {kinds ? <ItemRow icon="bag-handle-outline" title={capitalised(kinds)} /> : null}
      {conditions.length > 0 && (
        <ItemRow icon="options-outline" title="When to do it" subtitle={conditions.join(' · ')} />
      )}
    </RowGroup>
  );
}

export function TaskOverviewScreen({ navigation, route }: ScreenProps<'TaskDetail'>): ReactElement {
  const view = useHousehold();
  const { rows, me } = view;
  const save = useSave();
  const mayUse = useProGate();
  const leaveAnd = useLeaveAnd();
  const actions = useTaskActions();
  const { taskId, picksTime = false } = route.params;
  const task = rows.get('task', taskId);
  const isMine = task !== undefined && looksAfter(rows, me, task.memberId);

  useLayoutEffect(() => {
    const edit = (): void => navigation.navigate('TaskEditor', { taskId });
    navigation.setOptions({
      headerRight: () => isMine && <ActionButton compact kind="link" label="Edit" onPress={edit} />,
    });
  }, [navigation, isMine, taskId]);

  if (!task || task.redacted) return <TaskGone />;
  const parent = task.parentId === null ? undefined : rows.get('task', task.parentId);
  const stepCount = rows.under('task', task.id).length;
  const isDone = isTaskDone(rows, task);
  const isOpenTask = !isDone && !parent;
  const giverId = task.memberId === me.id ? giverOf(rows, task) : null;
  const iGaveIt = !isMine && task.givenBy === me.id;
  const tags = peopleTags(view, task);

  const confirmDelete = async (): Promise<void> => {
    const message =
      stepCount > 0
        ? `Its ${formatCount(stepCount, 'step')} and their times go too.`
        : 'Any time set aside for it is freed.';
    const question = {
      title: `Delete this ${parent ? 'step' : 'task'}?`,
      message,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (await askToConfirm(question)) leaveAnd(() => actions.remove(task));
  };
  const takeBack = (): Promise<boolean> =>
    save(giveTask(rows, task, me.id, me.id), { undoMessage: 'Back on your list' });

  return (
    <Page>
      <Box className="-ml-2.5 flex-row items-start">
        <DoneTick
          title={task.title}
          isDone={isDone}
          disabled={!isMine}
          onPress={() => actions.toggleDone(task)}
        />
        <Box className="flex-1 gap-2 pt-2">
          <AppText role="heading" aria-level={2} variant="title" tone={isDone ? 'muted' : 'ink'} selectable>
            {task.title}
          </AppText>
          {(isDone || tags.length > 0) && (
            <Box className="flex-row flex-wrap gap-1.5">
              {isDone && <Tag label="Done" tone="success" icon="checkmark" />}
              {tags.map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
            </Box>
          )}
        </Box>
      </Box>
      {isOpenTask && giverId !== null && (
        <Banner
          icon="hand-left"
          message={`${memberName(rows, giverId)} asked you. Do it in your own time, or hand it back.`}
          action={{ label: 'Decline', onPress: () => leaveAnd(() => actions.decline(task)) }}
        />
      )}
      {isOpenTask && iGaveIt && (
        <Banner
          message={`${memberName(rows, task.memberId)} chooses the time.`}
          action={{ label: 'Take it back', onPress: takeBack }}
        />
      )}
      {isMine && !isDone && <TaskTime task={task} picksTime={picksTime} />}
      <Steps task={task} />
      {(parent || (isMine && task.parentId === null)) && (
        <RowGroup>
          {parent ? (
            <ItemRow
              icon="list"
              title={parent.title}
              subtitle="The task that this is a step of"
              onPress={() => navigation.popTo('TaskDetail', { taskId: parent.id })}
            />
          ) : (
            <ItemRow
              icon="list"
              title={stepCount > 0 ? 'Edit steps' : 'Break down'}
              subtitle={stepCount > 0 ? undefined : 'Small steps, the first one easy'}
              onPress={() => mayUse('breakDown') && navigation.navigate('StepsReview', { taskId })}
            />
          )}
        </RowGroup>
      )}
      <Facts task={task} hasSteps={stepCount > 0} />
      {(isMine || (iGaveIt && !parent)) && (
        <ActionButton kind="danger" label={parent ? 'Delete step' : 'Delete task'} onPress={confirmDelete} />
      )}
    </Page>
  );
}
