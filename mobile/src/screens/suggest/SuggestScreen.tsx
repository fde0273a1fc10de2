import { looksAfter } from '@family-calendar/shared/access';
import { readRequests } from '@family-calendar/shared/language';
import { unscheduledTasks } from '@family-calendar/shared/tasks';
import { useCallback, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Page, TextBox, useUnsavedGuard } from '../../components';
import { useHousehold, useIsPainted, useNow } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { TaskGone } from '../tasks/TaskGone';
import { partToSchedule } from './partToSchedule';
import { SavedTask } from './SavedTask';
import { TypedTasks, type NextMove } from './TypedTasks';
import { useReadingContext } from './useReadingContext';
import { WaitingTasks } from './WaitingTasks';

const EXAMPLE = 'call the dentist by Friday, 20 minutes';
/** A browser's text box does not grow by itself. */
const [MOST_LINES, LINE_POINTS, BOX_PADDING] = [8, 20, 28];

/** The reader's first sentence takes twenty times as long as the next, so it is not left to the user's. */
function ReaderWarmUp(): null {
  const [context] = useState(useReadingContext());
  useEffect(() => void readRequests(EXAMPLE, context), [context]);
  return null;
}

/** A keystroke renders the box alone. What lies under it follows when there is time. */
function AnyTask({ navigation, route }: ScreenProps<'Suggest'>): ReactElement {
  const view = useHousehold();
  const now = useNow();
  const isPainted = useIsPainted();
  const [text, setText] = useState(route.params?.text ?? '');
  const [savedId, setSavedId] = useState<string>();
  const typed = useDeferredValue(text.trim());
  const isTyping = typed !== '' && text.trim() !== '';
  const release = useUnsavedGuard(isTyping);
  const waiting = useMemo(
    () => unscheduledTasks(view, ({ memberId }) => looksAfter(view.rows, view.me, memberId), now),
    [view, now],
  );
  const goOn = useCallback(
    (next: NextMove): void => {
      release();
      if (next === 'leave') return navigation.goBack();
      if (next === 'plan') return navigation.replace('PlanTasks');
      if ('text' in next) return navigation.replace('TaskEditor', next);
      setText('');
      setSavedId(next.taskId);
    },
    [navigation, release],
  );
  return (
    <Page>
      <TextBox
        look="boxed"
        multiline
        autoFocus={waiting.length === 0}
        label="What needs doing?"
        placeholder={`For example: ${EXAMPLE}`}
        style={{ minHeight: Math.min(text.split('\n').length, MOST_LINES) * LINE_POINTS + BOX_PADDING }}
        value={text}
        onChange={setText}
      />
      {isPainted && <ReaderWarmUp />}
      {isTyping ? (
        <TypedTasks text={typed} onNext={goOn} />
      ) : (
        <WaitingTasks waiting={waiting} taskId={savedId} />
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
