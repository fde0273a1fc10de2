import type { ReactElement } from 'react';
import { AppText, Box } from '../../components';

export function StepHeading({
  step,
  title,
  children,
}: {
  step: 1 | 2;
  title: string;
  children: string;
}): ReactElement {
  return (
    <Box className="gap-1 pb-1 pt-4">
      <AppText variant="label" tone="accent">
        Step {step} of 2
      </AppText>
      <AppText role="heading" aria-level={1} variant="display">
        {title}
      </AppText>
      <AppText variant="plain" tone="muted">
        {children}
      </AppText>
    </Box>
  );
}
