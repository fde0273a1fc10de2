import { EVERY_DATE } from '@family-calendar/shared/model';
import { commitmentOf, type Commitment, type Item } from '@family-calendar/shared/schedule';
import { DAY, dateAt } from '@family-calendar/shared/time';
import { arrivalOf, arrivalWindow, cueAt } from '@family-calendar/shared/upNext';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, Banner, Panel } from '../../components';
import { useHousehold, useNow } from '../../hooks';
import { formatDayInSentence, formatTime } from '../../lib/format';
import { REPLY_LABELS } from '../../lib/nudges/words';
import { CueRow } from './CueRow';
import { wordsOfCue } from './cueWords';
import { useReply } from './useReply';

function OwnArrival({ commitment }: { commitment: Commitment }): ReactElement | null {
  const { rows, zone } = useHousehold();
  const [now, send] = [useNow(), useReply()];
  const { item } = commitment;
  const said = arrivalOf(rows, item);
  if (said.arrivedAt !== null) {
    const message = `${item.kind === 'task' ? 'Started' : 'Arrived'} at ${formatTime(zone, said.arrivedAt)}`;
    return (
      <Banner
        tone="success"
        message={message}
        action={{ label: REPLY_LABELS.notHere, onPress: () => void send(item, 'notHere') }}
      />
    );
  }
  const window = arrivalWindow(item);
  if (item.done || now >= window.end || item.start > now + DAY) return null;
  const cue = cueAt(commitment, said, now);
  const opensOn = dateAt(zone, window.start);
  const today = dateAt(zone, now);
  return (
    <Panel className="gap-1 pt-1.5">
      <CueRow
        item={item}
        cue={{ ...cue, canSayHere: false }}
        words={wordsOfCue(zone, commitment, cue, now)}
      />
      <View className="gap-1.5">
        <ActionButton
          label={REPLY_LABELS.here}
          kind={cue.canSayHere && !cue.canSayLeaving ? 'filled' : 'soft'}
          disabled={!cue.canSayHere}
          onPress={() => void send(item, 'here')}
        />
        {!cue.canSayHere && (
          <AppText variant="note" className="text-center">
            From {formatTime(zone, window.start)}
            {opensOn !== today && ` ${formatDayInSentence(opensOn, today)}`}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

/** Only on the viewer's own items: nobody sees or says another adult's arrival. */
export function ArrivalPanel({ item }: { item: Item }): ReactElement | null {
  const view = useHousehold();
  const commitment = useMemo(
    () => (item.ref.memberId === view.me.id ? commitmentOf(view, item) : null),
    [view, item],
  );
  return commitment && <OwnArrival commitment={commitment} />;
}
