import { locationText } from '@family-calendar/shared/model';
import { knownLocations, suggestLocations, type KnownLocation } from '@family-calendar/shared/places';
import { placeFor, stopLocation } from '@family-calendar/shared/schedule';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Box, Pill, TextBox } from '../../components';
import { useHousehold } from '../../hooks';
import { HowLongFromHome } from './HowLongFromHome';
import { TravelMinutesRow } from './TravelMinutesRow';

interface StopValues {
  location: string | null;
  placeId: string | null;
  travelMin: number | null;
}

interface Props<Form extends StopValues, Output> {
  control: Control<Form, unknown, Output>;
  /** False for an item that gets no trip wherever it is, such as an all-day event. */
  travels?: boolean;
}

/** A form's location, with known places to pick from, the one question for a new place, and its travel time. */
export function LocationField<Form extends StopValues, Output>({
  travels = true,
  ...form
}: Props<Form, Output>): ReactElement {
  const control = form.control as unknown as Control<StopValues>;
  const { rows, isPro } = useHousehold();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'location' });
  const { field: placeId } = useController({ control, name: 'placeId' });
  const { field: travelMin } = useController({ control, name: 'travelMin' });
  // They stay when the field loses focus, or the form would move under the finger that is tapping it.
  const [known, setKnown] = useState<KnownLocation[]>([]);
  const text = value ?? '';
  const address = travels ? stopLocation(text) : null;
  const place = placeFor(rows, text, placeId.value);
  const suggestions = suggestLocations(known, text);
  // Only for a location typed here, so that every later edit of the item does not ask again.
  const isNew =
    isPro &&
    fieldState.isDirty &&
    place === null &&
    travelMin.value === null &&
    locationText.safeParse(text).success;

  function setLocation(location: string): void {
    onChange(location);
    placeId.onChange(null);
    // Minutes that are out of sight must not block the save, nor come back for another place.
    if (stopLocation(location) === null) travelMin.onChange(null);
  }

  return (
    <Box>
      <TextBox
        ref={ref}
        label="Location"
        value={text}
        error={fieldState.error?.message}
        onChange={setLocation}
        onFocus={() => setKnown(knownLocations(rows, Date.now()))}
        onBlur={onBlur}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-3.5 pb-1"
        >
          {suggestions.map(({ name, isSaved }) => (
            <Box key={name} className="max-w-60">
              <Pill
                label={name}
                icon={isSaved ? 'location' : 'time-outline'}
                onPress={() => setLocation(name)}
              />
            </Box>
          ))}
        </ScrollView>
      )}
      {address !== null && (
        <>
          <Box className="ml-3.5 h-px bg-line" />
          {isNew && <HowLongFromHome name={address} />}
          <TravelMinutesRow place={place} value={travelMin.value} onChange={travelMin.onChange} />
        </>
      )}
    </Box>
  );
}
