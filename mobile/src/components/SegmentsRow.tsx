import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Box } from './primitives';
import { Segments, type SegmentsProps } from './Segments';

export interface SegmentsRowProps<Value> extends SegmentsProps<Value> {
  subtitle?: string;
  error?: string;
}

export function SegmentsRow<Value>({ subtitle, error, ...segments }: SegmentsRowProps<Value>): ReactElement {
  return (
    <Box className="gap-2 px-3.5 py-3">
      <AppText variant="row">{segments.label}</AppText>
      <Segments {...segments} />
      {subtitle ? <AppText variant="note">{subtitle}</AppText> : null}
      <ErrorText>{error}</ErrorText>
    </Box>
  );
}
