import {
  taskGroups,
  unscheduledTasks,
  type Task,
  type TaskGroup,
  type TaskGroupKey,
} from '@family-calendar/shared/tasks';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import {
  ActionButton,
  Banner,
  Box,
  EmptyNotice,
  FloatingButton,
  GroupLabel,
  IconButton,
  Page,
  PAGE_COLUMN,
  TabHeading,
} from '../../components';
import { useHousehold, useNow, useProGate } from '../../hooks';
import { formatCount } from '../../lib/format';
import { useRefreshCalendars } from '../calendars/useRefreshCalendars';
import { SyncStatus } from '../review/SyncStatus';
import type { TabProps } from '../routeTypes';
import { taskLineOf } from './taskLine';
import { TaskListRow } from './TaskListRow';

const HEADINGS: Record<TaskGroupKey, string> = {
  needsDate: 'Needs a new date',
  today: 'Due today',
  tomorrow: 'Due tomorrow',
  thisWeek: 'Next 7 days',
  later: 'Later',
  given: 'Given to others',
  done: 'Done this week',
};

type Entry = { id: string; heading: string } | { id: string; task: Task; isFirst: boolean; isLast: boolean };

function entriesOf({ key, tasks }: TaskGroup): Entry[] {
  return [
    { id: key, heading: HEADINGS[key] },
    ...tasks.map((task, index) => ({
      id: task.id,
      task,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    })),
  ];
}

export function TasksTab({ navigation }: TabProps<'Tasks'>): ReactElement {
  const view = useHousehold();
  const now = useNow();
  const mayUse = useProGate();
  const refresh = useRefreshCalendars();
  const [showsDone, setShowsDone] = useState(false);
  const { entries, doneCount, waitingCount } = useMemo(() => {
    const groups = taskGroups(view, view.me, now);
    return {
      entries: groups.filter(({ key }) => showsDone || key !== 'done').flatMap(entriesOf),
      doneCount: groups.find(({ key }) => key === 'done')?.tasks.length ?? 0,
      waitingCount: unscheduledTasks(view, ({ memberId }) => memberId === view.me.id, now).length,
    };
  }, [view, now, showsDone]);
  const add = (): void => navigation.navigate('TaskEditor', {});

  function renderEntry({ item: entry }: { item: Entry }): ReactElement {
    if ('heading' in entry) {
      return (
        <Box className="pb-1.5 pt-4">
          <GroupLabel>{entry.heading}</GroupLabel>
        </Box>
      );
    }
    const ends = `${entry.isFirst ? 'rounded-t-xl border-t' : ''} ${entry.isLast ? 'rounded-b-xl border-b' : ''}`;
    return (
      <Box className={`border-x border-line bg-card ${ends}`}>
        {!entry.isFirst && <Box className="ml-[50px] h-px bg-line" />}
        <TaskListRow task={entry.task} line={taskLineOf(view, entry.task, now)} />
      </Box>
    );
  }

  return (
    <Page scroll={false} floating={<FloatingButton label="New task" onPress={add} />}>
      <Box className={PAGE_COLUMN}>
        <TabHeading title="Tasks">
          <SyncStatus />
          <IconButton
            icon="sparkles-outline"
            label="Suggest slots"
            onPress={() => mayUse('slots') && navigation.navigate('Suggest', {})}
          />
          <IconButton
            icon="time-outline"
            label="Working hours"
            onPress={() => navigation.navigate('WorkingHours', {})}
          />
        </TabHeading>
      </Box>
      <FlatList
        {...refresh}
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={10}
        maxToRenderPerBatch={4}
        windowSize={7}
        contentContainerClassName={`${PAGE_COLUMN} grow px-4 pb-24`}
        ListHeaderComponent={
          waitingCount > 1 ? (
            <Box className="pt-1">
              <Banner
                icon="sparkles"
                message={`${formatCount(waitingCount, 'task')} without a time`}
                action={{
                  label: 'Plan my tasks',
                  onPress: () => mayUse('slots') && navigation.navigate('PlanTasks'),
                }}
              />
            </Box>
          ) : null
        }
        ListEmptyComponent={
          <EmptyNotice
            icon="checkmark-done"
            title={doneCount > 0 ? 'All done' : 'Nothing to do yet'}
            message="When something comes to mind, put it here. A title is enough."
            action={{ label: 'Add a task', onPress: add }}
          />
        }
        ListFooterComponent={
          doneCount > 0 ? (
            <ActionButton
              compact
              kind="link"
              className="mt-2 self-center"
              label={showsDone ? 'Hide done' : `Show ${doneCount} done`}
              onPress={() => setShowsDone(!showsDone)}
            />
          ) : null
        }
      />
    </Page>
  );
}
