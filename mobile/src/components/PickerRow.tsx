import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Box } from './primitives';

interface Props {
  label: string;
  error?: string;
  /** One or two pickers: a date and a time, or the two ends of a window. */
  children: ReactNode;
}

/** A label with pickers at its right, which drop to a second line when the row is too narrow. */
export function PickerRow({ label, error, children }: Props): ReactElement {
  return (
    <Box className="px-3.5 py-1">
      <Box className="flex-row flex-wrap items-center justify-end gap-x-2">
        <AppText variant="row" className="shrink grow py-2.5">
          {label}
        </AppText>
        <Box className="shrink flex-row flex-wrap items-center justify-end gap-1.5">{children}</Box>
      </Box>
      <ErrorText className="py-1.5">{error}</ErrorText>
    </Box>
  );
}
