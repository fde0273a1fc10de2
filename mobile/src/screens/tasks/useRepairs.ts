import { dueRepairs, type RefusedBlock, type Repair } from '@family-calendar/shared/planning';
import type { HouseholdRows } from '@family-calendar/shared/rows';
import { useEffect, useMemo } from 'react';
import { showProblem } from '../../components';
import { useHousehold, useNow, useSyncStatus, type RefusedSave } from '../../hooks';
import { appStore } from '../../store/appStore';

function lostTimesIn(rows: HouseholdRows, { code, edits }: RefusedSave): RefusedBlock[] {
  return edits.flatMap((edit) => {
    if (code !== 'slotClash' || edit.entity !== 'block') return [];
    const { taskId, start, end, acceptedAt } = { ...rows.get('block', edit.id), ...edit.fields };
    return taskId && start && end && acceptedAt ? [{ taskId, start, end, acceptedAt }] : [];
  });
}

/** The viewer's repairs. A refused time leaves the review list once its task has been dealt with, by any route. */
export function useRepairs(): Repair[] {
  const view = useHousehold();
  const now = useNow();
  const { refused } = useSyncStatus();
  const { repairs, settledSaves } = useMemo(() => {
    const { rows, me } = view;
    const clashes = refused
      .map((save) => ({ save, times: lostTimesIn(rows, save) }))
      .filter(({ times }) => times.length > 0);
    const due = dueRepairs(
      view,
      me.id,
      now,
      clashes.flatMap(({ times }) => times),
    );
    const isSettled = ({ taskId }: RefusedBlock): boolean =>
      (rows.get('task', taskId)?.memberId ?? me.id) === me.id &&
      !due.some(({ kind, task }) => kind === 'refused' && task.id === taskId);
    const holdsOnlyTimes = ({ edits }: RefusedSave): boolean =>
      edits.every(({ entity }) => entity === 'block' || entity === 'proposal');
    const settled = clashes.filter(({ save, times }) => holdsOnlyTimes(save) && times.every(isSettled));
    return { repairs: due, settledSaves: settled.map(({ save }) => save) };
  }, [view, now, refused]);
  useEffect(() => {
    for (const save of settledSaves) appStore.discardRefused(save).catch(showProblem);
  }, [settledSaves]);
  return repairs;
}
