import type { Instant, Zone } from '@family-calendar/shared/time';
import type { ReactElement } from 'react';
import { AppText, Box } from '../../components';
import { formatHour, formatTime } from '../../lib/format';
import type { Axis } from './axis';

const LABEL_WIDTH = 60;
const NOW_CLEARANCE = 44;

interface Props {
  zone: Zone;
  axis: Axis;
  /** Null on another day. */
  now: Instant | null;
}

export function AxisLabels({ zone, axis, now }: Props): ReactElement {
  const nowAt = now === null ? -Infinity : axis.topOf(now);
  const centredOn = (at: number): { left: number; width: number } => ({
    left: at - LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
  });
  return (
    <Box aria-hidden className="h-6 justify-center" style={{ width: axis.height }}>
      {axis.marks
        .filter(({ top }) => Math.abs(top - nowAt) >= NOW_CLEARANCE)
        .map(({ top, minutes }) => (
          <AppText
            key={top}
            variant="caption"
            tone="muted"
            fixed
            className="absolute text-center"
            style={centredOn(top)}
          >
            {formatHour(minutes)}
          </AppText>
        ))}
      {now !== null && (
        <Box className="absolute items-center" style={centredOn(nowAt)}>
          <Box className="rounded-full bg-accent px-1.5 py-0.5">
            <AppText variant="tiny" tone="on-accent" fixed numberOfLines={1}>
              {formatTime(zone, now)}
            </AppText>
          </Box>
        </Box>
      )}
    </Box>
  );
}
