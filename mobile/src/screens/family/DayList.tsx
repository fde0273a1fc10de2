import { useNavigation } from '@react-navigation/native';
import { may } from '@family-calendar/shared/access';
import type { MemberDay } from '@family-calendar/shared/family';
import { isChild } from '@family-calendar/shared/rows';
import type { Item } from '@family-calendar/shared/schedule';
import type { ReactElement } from 'react';
import { Box, ItemRow } from '../../components';
import { colourOfItem } from '../../components/timeline';
import type { MyHousehold } from '../../hooks';
import { notesOn, spokenInFamily, whenOf } from './familyWords';

interface Props {
  view: MyHousehold;
  day: MemberDay;
  onOpen: (item: Item) => void;
}

/** An unfolded row: every item at full size, however short it is. */
export function DayList({ view, day, onOpen }: Props): ReactElement {
  const navigation = useNavigation();
  const { member } = day;
  return (
    <Box>
      {day.items.map((item) => (
        <ItemRow
          key={item.id}
          title={item.title}
          subtitle={[whenOf(view.zone, item), ...notesOn(view, day, item)].join(' · ')}
          aria-label={spokenInFamily(view, day, item)}
          leading={
            <Box
              className="mx-3.5 w-1 self-stretch rounded-full"
              style={{ backgroundColor: colourOfItem(view, item) }}
            />
          }
          onPress={() => onOpen(item)}
        />
      ))}
      {may(view.me.role, isChild(member) ? 'editChild' : 'editAdult') && (
        <ItemRow
          title={`Edit ${member.displayName}`}
          tone="accent"
          leading={<Box className="w-8" />}
          onPress={() => navigation.navigate('MemberEdit', { memberId: member.id })}
        />
      )}
    </Box>
  );
}
