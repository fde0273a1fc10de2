import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Box } from './primitives';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyNotice({ icon, title, message, action }: Props): ReactElement {
  return (
    <Box className="grow items-center justify-center gap-2 px-6 py-8">
      <IconDisc icon={icon} size={64} />
      <AppText role="heading" aria-level={2} variant="heading" className="pt-2 text-center">
        {title}
      </AppText>
      <AppText variant="plain" tone="muted" className="max-w-xs text-center">
        {message}
      </AppText>
      {action && <ActionButton className="mt-3" {...action} />}
    </Box>
  );
}
