import { rootOf, type Task, type TaskChange } from '@family-calendar/shared/tasks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText, Box, IconButton } from '../../components';
import { useHousehold, useToday } from '../../hooks';
import { formatDuration } from '../../lib/format';
import { DetailChip } from '../tasks/DetailChip';
import { LimitChips } from '../tasks/LimitChips';
import { ENERGY_NAMES, dueInWords, hoursInWords, memberName } from '../tasks/taskWords';
import { CorrectionSheet, type TaskPart } from './CorrectionSheet';

interface Props {
  task: Task;
  unsaid?: readonly (keyof Task)[];
  note?: string | null;
  /** Above the title. */
  overline?: string;
  onChange: (change: TaskChange) => void;
  /** More chips. */
  children?: ReactNode;
}

/** A task's title, and a chip for each thing that decides its times. */
export function TaskChips({ task, unsaid = [], note, overline, onChange, children }: Props): ReactElement {
  const { rows, me } = useHousehold();
  const today = useToday();
  const [part, setPart] = useState<TaskPart | null>(null);
  const more = (): void => setPart('more');
  const place = (): void => setPart('place');
  const root = rootOf(rows, task);
  const above = root === task ? overline : `A step of ${root.title}`;
  function close(change: TaskChange): void {
    setPart(null);
    if (Object.keys(change).length > 0) onChange(change);
  }
  return (
    <Box>
      <Box className="-mr-2 flex-row items-center">
        <Box className="flex-1">
          {above ? (
            <AppText variant="note" numberOfLines={1}>
              {above}
            </AppText>
          ) : null}
          <AppText role="heading" aria-level={2} variant="heading" numberOfLines={3}>
            {task.title}
          </AppText>
        </Box>
        <IconButton
          icon="ellipsis-horizontal"
          kind="disc"
          label={`Details of ${task.title}`}
          onPress={more}
        />
      </Box>
      <Box className="flex-row flex-wrap gap-x-1.5">
        <DetailChip
          icon="flag-outline"
          label={`Due ${dueInWords(task, today)}`}
          isDefault={unsaid.includes('deadline')}
          onPress={() => setPart('due')}
        />
        <DetailChip
          icon="hourglass-outline"
          label={formatDuration(task.estimateMin)}
          isDefault={unsaid.includes('estimateMin')}
          onPress={() => setPart('length')}
        />
        <DetailChip
          icon="flash-outline"
          label={`${ENERGY_NAMES[task.energy]} energy`}
          isDefault={unsaid.includes('energy')}
          onPress={() => setPart('energy')}
        />
        {task.memberId !== me.id && (
          <DetailChip icon="person-outline" label={memberName(rows, task.memberId)} onPress={more} />
        )}
        {task.location ? <DetailChip icon="location-outline" label={task.location} onPress={place} /> : null}
        {task.errand && <DetailChip icon="bag-handle-outline" label="Errand" onPress={place} />}
        {task.anywhere && <DetailChip icon="call-outline" label="Anywhere" onPress={place} />}
        {task.allowedHours && (
          <DetailChip icon="storefront-outline" label={hoursInWords(task.allowedHours)} onPress={place} />
        )}
        <LimitChips limits={task.limits} onChange={(limits) => onChange({ limits })} />
        {children}
      </Box>
      {note ? <AppText variant="note">{note}</AppText> : null}
      {part && <CorrectionSheet task={task} part={part} onClose={close} />}
    </Box>
  );
}
