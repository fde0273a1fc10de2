import { useMemo, useState, type ReactElement } from 'react';
import { withEdits } from '@family-calendar/shared/rows';
import type { Item } from '@family-calendar/shared/schedule';
import { dateAt, instantOn, wallMinutesAt } from '@family-calendar/shared/time';
import {
  ActionButton,
  AppText,
  Banner,
  DatePicker,
  MiniTimeline,
  Page,
  PickerRow,
  RowGroup,
  TimePicker,
} from '../../components';
import { useHousehold, useNow, useSave, useToday } from '../../hooks';
import { formatDayTime } from '../../lib/format';
import { planMove } from '../../lib/moving/planMove';
import type { ScreenProps } from '../routeTypes';
import { ItemGone } from './ItemGone';
import { useItem } from './useItem';

function Mover({ item, onMoved }: { item: Item; onMoved: () => void }): ReactElement {
  const view = useHousehold();
  const [now, today, save] = [useNow(), useToday(), useSave()];
  const { zone } = view;
  const [date, setDate] = useState(dateAt(zone, item.start));
  const [time, setTime] = useState(wallMinutesAt(zone, item.start));
  const start = instantOn(zone, date, time);
  const isMoved = start !== item.start;
  const { edits, refusal, warning } = useMemo(
    () => planMove(view, item, start, now),
    [view, item, start, now],
  );
  const preview = useMemo(() => ({ ...view, rows: withEdits(view.rows, edits) }), [view, edits]);
  const remark = isMoved ? (refusal ?? warning) : null;

  async function move(): Promise<void> {
    if (await save(edits, { undoMessage: `Moved to ${formatDayTime(zone, start, today)}` })) onMoved();
  }

  return (
    <Page
      footer={
        <ActionButton label="Move here" disabled={!isMoved || refusal !== null} onPress={() => void move()} />
      }
    >
      <AppText variant="heading">{item.title}</AppText>
      <RowGroup>
        <PickerRow label="New time">
          <DatePicker label="New date" value={date} min={today} onChange={setDate} />
          <TimePicker label="New start" value={time} onChange={setTime} />
        </PickerRow>
      </RowGroup>
      {remark !== null && <Banner tone="warning" message={remark} />}
      <MiniTimeline
        view={preview}
        memberId={item.ref.memberId}
        focus={{ start, end: start + item.end - item.start }}
      />
    </Page>
  );
}

export function MoveItemScreen({ navigation, route }: ScreenProps<'MoveItem'>): ReactElement {
  const item = useItem(route.params);
  return item ? <Mover item={item} onMoved={navigation.goBack} /> : <ItemGone />;
}
