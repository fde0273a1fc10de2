import type { ReactElement } from 'react';
import { AppText, Box } from '../../components';
import { LABELS_WIDTH } from '../../components/timeline';

/** A time, over the hour labels. It leaves out AM and PM, for which there is no room. */
export function TimePill({ top, time }: { top: number; time: string }): ReactElement {
  return (
    <Box className="absolute left-0 h-[18px] items-end" style={{ top: top - 9, width: LABELS_WIDTH }}>
      <Box className="h-[18px] justify-center rounded-full bg-accent px-1.5">
        <AppText variant="tag" tone="on-accent" fixed numberOfLines={1}>
          {time.replace(/\D+$/, '')}
        </AppText>
      </Box>
    </Box>
  );
}
