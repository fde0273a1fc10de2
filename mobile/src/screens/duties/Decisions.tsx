import { useMemo, useState, type ReactElement } from 'react';
import { decisionsAhead, type Decision } from '@family-calendar/shared/duties';
import { ActionButton, AppText, Box, Icon, InitialDisc, Tappable } from '../../components';
import { useHousehold, useNow, useToday } from '../../hooks';
import { formatCount } from '../../lib/format';
import { DecisionSheet } from './DecisionSheet';
import { titleOfGap, whenOfDecision, wordsOfGap } from './decisionWords';
import { useMarkSeen } from './useMarkSeen';

/** Any more would push the members' rows off a phone's screen. */
const SHOWN_FOLDED = 2;

function DecisionRow({ decision, onPress }: { decision: Decision; onPress: () => void }): ReactElement {
  const view = useHousehold();
  const today = useToday();
  const { gap, isToday } = decision;
  const member = view.rows.get('member', gap.memberId);
  useMarkSeen(gap.kind === 'asked' ? gap.item.duty.row : null);
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 border-t border-line px-3 py-2 active:bg-well"
    >
      {member && <InitialDisc name={member.displayName} colour={member.colour} size={28} />}
      <Box className="flex-1">
        <AppText variant="row" numberOfLines={2}>
          {titleOfGap(view, gap)}
        </AppText>
        <AppText variant="note" numberOfLines={2}>
          <AppText variant="label" tone={isToday ? 'warning' : 'ink'}>
            {wordsOfGap(view, gap)}
          </AppText>
          {` · ${whenOfDecision(view, decision, today)}`}
        </AppText>
      </Box>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

/** Says whether today is covered, and lists what needs a decision today and in the next seven days. */
export function Decisions(): ReactElement {
  const view = useHousehold();
  const now = useNow();
  const decisions = useMemo(() => decisionsAhead(view, now), [view, now]);
  const [isUnfolded, setUnfolded] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = decisions.find(({ id }) => id === openId);
  // Settled elsewhere: the sheet must not come back if the gap does.
  if (openId !== null && !opened) setOpenId(null);

  const todayCount = decisions.filter(({ isToday }) => isToday).length;
  const laterCount = decisions.length - todayCount;
  const isCovered = todayCount === 0;
  const later =
    laterCount === 0 ? 'So are the next seven days' : `${laterCount} to decide in the next seven days`;
  return (
    <Box testID="decisions" className="overflow-hidden rounded-2xl border border-line bg-card">
      <Box
        className={`min-h-12 flex-row items-center gap-2.5 pl-3 ${isCovered ? 'bg-success-soft' : 'bg-warning-soft'}`}
      >
        <Icon
          name={isCovered ? 'checkmark-circle' : 'alert-circle'}
          tone={isCovered ? 'success' : 'warning'}
          size={28}
        />
        <Box className="flex-1 py-2">
          <AppText role="heading" aria-level={2} variant="strong">
            {isCovered ? 'Today is covered' : `${formatCount(todayCount, 'thing')} to decide today`}
          </AppText>
          {isCovered && (
            <AppText variant="note" tone="ink">
              {later}
            </AppText>
          )}
        </Box>
        {decisions.length > SHOWN_FOLDED && (
          <ActionButton
            compact
            kind="link"
            aria-expanded={isUnfolded}
            label={isUnfolded ? 'Show fewer' : `Show all ${decisions.length}`}
            onPress={() => setUnfolded(!isUnfolded)}
          />
        )}
      </Box>
      {decisions.slice(0, isUnfolded ? undefined : SHOWN_FOLDED).map((decision) => (
        <DecisionRow key={decision.id} decision={decision} onPress={() => setOpenId(decision.id)} />
      ))}
      {opened && <DecisionSheet decision={opened} onClose={() => setOpenId(null)} />}
    </Box>
  );
}
