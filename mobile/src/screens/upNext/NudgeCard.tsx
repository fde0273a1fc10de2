import type { Nudge, NudgeKind } from '@family-calendar/shared/upNext';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { ActionButton, AppText, IconButton, IconDisc, showProblem, type IconName } from '../../components';
import { useHousehold } from '../../hooks';
import { putAway } from '../../lib/nudges/liveNudges';
import { NUDGE_REPLIES, REPLY_LABELS, wordsOfNudge } from '../../lib/nudges/words';
import { useReply } from './useReply';

const ICONS: Record<NudgeKind, IconName> = {
  getReady: 'hourglass-outline',
  leave: 'walk',
  late: 'heart-outline',
};

export function NudgeCard({ nudge }: { nudge: Nudge }): ReactElement {
  const { zone } = useHousehold();
  const send = useReply();
  const { title, body } = wordsOfNudge(zone, nudge);
  const replies = NUDGE_REPLIES[nudge.kind];
  const close = (): void => void putAway(nudge.id).catch(showProblem);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${body}`), [title, body]);
  return (
    <View
      testID="nudge"
      className="w-full max-w-md rounded-2xl border border-rim bg-floating shadow-lg shadow-scrim/25"
    >
      <View className="flex-row items-start">
        <View role="status" className="flex-1 flex-row gap-3 py-3 pl-3">
          <IconDisc icon={ICONS[nudge.kind]} size={36} />
          <View className="flex-1 gap-0.5">
            <AppText variant="strong">{title}</AppText>
            <AppText variant="note" tone="ink" numberOfLines={5}>
              {body}
            </AppText>
          </View>
        </View>
        <IconButton icon="close" label="Dismiss" tone="muted" onPress={close} />
      </View>
      {replies.length > 0 && (
        <View className="flex-row gap-2 px-3 pb-3">
          {replies.map((reply, index) => (
            <ActionButton
              key={reply}
              compact
              kind={index === 0 ? 'filled' : 'outlined'}
              className="flex-1"
              label={REPLY_LABELS[reply]}
              onPress={() => void send(nudge.commitment.item, reply).then((isSaved) => isSaved && close())}
            />
          ))}
        </View>
      )}
    </View>
  );
}
