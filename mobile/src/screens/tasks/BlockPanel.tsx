import { looksAfter } from '@family-calendar/shared/access';
import type { Item } from '@family-calendar/shared/schedule';
import { progressOf, removeBlocks, rootOf } from '@family-calendar/shared/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, ItemRow, RowGroup } from '../../components';
import { useHousehold, useProGate, useSave, useToday } from '../../hooks';
import { dueInWords, progressInWords } from './taskWords';
import { useLeaveAnd } from './useLeaveAnd';
import { useTaskActions } from './useTaskActions';

/** What Item detail offers for a task's block. */
export function BlockPanel({ item }: { item: Item }): ReactElement | null {
  const navigation = useNavigation();
  const { rows, me } = useHousehold();
  const today = useToday();
  const save = useSave();
  const mayUse = useProGate();
  const leaveAnd = useLeaveAnd();
  const { toggleDone } = useTaskActions();
  const { task } = item;
  if (task === null || task.redacted || !looksAfter(rows, me, task.memberId)) return null;
  const root = rootOf(rows, task);
  const progress = progressOf(rows, root);
  return (
    <>
      {item.done ? (
        <ActionButton
          kind="outlined"
          icon="arrow-undo"
          label="Not done yet"
          onPress={() => toggleDone(task)}
        />
      ) : (
        <ActionButton
          kind="soft"
          icon="checkmark"
          label="Mark done"
          onPress={() => leaveAnd(() => toggleDone(task))}
        />
      )}
      <RowGroup>
        <ItemRow
          icon="list"
          title={progress ? root.title : 'Open the task'}
          subtitle={progress ? progressInWords(progress) : `Due ${dueInWords(task, today)}`}
          onPress={() => navigation.navigate('TaskDetail', { taskId: root.id })}
        />
        {!item.done && (
          <ItemRow
            icon="sparkles-outline"
            title="Suggest other times"
            onPress={() => mayUse('slots') && navigation.navigate('Suggest', { taskId: task.id })}
          />
        )}
        {!item.done && (
          <ItemRow
            icon="close-circle-outline"
            tone="danger"
            title="Take off the calendar"
            subtitle="It stays in Tasks"
            onPress={() =>
              leaveAnd(() => save(removeBlocks(rows, task), { undoMessage: 'Taken off the calendar' }))
            }
          />
        )}
      </RowGroup>
    </>
  );
}
