import { readRequests, type TaskDraft } from '@family-calendar/shared/language';
import { capitalised } from '@family-calendar/shared/planning';
import { taskFromDraft, withAssignment, type Task, type TaskChange } from '@family-calendar/shared/tasks';
import { useMemo, useState } from 'react';
import { newId, useHousehold } from '../../hooks';
import { useReadingContext } from './useReadingContext';

/** A task that has been typed and is not saved yet. */
export interface Request {
  task: Task;
  draft: TaskDraft;
  /** The fields that hold a default. */
  unsaid: (keyof Task)[];
}

/** A correction stands for as long as the text still reads as it did when the correction was made. */
interface Correction {
  line: number;
  change: TaskChange;
  readAs: Task;
}

interface Requests {
  requests: Request[];
  correct: (line: number, change: TaskChange) => void;
}

const DEFAULTED = ['deadline', 'estimateMin', 'energy'] as const;

function stillStands({ change, readAs }: Correction, read: Task): boolean {
  return (Object.keys(change) as (keyof Task)[]).every(
    (name) => JSON.stringify(read[name]) === JSON.stringify(readAs[name]),
  );
}

export function useRequests(text: string): Requests {
  const view = useHousehold();
  const context = useReadingContext();
  const [batchId] = useState(newId);
  const [corrections, setCorrections] = useState<Correction[]>([]);

  const readings = useMemo(
    () =>
      readRequests(text, context).map((draft, line) => {
        const author = { id: `${batchId}-${line}`, viewerId: view.me.id, now: context.now };
        return {
          draft,
          read: {
            ...taskFromDraft(view, { ...draft, title: capitalised(draft.title) }, author),
            order: line,
          },
        };
      }),
    [text, context, view, batchId],
  );
  const requests = useMemo(
    () =>
      readings.map(({ draft, read }, line) => {
        const standing = corrections.filter((one) => one.line === line && stillStands(one, read));
        const change = standing.reduce<TaskChange>((all, one) => ({ ...all, ...one.change }), {});
        const unsaid = DEFAULTED.filter((name) => draft[name] === null && !(name in change));
        return { draft, unsaid, task: { ...read, ...withAssignment(view.rows, view.me.id, change) } };
      }),
    [readings, corrections, view],
  );
  return {
    requests,
    correct(line, change) {
      const readAs = readings[line]?.read;
      if (readAs) setCorrections([...corrections, { line, change, readAs }]);
    },
  };
}
