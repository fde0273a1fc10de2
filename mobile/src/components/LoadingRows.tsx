import type { ReactElement } from 'react';
import { Box } from './primitives';

/** Still shapes in place of rows that are on their way. */
export function LoadingRows({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Box role="progressbar" aria-label="Loading" className="gap-2">
      {Array.from({ length: count }, (_, index) => (
        <Box key={index} className="gap-2.5 rounded-2xl border border-line bg-card p-4">
          <Box className={`h-3.5 rounded-full bg-well ${index % 2 ? 'w-1/2' : 'w-2/3'}`} />
          <Box className="h-3 w-1/3 rounded-full bg-well" />
        </Box>
      ))}
    </Box>
  );
}
