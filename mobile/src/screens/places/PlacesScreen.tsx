import { placesInOrder } from '@family-calendar/shared/places';
import type { ReactElement } from 'react';
import { Banner, EmptyNotice, FloatingButton, ItemRow, Page, RowGroup } from '../../components';
import { useHousehold, useProGate } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { MODES, wordsOfUsualTrip } from '../travel/travelWords';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>): ReactElement {
  const { rows, isPro } = useHousehold();
  const mayUse = useProGate();
  const places = placesInOrder(rows);
  const edit = (placeId?: string): void =>
    void (mayUse('deepTravel') && navigation.navigate('PlaceEditor', { placeId }));

  if (places.length === 0) {
    return (
      <Page>
        <EmptyNotice
          icon="location-outline"
          title="No places yet"
          message="Save how long it takes to get somewhere, and every trip there is blocked for you."
          action={{ label: 'Add a place', onPress: () => edit() }}
        />
      </Page>
    );
  }
  return (
    <Page floating={<FloatingButton label="Add a place" onPress={() => edit()} />}>
      {!isPro && (
        <Banner
          tone="muted"
          message="Your places are kept, and their minutes still apply. Changing them needs Pro."
        />
      )}
      <RowGroup note="The minutes are from home.">
        {places.map((place) => (
          <ItemRow
            key={place.id}
            icon={MODES[place.mode].icon}
            title={place.name}
            subtitle={[wordsOfUsualTrip(place), place.privateTo !== null && 'Private', ...place.aliases]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => edit(place.id)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
