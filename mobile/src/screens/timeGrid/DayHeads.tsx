import type { DayDrain } from '@family-calendar/shared/schedule';
import type { LocalDate } from '@family-calendar/shared/time';
import type { ReactElement } from 'react';
import { AppText, Box, Icon, Tappable } from '../../components';
import { formatDay } from '../../lib/format';

interface Props {
  days: readonly DayDrain[];
  holidays: ReadonlyMap<LocalDate, string>;
  today: LocalDate;
  chosen: LocalDate;
  onChoose: (date: LocalDate) => void;
}

/** A week's dates, with its drained days and holidays marked. */
export function DayHeads({ days, holidays, today, chosen, onChoose }: Props): ReactElement {
  return (
    <Box className="flex-row">
      {days.map(({ date, drained }, index) => {
        const isToday = date === today;
        const isChosen = date === chosen;
        const holiday = holidays.get(date);
        const disc = isToday ? 'bg-accent' : 'bg-ink';
        const chosenTone = isToday ? 'on-accent' : 'page';
        return (
          <Tappable
            key={index}
            role="button"
            aria-label={[formatDay(date, 'long'), isToday && 'today', holiday, drained && 'drained day']
              .filter(Boolean)
              .join(', ')}
            onPress={() => onChoose(date)}
            className="flex-1 items-center gap-0.5 py-1 active:opacity-60"
          >
            <Box className="h-3.5 flex-row items-center gap-0.5">
              <AppText variant="tag" tone="muted" fixed>
                {formatDay(date, 'weekdayLetter')}
              </AppText>
              {drained && <Icon name="battery-half" size={13} tone="warning" />}
              {holiday !== undefined && <Icon name="flag" size={10} tone="success" />}
            </Box>
            <Box
              className={`h-[34px] w-[34px] items-center justify-center rounded-full ${isChosen ? disc : 'bg-transparent'}`}
            >
              <AppText variant="heading" fixed tone={isChosen ? chosenTone : isToday ? 'accent' : 'ink'}>
                {Number(date.slice(-2))}
              </AppText>
            </Box>
          </Tappable>
        );
      })}
    </Box>
  );
}
