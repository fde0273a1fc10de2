import { shiftDate } from '@family-calendar/shared/time';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DayHeads } from './DayHeads';
import { pagesSwiped, sidewaysPan } from './swipe';

/** The dates above a single day. A swipe turns the week. */
export function SwipedDayHeads(heads: ComponentProps<typeof DayHeads>): ReactElement {
  const { chosen, onChoose } = heads;
  return (
    <GestureDetector
      touchAction="pan-y"
      gesture={sidewaysPan().onEnd((event) => onChoose(shiftDate(chosen, 7 * pagesSwiped(event))))}
    >
      <View collapsable={false} style={{ paddingHorizontal: 8 }}>
        <DayHeads {...heads} />
      </View>
    </GestureDetector>
  );
}
