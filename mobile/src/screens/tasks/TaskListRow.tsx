import type { Task } from '@family-calendar/shared/tasks';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AppText, Box, IconButton, ProgressBar, Tag, Tappable } from '../../components';
import { useProGate } from '../../hooks';
import { DoneTick } from './DoneTick';
import type { TaskLine } from './taskLine';
import { useTaskActions } from './useTaskActions';

interface Props {
  task: Task;
  line: TaskLine;
}

function isSameRow(a: Props, b: Props): boolean {
  return a.task === b.task && JSON.stringify(a.line) === JSON.stringify(b.line);
}

export const TaskListRow = memo(function TaskListRow({ task, line }: Props): ReactElement {
  const navigation = useNavigation();
  const mayUse = useProGate();
  const { toggleDone } = useTaskActions();
  const taskId = task.id;
  return (
    <Box className="flex-row items-start pl-0.5">
      <DoneTick
        title={task.title}
        isDone={line.isDone}
        disabled={!line.isMine}
        onPress={() => toggleDone(task)}
      />
      <Tappable
        role="button"
        onPress={() => navigation.dispatch(StackActions.push('TaskDetail', { taskId }))}
        className="min-h-12 flex-1 gap-1 pb-3 pr-3 pt-[13px] active:opacity-60"
      >
        <AppText
          variant="row"
          tone={line.isDone ? 'muted' : 'ink'}
          numberOfLines={3}
          className={line.isDone ? 'line-through' : ''}
        >
          {task.title}
        </AppText>
        <AppText variant="note" numberOfLines={2}>
          {line.summary}
        </AppText>
        {line.fraction !== null && (
          <Box className="py-1">
            <ProgressBar fraction={line.fraction} />
          </Box>
        )}
        {line.tags.length > 0 && (
          <Box className="flex-row flex-wrap gap-1.5 pt-0.5">
            {line.tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Box>
        )}
      </Tappable>
      {line.needsTime && (
        <IconButton
          icon="sparkles-outline"
          tone="accent"
          label={`Suggest slots for ${task.title}`}
          className="mr-1 self-center"
          onPress={() => mayUse('slots') && navigation.navigate('Suggest', { taskId })}
        />
      )}
    </Box>
  );
}, isSameRow);
