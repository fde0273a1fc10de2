import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** A message beside a field or a form. Draws nothing without one. */
export function ErrorText({
  children,
  className,
}: {
  children?: string | null;
  className?: string;
}): ReactElement | null {
  if (!children) return null;
  return (
    <AppText role="alert" variant="note" tone="danger" className={className}>
      {children}
    </AppText>
  );
}
