import type { ReactElement } from 'react';
import { describeRepeat, seriesStartOf } from '@family-calendar/shared/repeat';
import type { Item } from '@family-calendar/shared/schedule';
import { shiftDate, type LocalDate, type Zone } from '@family-calendar/shared/time';
import { AppText, Box, Tag } from '../../components';
import { colourOfItem } from '../../components/timeline';
import { useHousehold, useToday } from '../../hooks';
import { formatDay, formatDaySpan, formatRelativeDay } from '../../lib/format';
import { useTint } from '../../theme';

function whenOf(zone: Zone, item: Item, today: LocalDate): string {
  const dates = item.occurrence?.dates;
  if (!dates) return formatDaySpan(zone, item, today);
  const days = new Set(
    [dates.startDate, shiftDate(dates.endDate, -1)].map((date) => formatRelativeDay(date, today)),
  );
  return `${[...days].join(' to ')}, all day`;
}

export function ItemHeading({ item }: { item: Item }): ReactElement {
  const view = useHousehold();
  const today = useToday();
  const tint = useTint(colourOfItem(view, item));
  const event = item.occurrence?.event;
  return (
    <Box className="gap-1">
      <AppText role="heading" aria-level={2} variant="title" selectable>
        {item.title}
      </AppText>
      {item.location ? (
        <AppText colour={tint.text} selectable>
          {item.location}
        </AppText>
      ) : null}
      <AppText variant="plain">{whenOf(view.zone, item, today)}</AppText>
      {event?.repeat ? (
        <AppText variant="note">
          {describeRepeat(event.repeat, seriesStartOf(view.zone, event), formatDay)}
        </AppText>
      ) : null}
      {item.redacted && <AppText variant="note">The details are private.</AppText>}
      {item.occurrence?.context && (
        <Box className="flex-row pt-1">
          <Tag label="Context only: takes none of your time" />
        </Box>
      )}
    </Box>
  );
}
