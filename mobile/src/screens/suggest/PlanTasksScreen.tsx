import {
  UNPLACED_WORDS,
  giveAnotherWeek,
  planEdits,
  planTasks,
  type Placement,
} from '@family-calendar/shared/planning';
import { rootOf } from '@family-calendar/shared/tasks';
import { MINUTE, dateAt, minutesIn, type LocalDate, type Zone } from '@family-calendar/shared/time';
import { useMemo, useState, type ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  Box,
  EmptyNotice,
  IconButton,
  ItemRow,
  Page,
  RowGroup,
} from '../../components';
import { useHousehold, useNow, useToday } from '../../hooks';
import { formatCount, formatDuration, formatRelativeDay, formatTime } from '../../lib/format';
import type { ScreenProps } from '../routeTypes';
import { dueInWords } from '../tasks/taskWords';
import { useCommit } from './useCommit';

/** The preview is worked out again this often, for the end of the step, so that it is never stale. */
const CLOCK_STEP = 5 * MINUTE;

function byDate(zone: Zone, placed: readonly Placement[]): [LocalDate, Placement[]][] {
  const days = new Map<LocalDate, Placement[]>();
  for (const placement of placed) {
    const date = dateAt(zone, placement.slot.start);
    days.set(date, [...(days.get(date) ?? []), placement]);
  }
  return [...days];
}

export function PlanTasksScreen({ navigation }: ScreenProps<'PlanTasks'>): ReactElement {
  const view = useHousehold();
  const { rows, zone } = view;
  const now = useNow(CLOCK_STEP) + CLOCK_STEP;
  const today = useToday();
  const commit = useCommit();
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  const { placed, unplaced } = useMemo(
    () => planTasks(view, view.me.id, now, leftOutIds),
    [view, now, leftOutIds],
  );
  const count = formatCount(new Set(placed.map(({ task }) => task.parentId ?? task.id)).size, 'task');
  const accept = (): void =>
    commit(planEdits(rows, placed, now), `${count} scheduled`, () => navigation.goBack());
  const lapsed = unplaced.filter(({ cause }) => cause === 'due').map(({ task }) => task);
  const renew = (): void =>
    commit(giveAnotherWeek(view, lapsed, now), `${formatCount(lapsed.length, 'task')} now due in a week`);

  if (placed.length + unplaced.length + leftOutIds.length === 0) {
    return (
      <Page>
        <EmptyNotice
          icon="checkmark-done"
          title="Everything has a time"
          message="New tasks that need one will be planned here."
          action={{ label: 'Add a task', onPress: () => navigation.replace('Suggest', {}) }}
        />
      </Page>
    );
  }

  function renderPlacement({ task, slot }: Placement): ReactElement {
    const root = rootOf(rows, task);
    const { nearVisit, peak } = slot.facts;
    const time = formatTime(zone, slot.start);
    const notes = [
      formatDuration(minutesIn(slot)),
      root === task ? `Due ${dueInWords(task, today)}` : root.title,
      peak && 'Peak hours',
      nearVisit && `With ${nearVisit.occurrence?.title ?? nearVisit.title}`,
    ];
    return (
      <ItemRow
        key={task.id}
        title={task.title}
        subtitle={notes.filter(Boolean).join(' · ')}
        leading={
          <AppText
            variant="label"
            tone="accent"
            className={/\d$/.test(time) ? 'min-w-10 shrink-0' : 'min-w-16 shrink-0'}
          >
            {time}
          </AppText>
        }
        action={
          <IconButton
            icon="close"
            tone="muted"
            label={`Leave out ${root.title}`}
            onPress={() => setLeftOutIds([...leftOutIds, root.id])}
          />
        }
      />
    );
  }

  return (
    <Page footer={placed.length > 0 && <ActionButton label="Accept plan" onPress={accept} />}>
      <Box className="gap-1 px-0.5">
        <AppText role="heading" aria-level={2} variant="title">
          {placed.length > 0 ? `A time for ${count}` : 'Nothing to place yet'}
        </AppText>
        <AppText variant="plain" tone="muted">
          {unplaced.length > 0 ? `${formatCount(unplaced.length, 'task')} did not fit. ` : ''}Nothing on your
          calendar moves.
        </AppText>
      </Box>
      {unplaced.length > 0 && (
        <RowGroup title="Did not fit">
          {unplaced.map(({ task, cause }) => (
            <ItemRow
              key={task.id}
              title={task.title}
              subtitle={UNPLACED_WORDS[cause]}
              onPress={() => navigation.push('Suggest', { taskId: task.id })}
            />
          ))}
        </RowGroup>
      )}
      {lapsed.length > 0 && (
        <ActionButton
          kind={placed.length > 0 ? 'soft' : 'filled'}
          label={`Give ${formatCount(lapsed.length, 'task')} another week`}
          onPress={renew}
        />
      )}
      {byDate(zone, placed).map(([date, placements]) => (
        <RowGroup key={date} title={formatRelativeDay(date, today)}>
          {placements.map(renderPlacement)}
        </RowGroup>
      ))}
      {leftOutIds.length > 0 && (
        <ActionButton
          compact
          kind="link"
          label={`Put back ${formatCount(leftOutIds.length, 'task')}`}
          onPress={() => setLeftOutIds([])}
        />
      )}
    </Page>
  );
}
