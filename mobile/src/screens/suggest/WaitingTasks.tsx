import { latestEndOf } from '@family-calendar/shared/slots';
import { rootOf, type Task } from '@family-calendar/shared/tasks';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { ActionButton, AppText, ItemRow, RowGroup } from '../../components';
import { useHousehold, useIsPainted, useNow } from '../../hooks';
import { taskLineOf } from '../tasks/taskLine';
import { partToSchedule } from './partToSchedule';
import { SavedTask } from './SavedTask';

interface Props {
  /** The tasks without a time, the most urgent first. */
  waiting: readonly Task[];
  /** The one that gets the cards. Without it, the viewer's most urgent that can still be placed does. */
  taskId: string | undefined;
}

const MOST_LISTED = 8;
const EXAMPLES = [
  'Book the vet tomorrow morning',
  'Tax form by the 20th, an hour, high energy',
  'Buy a birthday card, not Wednesday',
];

/** What lies under the text box while it is empty. */
export const WaitingTasks = memo(function WaitingTasks({ waiting, taskId }: Props): ReactElement {
  const navigation = useNavigation();
  const view = useHousehold();
  const now = useNow();
  const mine = waiting.filter(({ memberId }) => memberId === view.me.id);
  const [chosenId] = useState(
    () => taskId ?? (mine.find((task) => latestEndOf(view.zone, task) > now) ?? mine[0])?.id ?? '',
  );
  const chosen = partToSchedule(view, view.rows.get('task', chosenId), now);
  const others = waiting.filter(({ id }) => !chosen || id !== rootOf(view.rows, chosen).id);
  // Under a task's cards, the rest is below the fold.
  const showsRest = useIsPainted() || !chosen;
  if (!chosen && others.length === 0) {
    return (
      <RowGroup title="Say it your way" note="Put each task on a line of its own to add several.">
        {EXAMPLES.map((example) => (
          <AppText key={example} variant="plain" tone="muted" className="px-3.5 py-3">
            “{example}”
          </AppText>
        ))}
      </RowGroup>
    );
  }
  return (
    <>
      {chosen && (
        <SavedTask
          key={chosen.id}
          task={chosen}
          overline="Waiting for a time"
          onFinished={() => navigation.goBack()}
        />
      )}
      {showsRest && others.length > 0 && (
        <RowGroup title={chosen ? 'Also without a time' : 'Without a time'}>
          {others.slice(0, MOST_LISTED).map((task) => (
            <ItemRow
              key={task.id}
              title={task.title}
              subtitle={taskLineOf(view, task, now).summary}
              onPress={() => navigation.dispatch(StackActions.push('Suggest', { taskId: task.id }))}
            />
          ))}
        </RowGroup>
      )}
      {showsRest && mine.length > 1 && (
        <ActionButton
          kind="soft"
          icon="sparkles"
          label="Plan my tasks"
          onPress={() => navigation.dispatch(StackActions.replace('PlanTasks'))}
        />
      )}
    </>
  );
});
