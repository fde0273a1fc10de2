import { EVERY_DATE } from '@family-calendar/shared/model';
import { profileOf } from '@family-calendar/shared/rows';
import { commitmentOf, type Item } from '@family-calendar/shared/schedule';
import { arrivalOf, arrivalWindow, lateMuteOf, muteSeriesEdit } from '@family-calendar/shared/upNext';
import { useMemo, type ReactElement } from 'react';
import { ActionButton, Banner, RowGroup, ToggleRow } from '../../components';
import { useHousehold, useNow, useSave } from '../../hooks';
import { formatTime } from '../../lib/format';
import { REPLY_LABELS } from '../../lib/nudges/replies';
import { useReply } from './useReply';

function Arrival({ item }: { item: Item }): ReactElement | null {
  const { rows, zone } = useHousehold();
  const now = useNow();
  const send = useReply();
  const { arrivedAt } = arrivalOf(rows, item);
  if (arrivedAt !== null) {
    return (
      <Banner
        tone="success"
        message={`${item.kind === 'task' ? 'Started' : 'Arrived'} at ${formatTime(zone, arrivedAt)}`}
        action={{ label: REPLY_LABELS.notHere, onPress: () => send(item, 'notHere') }}
      />
    );
  }
  const { start, end } = arrivalWindow(item);
  if (item.done || now < start || now >= end) return null;
  return (
    <ActionButton
      kind={item.kind === 'task' ? 'soft' : 'filled'}
      icon="location"
      label={REPLY_LABELS.here}
      onPress={() => send(item, 'here')}
    />
  );
}

function LateAlertSwitch({ item }: { item: Item }): ReactElement | null {
  const { rows, me } = useHousehold();
  const save = useSave();
  const mute = lateMuteOf(rows, item);
  const isSeries = item.occurrence !== null && item.ref.occurrenceKey !== EVERY_DATE;
  if (!isSeries || !profileOf(rows, me.id).nudgeLate) return null;
  return (
    <RowGroup>
      <ToggleRow
        icon="notifications-outline"
        label="Late alert"
        subtitle={mute === 'calendar' ? 'Off for this whole calendar' : 'For every date of this series'}
        value={mute === null}
        disabled={mute === 'calendar'}
        onChange={(isOn) => void save([muteSeriesEdit(item, !isOn)])}
      />
    </RowGroup>
  );
}

/** Only for the member's own timed items that block their time. */
export function ArrivalPanel({ item }: { item: Item }): ReactElement | null {
  const view = useHousehold();
  const isAwaited = useMemo(
    () => item.ref.memberId === view.me.id && commitmentOf(view, item) !== null,
    [view, item],
  );
  if (!isAwaited) return null;
  return (
    <>
      <Arrival item={item} />
      <LateAlertSwitch item={item} />
    </>
  );
}
