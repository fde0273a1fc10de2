import type { Commitment } from '@family-calendar/shared/schedule';
import { MINUTE, SECOND, dateAt, type Instant } from '@family-calendar/shared/time';
import { arrivalOf, commitmentsAhead, cueAt, headlineAt, placeToName } from '@family-calendar/shared/upNext';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, type ReactElement } from 'react';
import { AppText, Box, Icon, Tappable } from '../../components';
import { useHousehold, useNow } from '../../hooks';
import { formatDayTime, formatTime } from '../../lib/format';
import type { MyHousehold } from '../../store/state';
import { Countdown } from './Countdown';
import { CueRow } from './CueRow';
import { formatTimeTo, wordsOfCue } from './cueWords';

const FRAME = 'rounded-2xl border bg-card px-3.5';

function ScreenKeptOn(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Headline({
  view,
  commitment,
  now,
}: {
  view: MyHousehold;
  commitment: Commitment;
  now: Instant;
}): ReactElement {
  const navigation = useNavigation();
  const isInView = useIsFocused();
  const { zone } = view;
  const { item, tripThere } = commitment;
  const cue = cueAt(commitment, arrivalOf(view.rows, item), now);
  const hasBegun = now >= item.start;
  const target = hasBegun ? item.leavesAt : item.start;
  const today = dateAt(zone, now);
  const label = hasBegun ? 'Now' : 'Up next';
  const when =
    dateAt(zone, item.start) === today
      ? formatTime(zone, item.start)
      : formatDayTime(zone, item.start, today);
  const facts = [
    when,
    placeToName(item),
    !hasBegun && tripThere?.shortMin && `${tripThere.shortMin} min short`,
  ].filter(Boolean);
  const counting = hasBegun ? 'ends in' : 'starts in';
  return (
    <Box
      testID="up-next"
      className={`${FRAME} pb-1 ${cue.phase === 'leaveNow' ? 'border-warning' : 'border-line'}`}
    >
      {/* A screen reader gets the minutes alone, and is not told when they change. */}
      <Tappable
        role="button"
        aria-label={`${label}: ${[item.title, ...facts].join(', ')}, ${counting} ${formatTimeTo(target, now)}`}
        onPress={() => navigation.navigate('ItemDetail', item.ref)}
        className="pt-2.5 active:opacity-60"
      >
        <Box className="flex-row items-baseline gap-1.5">
          <AppText variant="tag" tone="accent" className="uppercase tracking-wide">
            {label}
          </AppText>
          <AppText variant="note" numberOfLines={1} className="flex-1">
            {facts.join(' · ')}
          </AppText>
          <AppText variant="note" fixed>
            {counting}
          </AppText>
        </Box>
        <Box className="min-h-8 flex-row items-center gap-3">
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {item.title}
          </AppText>
          <Countdown milliseconds={target - now} />
        </Box>
      </Tappable>
      <CueRow item={item} cue={cue} words={wordsOfCue(zone, commitment, cue, now)} />
      {cue.isNear && isInView && <ScreenKeptOn />}
    </Box>
  );
}

/** The only part of Today that renders each second. It derives the day once a minute. */
export function UpNextCard(): ReactElement {
  const view = useHousehold();
  const now = useNow(SECOND);
  const minute = now - (now % MINUTE);
  const commitments = useMemo(() => commitmentsAhead(view, view.me.id, minute), [view, minute]);
  const commitment = headlineAt(commitments, now);
  if (commitment) return <Headline view={view} commitment={commitment} now={now} />;
  return (
    <Box testID="up-next" className={`${FRAME} min-h-12 flex-row items-center gap-2.5 border-line`}>
      <Icon name="leaf-outline" size={18} />
      <AppText variant="row" tone="muted" className="shrink">
        Nothing coming up
      </AppText>
    </Box>
  );
}
