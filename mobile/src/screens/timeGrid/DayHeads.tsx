import type { DayDrain } from '@family-calendar/shared/schedule';
import type { LocalDate } from '@family-calendar/shared/time';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Icon } from '../../components';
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
    <View className="flex-row">
      {days.map(({ date, drained }, index) => {
        const isToday = date === today;
        const isChosen = date === chosen;
        const holiday = holidays.get(date);
        const disc = isToday ? 'bg-accent' : 'bg-ink';
        const chosenTone = isToday ? 'on-accent' : 'page';
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={[formatDay(date, 'long'), isToday && 'today', holiday, drained && 'drained day']
              .filter(Boolean)
              .join(', ')}
            onPress={() => onChoose(date)}
            className="flex-1 items-center gap-0.5 py-1 active:opacity-60"
          >
            <View className="h-3.5 flex-row items-center gap-0.5">
              <AppText variant="tag" tone="muted" fixed>
                {formatDay(date, 'weekdayLetter')}
              </AppText>
              {drained && <Icon name="battery-half" size={13} tone="warning" />}
              {holiday !== undefined && <Icon name="flag" size={10} tone="success" />}
            </View>
            <View
              className={`h-[34px] w-[34px] items-center justify-center rounded-full ${isChosen ? disc : 'bg-transparent'}`}
            >
              <AppText variant="heading" fixed tone={isChosen ? chosenTone : isToday ? 'accent' : 'ink'}>
                {Number(date.slice(-2))}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
