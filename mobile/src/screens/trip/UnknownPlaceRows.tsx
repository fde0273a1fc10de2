import { linkToPlace, placesInOrder, type Place } from '@family-calendar/shared/places';
import { stopLocation, type Item } from '@family-calendar/shared/schedule';
import type { ReactElement } from 'react';
import { ChoiceRow, RowGroup } from '../../components';
import { useHousehold, useNow, useSave } from '../../hooks';
import { HowLongFromHome } from '../travel/HowLongFromHome';

/** For a location that is no saved place yet, as a synced event's often is: time it, or say which place it means. */
export function UnknownPlaceRows({ item }: { item: Item }): ReactElement | null {
  const { rows, me, isPro } = useHousehold();
  const save = useSave();
  const isOver = useNow() >= item.end;
  const address = stopLocation(item.location);
  if (!isPro || isOver || address === null || item.stop?.place !== null || item.stop.ownMin !== null)
    return null;
  const places = placesInOrder(rows).filter((place) => linkToPlace(rows, me, item, place).length > 0);
  const link = (place: Place | null): void =>
    void (place && save(linkToPlace(rows, me, item, place), { undoMessage: `Linked to ${place.name}` }));
  return (
    <RowGroup title="A new place">
      <HowLongFromHome name={address} />
      {places.length > 0 && (
        <ChoiceRow<Place | null>
          label="Link to a saved place"
          options={places.map((value) => ({ value, label: value.name }))}
          value={null}
          onChange={link}
        />
      )}
    </RowGroup>
  );
}
