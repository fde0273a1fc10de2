import { useMemo, useState, type ReactElement } from 'react';
import { withEdits } from '@family-calendar/shared/rows';
import type { Item } from '@family-calendar/shared/schedule';
import { dateAt, instantOn, wallMinutesAt } from '@family-calendar/shared/time';
import {
  ActionButton,
  AppText,
  Banner,
  Box,
  DatePicker,
  MiniTimeline,
  Page,
  PickerRow,
  PillChoices,
  RowGroup,
  TimePicker,
  useUnsavedGuard,
} from '../../components';
import { useHousehold, useNow, useSave, useToday } from '../../hooks';
import { formatDaySpan, formatDayTime, formatTime } from '../../lib/format';
import { clearStarts } from '../../lib/moving/clearStarts';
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
  const release = useUnsavedGuard(isMoved);
  const { edits, refusal, warning } = useMemo(
    () => planMove(view, item, start, now),
    [view, item, start, now],
  );
  const preview = useMemo(() => ({ ...view, rows: withEdits(view.rows, edits) }), [view, edits]);
  const clear = useMemo(() => clearStarts(view, item, date, now), [view, item, date, now]);
  const remark = isMoved ? (refusal ?? warning) : null;

  async function move(): Promise<void> {
    if (!(await save(edits, { undoMessage: `Moved to ${formatDayTime(zone, start, today)}` }))) return;
    release();
    onMoved();
  }

  return (
    <Page
      footer={
        <ActionButton label="Move here" disabled={!isMoved || refusal !== null} onPress={() => void move()} />
      }
    >
      <Box className="gap-0.5">
        <AppText variant="heading">{item.title}</AppText>
        <AppText variant="note">{formatDaySpan(zone, item, today)}</AppText>
      </Box>
      <RowGroup>
        <PickerRow label="New time">
          <DatePicker label="New date" value={date} min={today} onChange={setDate} />
          <TimePicker label="New start" value={time} onChange={setTime} />
        </PickerRow>
        <Box className="px-3.5 pb-1.5 pt-2.5">
          <AppText variant="note">
            {clear.length > 0 ? 'Free that day' : 'That day has no clear time. Try another.'}
          </AppText>
          {clear.length > 0 && (
            <PillChoices
              label="Free that day"
              options={clear.map((value) => ({ value, label: formatTime(zone, value) }))}
              value={start}
              onChange={(chosen) => setTime(wallMinutesAt(zone, chosen))}
            />
          )}
        </Box>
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
