import type { Zone } from '@family-calendar/shared/time';
import type { ReactElement } from 'react';
import { Box } from '../../components';
import { HourRules, type HourMark } from '../../components/timeline';
import { useNow } from '../../hooks';
import { formatTime } from '../../lib/format';
import type { Column } from './column';
import { ColumnOverlay } from './ColumnOverlay';
import { TimePill } from './TimePill';

/** An hour's label closer than this to the now pill would show from under it. */
const PILL_REACH = 15;

interface Props {
  zone: Zone;
  marks: readonly HourMark[];
  columns: readonly Column[];
  children: ReactElement;
}

/** The hours behind the columns and the now line over them. Only these render again each minute. */
export function RuledHours({ zone, marks, columns, children }: Props): ReactElement {
  const now = useNow();
  const index = columns.findIndex(({ scale: { span } }) => span.start <= now && now < span.end);
  const top = columns[index]?.scale.topOf(now);
  const covered = marks.find((mark) => top !== undefined && Math.abs(mark.top - top) < PILL_REACH);
  return (
    <>
      <HourRules marks={marks} unlabelled={covered?.top} />
      {children}
      {top !== undefined && (
        <Box aria-hidden testID="now-line" pointerEvents="none" className="absolute inset-0">
          <TimePill top={top} time={formatTime(zone, now)} />
          <ColumnOverlay index={index} count={columns.length}>
            <Box className="absolute inset-x-0 h-0.5 bg-accent" style={{ top: top - 1 }} />
            {columns.length > 1 && (
              <Box className="absolute -left-1 h-2 w-2 rounded-full bg-accent" style={{ top: top - 4 }} />
            )}
          </ColumnOverlay>
        </Box>
      )}
    </>
  );
}
