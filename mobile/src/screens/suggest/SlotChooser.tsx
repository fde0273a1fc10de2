import type { RowEdit } from '@family-calendar/shared/model';
import { isStillFree, reviseTask, type WayOut } from '@family-calendar/shared/planning';
import {
  acceptTime,
  dismissTimes,
  type ShownTime,
  type Task,
  type TaskChange,
} from '@family-calendar/shared/tasks';
import { useState, type ReactElement } from 'react';
import { ActionButton, Banner, Box, Sheet } from '../../components';
import { useNow, useToday, type MyHousehold } from '../../hooks';
import { vibrate } from '../../platform/haptics';
import { scheduledInWords } from '../tasks/taskWords';
import { NoneFit } from './NoneFit';
import { SlotCard } from './SlotCard';
import { TimeQuestion } from './TimeQuestion';
import { offerFor, useOffer } from './useOffer';
import { WaysOut } from './WaysOut';

interface Props {
  /** Holds the task, saved or not. */
  view: MyHousehold;
  task: Task;
  /** Saves edits, and the task with them. With an outcome, the choosing is over. */
  commit: (edits: RowEdit[], outcome?: string) => void;
}

export function SlotChooser({ view, task, commit }: Props): ReactElement {
  const now = useNow();
  const today = useToday();
  const { suggestions, shortage, wasStale, renew } = useOffer(view, task);
  const [sheet, setSheet] = useState<'noneFit' | 'whyNot' | null>(null);
  const viewerId = view.me.id;

  function take(time: ShownTime): void {
    setSheet(null);
    vibrate('success');
    commit(
      acceptTime(view.rows, task, time, { viewerId, now, among: suggestions }),
      scheduledInWords(view.zone, time, today),
    );
  }
  function acceptCard(time: ShownTime): void {
    if (isStillFree(view, task, time, now)) return take(time);
    vibrate('refused');
    renew();
  }
  function narrow(change: TaskChange): void {
    setSheet(null);
    commit([...reviseTask(view, task, change, viewerId, now), ...dismissTimes(task, viewerId, suggestions)]);
  }
  function follow(way: WayOut): void {
    const isSame = ({ label, detail }: WayOut): boolean => label === way.label && detail === way.detail;
    const current = way.outcome === undefined ? way : offerFor(view, task, now).shortage?.ways.find(isSame);
    if (current) commit(current.edits, current.outcome);
    else renew();
  }

  return (
    <Box className="gap-2">
      {wasStale && (
        <Box role="alert">
          <Banner icon="refresh" message="That time is no longer free. This is how things stand now." />
        </Box>
      )}
      {shortage && (
        <Banner
          tone="warning"
          icon="information-circle"
          title={suggestions.length === 0 ? 'No time fits yet' : 'Only one time fits'}
          message={shortage.cause}
        />
      )}
      {suggestions.map((suggestion, index) => (
        <SlotCard
          key={index}
          view={view}
          task={task}
          suggestion={suggestion}
          today={today}
          isBest={index === 0}
          onAccept={() => acceptCard(suggestion)}
        />
      ))}
      {shortage && (
        <Box className="pt-2">
          <WaysOut ways={shortage.ways} memberId={task.memberId} onChoose={follow} />
        </Box>
      )}
      <Box className="flex-row flex-wrap gap-2">
        {suggestions.length > 0 && (
          <ActionButton
            compact
            kind="outlined"
            className="grow"
            label="None fit"
            onPress={() => setSheet('noneFit')}
          />
        )}
        <ActionButton
          compact
          kind="outlined"
          className="grow"
          label="Why not then?"
          onPress={() => setSheet('whyNot')}
        />
      </Box>
      <Sheet open={sheet === 'noneFit'} title="What would suit you?" onClose={() => setSheet(null)}>
        <NoneFit task={task} shown={suggestions} onChange={narrow} />
      </Sheet>
      <Sheet open={sheet === 'whyNot'} title="Why not then?" onClose={() => setSheet(null)}>
        <TimeQuestion
          asksDays
          view={view}
          task={task}
          onUse={({ start, end }) => take({ start, end, reason: 'The time you chose.' })}
        />
      </Sheet>
    </Box>
  );
}
