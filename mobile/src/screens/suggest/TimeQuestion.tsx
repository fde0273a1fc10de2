import { whyNotAt, whyNotOn } from '@family-calendar/shared/planning';
import type { HouseholdView } from '@family-calendar/shared/rows';
import type { Task } from '@family-calendar/shared/tasks';
import {
  HOUR,
  MINUTE,
  dateAt,
  datesFrom,
  instantOn,
  wallMinutesAt,
  type Instant,
  type Span,
} from '@family-calendar/shared/time';
import { useMemo, useState, type ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  Box,
  DateRow,
  Icon,
  Panel,
  PillChoices,
  RowGroup,
  TimeRow,
  ToggleRow,
} from '../../components';
import { useHousehold, useNow, useToday } from '../../hooks';
import { formatDay, formatRelativeDay, wordingFor } from '../../lib/format';
import { DayStrip } from './DayStrip';

interface Props {
  /** Holds the task, saved or not. */
  view: HouseholdView;
  task: Task;
  /** The time that it opens on. */
  from?: Instant;
  /** Whether a whole day can be asked about. */
  asksDays?: boolean;
  onUse: (time: Span) => void;
}

const DAYS_OFFERED = 4;

/** The user names a day or a time, and is told what is in the way or can take it. */
export function TimeQuestion({ view, task, from, asksDays = false, onUse }: Props): ReactElement {
  const household = useHousehold();
  const { zone } = view;
  const now = useNow();
  const today = useToday();
  const opensOn = from ?? Math.ceil((now + HOUR / 4) / HOUR) * HOUR;
  const [date, setDate] = useState(dateAt(zone, opensOn));
  const [minutes, setMinutes] = useState(wallMinutesAt(zone, opensOn));
  const [isAnyTime, setIsAnyTime] = useState(asksDays);
  const start = instantOn(zone, date, minutes);
  const { answer, usable } = useMemo(() => {
    const words = wordingFor(household, task.memberId, now);
    return isAnyTime ? whyNotOn(view, task, date, now, words) : whyNotAt(view, task, start, now, words);
  }, [household, view, task, now, isAnyTime, date, start]);
  const pictured =
    usable ?? (isAnyTime ? { start, end: start } : { start, end: start + task.estimateMin * MINUTE });
  const days = datesFrom(today, DAYS_OFFERED).map((value, index) => ({
    value,
    label: index < 2 ? formatRelativeDay(value, today) : formatDay(value, 'weekdayShort'),
  }));
  return (
    <>
      <RowGroup>
        <Box>
          <DateRow label="Day" value={date} onChange={setDate} />
          <PillChoices
            label="Presets for Day"
            className="px-3.5 pb-1.5"
            options={days}
            value={date}
            onChange={setDate}
          />
        </Box>
        {asksDays && <ToggleRow label="Any time that day" value={isAnyTime} onChange={setIsAnyTime} />}
        {!isAnyTime && <TimeRow label="Starts" value={minutes} onChange={setMinutes} />}
      </RowGroup>
      <Panel className="pb-2.5">
        <Box role="status" className="flex-row gap-2">
          <Icon name={usable ? 'checkmark-circle' : 'alert-circle'} tone={usable ? 'success' : 'warning'} />
          <AppText variant="plain" className="min-h-10 flex-1">
            {answer}
          </AppText>
        </Box>
        <DayStrip view={view} task={task} time={pictured} isBlocked={!usable} />
      </Panel>
      <ActionButton label="Use this time" disabled={!usable} onPress={() => usable && onUse(usable)} />
    </>
  );
}
