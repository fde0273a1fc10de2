import { looksAfter } from '@family-calendar/shared/access';
import type { RowEdit } from '@family-calendar/shared/model';
import { viewAfter } from '@family-calendar/shared/planning';
import { addTask, type TaskChange } from '@family-calendar/shared/tasks';
import { memo, useMemo, type ReactElement } from 'react';
import { ActionButton, AppText, ErrorText, ItemRow, Panel, RowGroup } from '../../components';
import { useHousehold } from '../../hooks';
import { formatCount } from '../../lib/format';
import { memberName } from '../tasks/taskWords';
import { SlotChooser } from './SlotChooser';
import { TaskChips } from './TaskChips';
import { useCommit } from './useCommit';
import { useRequests, type Request } from './useRequests';

/** What follows once the typed tasks are saved, or the text is taken to the editor. */
export type NextMove = 'leave' | 'plan' | { taskId: string } | { text: string };

interface Props {
  text: string;
  onNext: (next: NextMove) => void;
}

interface OneProps extends Pick<Props, 'onNext'> {
  request: Request;
  onCorrect: (change: TaskChange) => void;
}

function OneRequest({ request: { task, draft, unsaid }, onCorrect, onNext }: OneProps): ReactElement {
  const household = useHousehold();
  const commit = useCommit();
  const view = useMemo(() => ({ ...household, ...viewAfter(household, [addTask(task)]) }), [household, task]);
  const add = (outcome: string): void => commit([addTask(task)], outcome, () => onNext('leave'));
  // Undoing a choice of time must not lose the task that was typed.
  const saveWith = (edits: RowEdit[], outcome?: string): void =>
    commit(edits, outcome, () => onNext(outcome === undefined ? { taskId: task.id } : 'leave'), [
      addTask(task),
    ]);
  const name = memberName(view.rows, task.memberId);
  return (
    <>
      <TaskChips task={task} unsaid={unsaid} note={draft.note} onChange={onCorrect} />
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
export const TypedTasks = memo(function TypedTasks({ text, onNext }: Props): ReactElement {
  const { me } = useHousehold();
  const commit = useCommit();
  const { requests, correct } = useRequests(text);
  const [first] = requests;
  const problem = requests.find(({ draft }) => draft.problem !== null)?.draft.problem;
  if (problem) return <ErrorText className="-mt-2">{problem}</ErrorText>;
  if (!first) {
    return (
      <RowGroup note="Say what to do, as in “ring the school at 3”.">
        <ItemRow
          icon="create-outline"
          title="Enter it by hand"
          subtitle="Your words are kept"
          onPress={() => onNext({ text })}
        />
      </RowGroup>
    );
  }
  if (requests.length === 1)
    return <OneRequest request={first} onCorrect={(change) => correct(0, change)} onNext={onNext} />;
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
            onChange={(change) => correct(line, change)}
          />
        </Panel>
      ))}
      {requests.some(({ task }) => task.memberId === me.id) && (
        <ActionButton
          icon="sparkles"
          label={`Add and plan ${count}`}
          onPress={() => commit(edits, undefined, () => onNext('plan'))}
        />
      )}
      <ActionButton
        compact
        kind="link"
        label="Add without times"
        onPress={() => commit(edits, `${count} added`, () => onNext('leave'))}
      />
    </>
  );
});
