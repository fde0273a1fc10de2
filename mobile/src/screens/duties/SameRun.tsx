import { agendaOf, dutiesAlongside, type Item } from '@family-calendar/shared/schedule';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ItemRow, RowGroup } from '../../components';
import { useHousehold } from '../../hooks';

/** Today draws a school run as one block, which opens its first duty. This leads to the others. */
export function SameRun({ item }: { item: Item }): ReactElement | null {
  const navigation = useNavigation();
  const view = useHousehold();
  const others = useMemo(
    () => (item.kind === 'duty' ? dutiesAlongside(item, agendaOf(view, item.ref.memberId, item).items) : []),
    [view, item],
  );
  if (others.length === 0) return null;
  return (
    <RowGroup title="On the same trip">
      {others.map(({ id, title, ref }) => (
        <ItemRow
          key={id}
          icon="people-outline"
          title={title}
          onPress={() => navigation.dispatch(StackActions.replace('ItemDetail', ref))}
        />
      ))}
    </RowGroup>
  );
}
