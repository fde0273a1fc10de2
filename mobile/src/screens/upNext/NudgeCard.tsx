import type { Nudge, NudgeKind } from '@family-calendar/shared/upNext';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ActionButton,
  AppText,
  Box,
  Icon,
  IconButton,
  liftToasts,
  PAGE_COLUMN,
  type IconName,
} from '../../components';
import { currentHousehold } from '../../hooks/useHousehold';
import { noticeOf } from '../../lib/nudges/notices';
import { dismissNudge } from '../../lib/nudges/nudger';
import { NUDGE_REPLIES, REPLY_LABELS } from '../../lib/nudges/replies';
import { useReply } from './useReply';

const ICONS: Record<NudgeKind, IconName> = {
  getReady: 'hourglass-outline',
  leave: 'walk',
  late: 'leaf-outline',
};

/** Takes its own room under the screen, so it covers no control and interrupts no typing. */
export function NudgeCard({ nudge }: { nudge: Nudge }): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const send = useReply();
  const { title, body } = noticeOf(currentHousehold().zone, nudge);
  const replies = NUDGE_REPLIES[nudge.kind];
  useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);
  useEffect(() => () => liftToasts(null), []);
  return (
    <View
      testID="nudge"
      onLayout={({ nativeEvent }) => liftToasts(nativeEvent.layout.height)}
      role="alert"
      className="border-t border-line bg-accent-soft"
      style={{ paddingBottom: Math.max(bottom, 10), paddingLeft: left, paddingRight: right }}
    >
      <Box className={`${PAGE_COLUMN} gap-2`}>
        <Box className="flex-row items-start pl-4 pr-1">
          <Box className="pt-3">
            <Icon name={ICONS[nudge.kind]} tone="accent" />
          </Box>
          <Box className="flex-1 gap-0.5 pl-2.5 pt-2.5">
            <AppText variant="strong">{title}</AppText>
            <AppText variant="note" tone="ink" numberOfLines={4}>
              {body}
            </AppText>
          </Box>
          <IconButton icon="close" label="Dismiss nudge" tone="muted" onPress={() => dismissNudge(nudge)} />
        </Box>
        {replies.length > 0 && (
          <Box className="flex-row gap-2 px-4">
            {replies.map((reply, index) => (
              <ActionButton
                key={reply}
                compact
                kind={index === 0 ? 'filled' : 'outlined'}
                label={REPLY_LABELS[reply]}
                className="flex-1"
                onPress={() => {
                  dismissNudge(nudge);
                  send(nudge.commitment.item, reply);
                }}
              />
            ))}
          </Box>
        )}
      </Box>
    </View>
  );
}
