import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Box } from './primitives';
import { SOFT_GROUNDS, type Mood } from './tones';

const ICONS: Record<Mood, IconName> = {
  accent: 'information-circle',
  muted: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

interface Props {
  title?: string;
  message: string;
  tone?: Mood;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ title, message, tone = 'accent', icon, action, onDismiss }: Props): ReactElement {
  return (
    <Box
      role={tone === 'danger' ? 'alert' : undefined}
      className={`min-h-11 flex-row items-center rounded-xl pl-3 ${SOFT_GROUNDS[tone]}`}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      {/* With large text the action drops under the words, before it squeezes them. */}
      <Box className="flex-1 flex-row flex-wrap items-center justify-end">
        <Box className="min-w-[168px] flex-1 gap-0.5 px-2.5 py-2.5">
          {title ? <AppText variant="row">{title}</AppText> : null}
          <AppText variant="note" tone="ink">
            {message}
          </AppText>
        </Box>
        {action && <ActionButton compact kind="link" className="shrink" {...action} />}
      </Box>
      {onDismiss && <IconButton icon="close" label="Dismiss" tone="muted" onPress={onDismiss} />}
    </Box>
  );
}
