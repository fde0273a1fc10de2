import { capitalised, type Suggestion } from '@family-calendar/shared/planning';
import type { HouseholdView } from '@family-calendar/shared/rows';
import type { Trip } from '@family-calendar/shared/schedule';
import type { Task } from '@family-calendar/shared/tasks';
import { dateAt, type LocalDate, type Zone } from '@family-calendar/shared/time';
import type { ReactElement } from 'react';
import { AppText, Box, Icon, Panel } from '../../components';
import { useIsPainted } from '../../hooks';
import { formatDuration, formatRelativeDay, formatTime, formatTimeRange } from '../../lib/format';
import { DayStrip } from './DayStrip';

interface Props {
  view: HouseholdView;
  task: Task;
  suggestion: Suggestion;
  today: LocalDate;
  isBest: boolean;
  onAccept: () => void;
}

function tripInWords(zone: Zone, { leg, start, end, minutes, guess }: Trip): string {
  if (leg === 'home') return `home ${formatTime(zone, end)}`;
  return `Leave ${formatTime(zone, start)} (${guess ? 'about ' : ''}${formatDuration(minutes)})`;
}

/** The whole card accepts its time. */
export function SlotCard({ view, task, suggestion, today, isBest, onAccept }: Props): ReactElement {
  const { zone } = view;
  // The words are painted first, and the picture a frame later in the room that is kept for it.
  const isPictured = useIsPainted();
  const day = formatRelativeDay(dateAt(zone, suggestion.start), today);
  const times = formatTimeRange(zone, suggestion);
  const trips = capitalised(suggestion.trips.map((trip) => tripInWords(zone, trip)).join(', '));
  return (
    <Panel
      aria-label={`Accept ${day}, ${times}. ${suggestion.reason} ${trips}`.trim()}
      onPress={onAccept}
      className="pb-2.5 pt-3"
    >
      <Box className="flex-row items-center gap-3">
        <Box className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="heading">{day}</AppText>
          <AppText variant="body">{times}</AppText>
        </Box>
        <Box
          className={`min-h-8 justify-center rounded-full px-3.5 ${isBest ? 'bg-accent' : 'bg-accent-soft'}`}
        >
          <AppText variant="label" tone={isBest ? 'on-accent' : 'accent'}>
            Accept
          </AppText>
        </Box>
      </Box>
      <AppText variant="note" className="-mt-1">
        {suggestion.reason}
      </AppText>
      {trips ? (
        <Box className="flex-row items-center gap-1.5">
          <Icon name="headset-outline" size={14} tone="accent" />
          <AppText variant="note" tone="ink" className="flex-1">
            {trips}
          </AppText>
        </Box>
      ) : null}
      <Box className="h-9">{isPictured && <DayStrip view={view} task={task} time={suggestion} />}</Box>
    </Panel>
  );
}
