import { useLayoutEffect, type ReactElement } from 'react';
import { looksAfterEvent } from '@family-calendar/shared/access';
import { isSynced } from '@family-calendar/shared/events';
import { ActionButton, MiniTimeline, Page } from '../../components';
import { useHousehold } from '../../hooks';
import { whyFixed } from '../../lib/moving/planMove';
import { ChecklistPanel } from '../checklists/ChecklistPanel';
import { DutyPanel } from '../duties/DutyPanel';
import { SameRun } from '../duties/SameRun';
import type { ScreenProps } from '../routeTypes';
import { BlockPanel } from '../tasks/BlockPanel';
import { TripPanel } from '../trip/TripPanel';
import { ArrivalPanel } from '../upNext/ArrivalPanel';
import { DeleteEvent } from './DeleteEvent';
import { EventFacts } from './EventFacts';
import { ItemGone } from './ItemGone';
import { ItemHeading } from './ItemHeading';
import { useItem } from './useItem';

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>): ReactElement {
  const view = useHousehold();
  const item = useItem(route.params);
  const occurrence = item?.occurrence;
  const isEditable = Boolean(
    occurrence && !isSynced(occurrence.event) && looksAfterEvent(view.rows, view.me, occurrence.event),
  );
  const { sourceId: eventId, occurrenceKey } = route.params;

  useLayoutEffect(() => {
    const edit = (): void => navigation.navigate('EventEditor', { eventId, occurrenceKey });
    navigation.setOptions({
      headerRight: () => isEditable && <ActionButton compact kind="link" label="Edit" onPress={edit} />,
    });
  }, [navigation, isEditable, eventId, occurrenceKey]);

  if (item === null) return <ItemGone />;
  return (
    <Page>
      <ItemHeading item={item} />
      <SameRun item={item} />
      <ArrivalPanel item={item} />
      <BlockPanel item={item} />
      <DutyPanel item={item} />
      {!item.allDay && <MiniTimeline view={view} memberId={item.ref.memberId} focus={item} />}
      <TripPanel item={item} />
      <ChecklistPanel item={item} />
      {occurrence && <EventFacts occurrence={occurrence} />}
      {whyFixed(view, item) === null && (
        <ActionButton
          kind="outlined"
          icon="swap-vertical"
          label="Move"
          onPress={() => navigation.navigate('MoveItem', item.ref)}
        />
      )}
      {occurrence && isEditable && <DeleteEvent occurrence={occurrence} />}
    </Page>
  );
}
