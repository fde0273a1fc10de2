import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { AppText, Box, Icon, type IconName } from '../../components';
import mark from '../../../assets/mark.png';

export function Wordmark(): ReactElement {
  return (
    <Box className="items-center gap-1 pb-2">
      <Image aria-hidden source={mark} style={{ width: 120, height: 120, marginVertical: -16 }} />
      <AppText role="heading" aria-level={1} variant="display" tone="on-brand" className="text-center">
        Family Calendar
      </AppText>
      <AppText variant="plain" tone="on-brand" className="text-center">
        One calm place for everyone’s day.
      </AppText>
    </Box>
  );
}

interface NoticeProps {
  icon?: IconName;
  title?: string;
  message?: string | null;
}

/** Draws nothing without a message. */
export function BrandNotice({ icon = 'alert-circle', title, message }: NoticeProps): ReactElement | null {
  if (!message) return null;
  return (
    <Box role="alert" className="flex-row items-start gap-2.5 rounded-xl bg-on-brand/15 p-3.5">
      <Icon name={icon} tone="on-brand" />
      <Box className="flex-1 gap-1">
        {title ? (
          <AppText variant="strong" tone="on-brand">
            {title}
          </AppText>
        ) : null}
        <AppText variant="plain" tone="on-brand">
          {message}
        </AppText>
      </Box>
    </Box>
  );
}

export function OrRule(): ReactElement {
  return (
    <Box aria-hidden className="flex-row items-center gap-3">
      <Box className="h-px flex-1 bg-on-brand/40" />
      <AppText variant="note" tone="on-brand">
        or
      </AppText>
      <Box className="h-px flex-1 bg-on-brand/40" />
    </Box>
  );
}
