import { shiftDate } from '@family-calendar/shared/time';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DayHeads } from './DayHeads';
import { DayNotes } from './DayNotes';
import { pagesSwiped, sidewaysPan } from './swipe';

type Props = ComponentProps<typeof DayHeads> & Pick<ComponentProps<typeof DayNotes>, 'zone'>;

/** The dates above a single day, with that day's notes. A swipe turns the week. */
export function WeekStrip({ zone, ...heads }: Props): ReactElement {
  const { days, holidays, chosen, onChoose } = heads;
  return (
    <>
      <GestureDetector
        touchAction="pan-y"
        gesture={sidewaysPan().onEnd((event) => onChoose(shiftDate(chosen, 7 * pagesSwiped(event))))}
      >
        <View collapsable={false} style={{ paddingHorizontal: 8 }}>
          <DayHeads {...heads} />
        </View>
      </GestureDetector>
      <DayNotes zone={zone} days={days.filter(({ date }) => date === chosen)} holidays={holidays} />
    </>
  );
}
