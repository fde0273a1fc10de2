import type { PropsWithChildren, ReactElement } from 'react';
import { Box } from '../../components';
import { LABELS_WIDTH } from '../../components/timeline';

/** Lies over one of a grid's columns, and lets touches through. */
export function ColumnOverlay({
  index,
  count,
  children,
}: PropsWithChildren<{ index: number; count: number }>): ReactElement {
  return (
    <Box pointerEvents="none" className="absolute inset-y-0 right-0" style={{ left: LABELS_WIDTH }}>
      <Box
        className="absolute inset-y-0"
        style={{ left: `${(index / count) * 100}%`, width: `${100 / count}%` }}
      >
        {children}
      </Box>
    </Box>
  );
}
