import { scheduleSteps } from '@family-calendar/shared/planning';
import {
  blockOf,
  hasTimeAhead,
  openPartsOf,
  placeTask,
  removeBlocks,
  stepsOf,
  type Task,
} from '@family-calendar/shared/tasks';
import type { Span } from '@family-calendar/shared/time';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Banner, Box, Panel, Sheet } from '../../components';
import { newId, useHousehold, useNow, useProGate, useSave, useToday } from '../../hooks';
import { formatCount, formatDaySpan } from '../../lib/format';
import { DayStrip } from '../suggest/DayStrip';
import { TimeQuestion } from '../suggest/TimeQuestion';
import { scheduledInWords } from './taskWords';

function ScheduleAll({ task }: { task: Task }): ReactElement | null {
  const view = useHousehold();
  const now = useNow();
  const save = useSave();
  const mayUse = useProGate();
  const [problem, setProblem] = useState<string | null>(null);
  if (openPartsOf(view.rows, task).every((step) => hasTimeAhead(view.rows, step, now))) return null;

  async function schedule(): Promise<void> {
    const result = scheduleSteps(view, task, stepsOf(view.rows, task.id), { now: Date.now(), newId });
    setProblem('unplaced' in result ? result.message : null);
    if ('edits' in result)
      await save(result.edits, { undoMessage: `${formatCount(result.placed.length, 'step')} scheduled` });
  }
  return (
    <>
      <ActionButton icon="sparkles" label="Schedule all" onPress={() => mayUse('breakDown') && schedule()} />
      {problem && (
        <Banner tone="warning" message={`${problem} A later date or a shorter step would make room.`} />
      )}
    </>
  );
}

interface Props {
  task: Task;
  /** Opens on "Pick a time" while the task has none. */
  picksTime: boolean;
}

function OwnTime({ task, picksTime }: Props): ReactElement {
  const navigation = useNavigation();
  const view = useHousehold();
  const { rows, zone } = view;
  const now = useNow();
  const today = useToday();
  const save = useSave();
  const mayUse = useProGate();
  const block = blockOf(rows, task);
  const [isPicking, setIsPicking] = useState(picksTime && !block);
  const isAhead = hasTimeAhead(rows, task, now);

  async function place(time: Span): Promise<void> {
    setIsPicking(false);
    await save(placeTask(rows, task, time, Date.now()), { undoMessage: scheduledInWords(zone, time, today) });
  }
  const suggest = (): unknown => mayUse('slots') && navigation.navigate('Suggest', { taskId: task.id });
  const unschedule = (): unknown => save(removeBlocks(rows, task), { undoMessage: 'Taken off the calendar' });
  return (
    <Panel className="gap-3">
      <Box className="gap-0.5">
        <AppText variant="strong">
          {block && isAhead ? formatDaySpan(zone, block, today) : block ? 'Still to do?' : 'No time yet'}
        </AppText>
        {block && !isAhead && (
          <AppText variant="note">Its time was {formatDaySpan(zone, block, today)}.</AppText>
        )}
      </Box>
      {block && isAhead && <DayStrip view={view} task={task} time={block} />}
      <Box className="flex-row flex-wrap gap-2">
        <ActionButton
          compact
          className="grow"
          kind={isAhead || !view.isPro ? 'soft' : 'filled'}
          icon="sparkles"
          label={isAhead ? 'Other times' : 'Suggest slots'}
          onPress={suggest}
        />
        <ActionButton
          compact
          className="grow"
          kind={isAhead || view.isPro ? 'soft' : 'filled'}
          label="Pick a time"
          onPress={() => setIsPicking(true)}
        />
      </Box>
      {isAhead && (
        <ActionButton
          compact
          kind="link"
          className="-my-2"
          label="Take off the calendar"
          onPress={unschedule}
        />
      )}
      <Sheet open={isPicking} title="Pick a time" onClose={() => setIsPicking(false)}>
        <TimeQuestion view={view} task={task} from={isAhead ? block?.start : undefined} onUse={place} />
      </Sheet>
    </Panel>
  );
}

/** When an open task will be done, and the ways to decide that. */
export function TaskTime({ task, picksTime }: Props): ReactElement {
  const { rows } = useHousehold();
  return rows.under('task', task.id).length > 0 ? (
    <ScheduleAll task={task} />
  ) : (
    <OwnTime task={task} picksTime={picksTime} />
  );
}
