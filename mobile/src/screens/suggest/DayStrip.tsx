import { dayWithTask } from '@family-calendar/shared/planning';
import { profileOf, type HouseholdView } from '@family-calendar/shared/rows';
import type { Task } from '@family-calendar/shared/tasks';
import { HOUR, dateAt, instantOn, minutesIn, weekdayOfDate, type Span } from '@family-calendar/shared/time';
import { useMemo, type ReactElement } from 'react';
import { AppText, Box, type PlainStyle } from '../../components';
import { formatHour } from '../../lib/format';

interface Props {
  view: HouseholdView;
  task: Task;
  /** Of no length, it only says which day to draw. */
  time: Span;
  /** The time is only being asked about, and cannot be had. */
  isBlocked?: boolean;
}

const LABELLED_HOURS = [3, 6, 9, 12, 15, 18, 21];
const DAYTIME = { start: 8 * 60, end: 20 * 60 };
/** A label any nearer to an end of the strip would stick out. */
const LABEL_MARGIN = 0.06;

/** A small picture of where a time sits in its day. The words beside it say what matters. */
export function DayStrip({ view, task, time: { start, end }, isBlocked }: Props): ReactElement {
  const { zone } = view;
  const date = dateAt(zone, start);
  const { agenda, day } = useMemo(
    () => dayWithTask(view, task, { start, end }, start),
    [view, task, start, end],
  );
  const usual = profileOf(view.rows, task.memberId).windows[weekdayOfDate(date)] ?? DAYTIME;
  const hours = usual.end > usual.start ? usual : { start: 0, end: 24 * 60 };
  const shown = {
    start: Math.max(
      day.start,
      Math.min(instantOn(zone, date, Math.min(hours.start, DAYTIME.start)), start) - HOUR,
    ),
    end: Math.min(day.end, Math.max(instantOn(zone, date, Math.max(hours.end, DAYTIME.end)), end) + HOUR),
  };
  const shareAt = (instant: number): number =>
    Math.min(1, Math.max(0, minutesIn({ ...shown, end: instant }) / minutesIn(shown)));
  const boxOf = (span: Span): PlainStyle => ({
    left: `${shareAt(span.start) * 100}%`,
    width: `${(shareAt(span.end) - shareAt(span.start)) * 100}%`,
  });
  const labels = LABELLED_HOURS.map((hour) => ({
    hour,
    share: shareAt(instantOn(zone, date, hour * 60)),
  })).filter(({ share }) => share > LABEL_MARGIN && share < 1 - LABEL_MARGIN);
  return (
    <Box aria-hidden className="gap-0.5">
      <Box className="h-5 justify-center">
        <Box className="h-3 overflow-hidden rounded-full bg-well">
          {agenda.trips.map((trip, index) => (
            <Box
              key={index}
              style={boxOf(trip)}
              className={`absolute h-full ${trip.item.task?.id === task.id ? 'bg-accent/40' : 'bg-muted/25'}`}
            />
          ))}
          {agenda.items
            .filter((item) => item.blocking && item.task?.id !== task.id)
            .map((item) => (
              <Box key={item.id} style={boxOf(item)} className="absolute h-full bg-muted/60" />
            ))}
        </Box>
        {end > start && (
          <Box
            style={boxOf({ start, end })}
            className={`absolute h-full min-w-1.5 rounded ${isBlocked ? 'border-2 border-warning' : 'bg-accent'}`}
          />
        )}
      </Box>
      <Box className="h-3.5">
        {labels.map(({ hour, share }) => (
          <AppText
            key={hour}
            variant="tiny"
            tone="muted"
            fixed
            className="absolute -ml-6 w-12 text-center"
            style={{ left: `${share * 100}%` }}
          >
            {formatHour(hour * 60)}
          </AppText>
        ))}
      </Box>
    </Box>
  );
}
