import { nameOf } from '@family-calendar/shared/access';
import type { InviteReply } from '@family-calendar/shared/protocol';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Box, Panel, showProblem, showToast } from '../../components';
import { useHousehold, useToday } from '../../hooks';
import { formatDayTime } from '../../lib/format';
import { shareText } from '../../platform/share';

interface Props {
  invite: InviteReply;
  onRevoke: () => void;
}

export function InviteCard({ invite: { code, forMemberId, expiresAt }, onRevoke }: Props): ReactElement {
  const { rows, household, zone } = useHousehold();
  const today = useToday();
  const share = async (): Promise<void> => {
    const outcome = await shareText(
      `Join ${household.name} on ADHD Family Calendar. Sign up, choose to join a household, and enter this code: ${code}`,
    );
    if (outcome === 'copied') showToast('Invite copied. Paste it into a message.');
  };
  return (
    <Panel testID="invite">
      <Box className="items-center gap-1 pb-1">
        <AppText variant="label" tone="muted" className="text-center">
          {forMemberId === null ? 'Invite for an adult' : `Invite for ${nameOf(rows, forMemberId)}’s profile`}
        </AppText>
        <AppText selectable fixed testID="invite-code" variant="display" className="tracking-widest">
          {code}
        </AppText>
        <AppText variant="note" className="text-center">
          Works once · Expires {formatDayTime(zone, expiresAt, today)}
        </AppText>
      </Box>
      <Box className="flex-row gap-2">
        <ActionButton compact kind="outlined" className="flex-1" label="Revoke" onPress={onRevoke} />
        <ActionButton
          compact
          kind="soft"
          className="flex-1"
          icon="share-outline"
          label="Share"
          onPress={() => void share().catch(showProblem)}
        />
      </Box>
    </Panel>
  );
}
