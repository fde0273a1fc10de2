import { memo, type ReactElement } from 'react';
import { formatHour } from '../../lib/format';
import { AppText } from '../AppText';
import { Box } from '../primitives';
import type { HourMark } from './scale';

/** The width of the hour labels, left of the columns. */
export const LABELS_WIDTH = 52;

interface Props {
  marks: readonly HourMark[];
  /** The top of a mark whose label something else covers. */
  unlabelled?: number;
}

function Rules({ marks, unlabelled }: Props): ReactElement {
  return (
    <Box aria-hidden pointerEvents="none" className="absolute inset-0">
      {marks.map(({ top, minutes }, index) => (
        <Box key={index} className="absolute inset-x-0 h-4 flex-row items-center" style={{ top: top - 7.5 }}>
          <AppText
            variant="caption"
            tone="muted"
            fixed
            numberOfLines={1}
            className="pr-1.5 text-right"
            style={{ width: LABELS_WIDTH }}
          >
            {top === unlabelled ? '' : formatHour(minutes)}
          </AppText>
          <Box className="h-px flex-1 bg-line" />
        </Box>
      ))}
    </Box>
  );
}

// Nearly every day has the same marks.
export const HourRules = memo(Rules, (before, after) => JSON.stringify(before) === JSON.stringify(after));
