import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Box } from './primitives';

interface Props {
  title: string;
  /** A small line above the title, such as the date. */
  overline?: string;
  /** Icon buttons, at the right. */
  children?: ReactNode;
}

/** The first line of a tab, which has no navigation bar. */
export function TabHeading({ title, overline, children }: Props): ReactElement {
  return (
    <Box className="min-h-14 flex-row items-center pl-4 pr-1.5 pt-1">
      <Box className="flex-1">
        {overline ? (
          <AppText variant="small" tone="muted" fixed numberOfLines={1}>
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" aria-level={1} variant="title" fixed numberOfLines={1}>
          {title}
        </AppText>
      </Box>
      {children}
    </Box>
  );
}
