import { looksAfter } from '@family-calendar/shared/access';
import { latestEndOf } from '@family-calendar/shared/slots';
import {
  hasTimeAhead,
  openPartsOf,
  rootOf,
  unscheduledTasks,
  type Task,
} from '@family-calendar/shared/tasks';
import type { Instant } from '@family-calendar/shared/time';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ActionButton, AppText, ItemRow, Page, RowGroup, TextBox, useUnsavedGuard } from '../../components';
import { useHousehold, useNow, type MyHousehold } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { TaskGone } from '../tasks/TaskGone';
import { taskLineOf } from '../tasks/taskLine';
import { SavedTask } from './SavedTask';
import { TypedTasks, type NextMove } from './TypedTasks';
import { useRequests } from './useRequests';

const MOST_LISTED = 8;
/** A browser's text box does not grow by itself. */
const [MOST_LINES, LINE_POINTS, BOX_PADDING] = [8, 20, 28];
const EXAMPLES = [
  'Book the vet tomorrow morning',
  'Tax form by the 20th, an hour, high energy',
  'Buy a birthday card, not Wednesday',
];

/** The task itself, or its first step that still needs a time. */
function partToSchedule({ rows, me }: MyHousehold, task: Task | undefined, now: Instant): Task | undefined {
  if (!task || !looksAfter(rows, me, task.memberId)) return undefined;
  const open = openPartsOf(rows, task);
  return open.find((part) => !hasTimeAhead(rows, part, now)) ?? open[0];
}

function AnyTask({ navigation, route }: ScreenProps<'Suggest'>): ReactElement {
  const view = useHousehold();
  const { rows, me } = view;
  const now = useNow();
  const [text, setText] = useState(route.params?.text ?? '');
  const typed = useDeferredValue(text.trim());
  const { requests, correct, forget } = useRequests(typed);
  const release = useUnsavedGuard(typed !== '');
  const waiting = useMemo(
    () => unscheduledTasks(view, ({ memberId }) => looksAfter(view.rows, view.me, memberId), now),
    [view, now],
  );
  const mine = waiting.filter(({ memberId }) => memberId === me.id);
  const [chosenId, setChosenId] = useState(
    () => (mine.find((task) => latestEndOf(view.zone, task) > now) ?? mine[0])?.id ?? '',
  );
  const chosen = partToSchedule(view, rows.get('task', chosenId), now);
  const others = waiting.filter(({ id }) => !chosen || id !== rootOf(rows, chosen).id);
  const problem = requests.find(({ draft }) => draft.problem !== null)?.draft.problem ?? undefined;
  const isTyping = text.trim() !== '';

  function goOn(next: NextMove): void {
    release();
    if (next === 'leave') return navigation.goBack();
    if (next === 'plan') return navigation.replace('PlanTasks');
    setText('');
    forget();
    setChosenId(next.taskId);
  }
  function enterByHand(): void {
    release();
    navigation.replace('TaskEditor', { text });
  }

  return (
    <Page>
      <TextBox
        look="boxed"
        multiline
        autoFocus={waiting.length === 0}
        label="What needs doing?"
        placeholder="For example: call the dentist by Friday, 20 minutes"
        style={{ minHeight: Math.min(text.split('\n').length, MOST_LINES) * LINE_POINTS + BOX_PADDING }}
        value={text}
        error={problem}
        onChange={setText}
      />
      {isTyping && !problem && requests.length > 0 && (
        <TypedTasks requests={requests} onCorrect={correct} onSaved={goOn} />
      )}
      {isTyping && typed !== '' && requests.length === 0 && (
        <RowGroup note="Say what to do, as in “ring the school at 3”.">
          <ItemRow
            icon="create-outline"
            title="Enter it by hand"
            subtitle="Your words are kept"
            onPress={enterByHand}
          />
        </RowGroup>
      )}
      {!isTyping && chosen && (
        <SavedTask
          key={chosen.id}
          task={chosen}
          overline="Waiting for a time"
          onFinished={() => navigation.goBack()}
        />
      )}
      {!isTyping && others.length > 0 && (
        <RowGroup title={chosen ? 'Also without a time' : 'Without a time'}>
          {others.slice(0, MOST_LISTED).map((task) => (
            <ItemRow
              key={task.id}
              title={task.title}
              subtitle={taskLineOf(view, task, now).summary}
              onPress={() => navigation.push('Suggest', { taskId: task.id })}
            />
          ))}
        </RowGroup>
      )}
      {!isTyping && mine.length > 1 && (
        <ActionButton
          kind="soft"
          icon="sparkles"
          label="Plan my tasks"
          onPress={() => navigation.replace('PlanTasks')}
        />
      )}
      {!isTyping && !chosen && others.length === 0 && (
        <RowGroup title="Say it your way" note="Put each task on a line of its own to add several.">
          {EXAMPLES.map((example) => (
            <AppText key={example} variant="plain" tone="muted" className="px-3.5 py-3">
              “{example}”
            </AppText>
          ))}
        </RowGroup>
      )}
    </Page>
  );
}

function OneTask({ taskId, onFinished }: { taskId: string; onFinished: () => void }): ReactElement {
  const view = useHousehold();
  const task = partToSchedule(view, view.rows.get('task', taskId), useNow());
  if (!task) return <TaskGone />;
  return (
    <Page>
      <SavedTask key={task.id} task={task} onFinished={onFinished} />
    </Page>
  );
}

export function SuggestScreen(props: ScreenProps<'Suggest'>): ReactElement {
  const taskId = props.route.params?.taskId;
  return taskId === undefined ? (
    <AnyTask {...props} />
  ) : (
    <OneTask taskId={taskId} onFinished={() => props.navigation.goBack()} />
  );
}
