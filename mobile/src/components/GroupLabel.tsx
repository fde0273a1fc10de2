import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function GroupLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      tone="muted"
      className="px-3.5 uppercase tracking-wide"
    >
      {children}
    </AppText>
  );
}
