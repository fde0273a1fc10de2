import { looksAfter } from '@family-calendar/shared/access';
import type { RowEdit } from '@family-calendar/shared/model';
import { viewAfter } from '@family-calendar/shared/planning';
import { addTask, type TaskChange } from '@family-calendar/shared/tasks';
import { useMemo, type ReactElement } from 'react';
import { ActionButton, AppText, Panel } from '../../components';
import { useHousehold } from '../../hooks';
import { formatCount } from '../../lib/format';
import { memberName } from '../tasks/taskWords';
import { SlotChooser } from './SlotChooser';
import { TaskChips } from './TaskChips';
import { useCommit } from './useCommit';
import type { Request } from './useRequests';

/** What follows once the typed tasks are saved. */
export type NextMove = 'leave' | 'plan' | { taskId: string };

interface Props {
  requests: readonly Request[];
  onCorrect: (line: number, change: TaskChange) => void;
  onSaved: (next: NextMove) => void;
}

function OneRequest({
  request: { task, draft, unsaid },
  onCorrect,
  onSaved,
}: Omit<Props, 'requests'> & { request: Request }): ReactElement {
  const household = useHousehold();
  const commit = useCommit();
  const view = useMemo(() => ({ ...household, ...viewAfter(household, [addTask(task)]) }), [household, task]);
  const add = (outcome: string): void => commit([addTask(task)], outcome, () => onSaved('leave'));
  // Undoing a choice of time must not lose the task that was typed.
  const saveWith = (edits: RowEdit[], outcome?: string): void =>
    commit(edits, outcome, () => onSaved(outcome === undefined ? { taskId: task.id } : 'leave'), [
      addTask(task),
    ]);
  const name = memberName(view.rows, task.memberId);
  return (
    <>
      <TaskChips task={task} unsaid={unsaid} note={draft.note} onChange={(change) => onCorrect(0, change)} />
      {looksAfter(view.rows, view.me, task.memberId) ? (
        <>
          <SlotChooser view={view} task={task} commit={saveWith} />
          <ActionButton
            compact
            kind="link"
            className="-mt-2"
            label="Add without a time"
            onPress={() => add('Added to Tasks')}
          />
        </>
      ) : (
        <Panel className="gap-3">
          <AppText variant="plain">{name} chooses the time, and may decline.</AppText>
          <ActionButton label={`Give to ${name}`} onPress={() => add(`Given to ${name}`)} />
        </Panel>
      )}
    </>
  );
}

/** One line gets its cards at once. Several are added together, and planned together. */
export function TypedTasks({ requests, onCorrect, onSaved }: Props): ReactElement {
  const { me } = useHousehold();
  const commit = useCommit();
  const [first] = requests;
  if (first && requests.length === 1)
    return <OneRequest request={first} onCorrect={onCorrect} onSaved={onSaved} />;
  const edits = requests.map(({ task }) => addTask(task));
  const count = formatCount(requests.length, 'task');
  return (
    <>
      {requests.map(({ task, draft, unsaid }, line) => (
        <Panel key={task.id} className="py-1.5">
          <TaskChips
            task={task}
            unsaid={unsaid}
            note={draft.note}
            onChange={(change) => onCorrect(line, change)}
          />
        </Panel>
      ))}
      {requests.some(({ task }) => task.memberId === me.id) && (
        <ActionButton
          icon="sparkles"
          label={`Add and plan ${count}`}
          onPress={() => commit(edits, undefined, () => onSaved('plan'))}
        />
      )}
      <ActionButton
        compact
        kind="link"
        label="Add without times"
        onPress={() => commit(edits, `${count} added`, () => onSaved('leave'))}
      />
    </>
  );
}
