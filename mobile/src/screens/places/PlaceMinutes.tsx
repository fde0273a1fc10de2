import { tripMode } from '@family-calendar/shared/model';
import type { PlaceForm } from '@family-calendar/shared/places';
import { MINUTES_FIELD } from '@family-calendar/shared/schedule';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FormNumber, ItemRow, RowGroup, SegmentsRow } from '../../components';
import { useHousehold } from '../../hooks';
import { MODES, MODE_OPTIONS } from '../travel/travelWords';

interface Props {
  control: Control<PlaceForm>;
  opened: PlaceForm;
}

/** The usual way, and any other that has minutes. A field that has been shown stays. */
export function HomeMinutes({ control, opened }: Props): ReactElement {
  const { field: usual } = useController({ control, name: 'mode' });
  const [wanted, setWanted] = useState([opened.mode]);
  const shown = tripMode.options.filter(
    (mode) => wanted.includes(mode) || opened[MINUTES_FIELD[mode]] !== null,
  );
  return (
    <RowGroup title="From home">
      <SegmentsRow
        label="Usual way"
        options={MODE_OPTIONS}
        value={usual.value}
        onChange={(mode) => {
          usual.onChange(mode);
          setWanted([...wanted, mode]);
        }}
      />
      {shown.map((mode) => (
        <FormNumber
          key={mode}
          control={control}
          name={MINUTES_FIELD[mode]}
          label={`Minutes ${MODES[mode].by}`}
        />
      ))}
      {(shown.includes('drive') || opened.parkMin !== null) && (
        <FormNumber
          control={control}
          name="parkMin"
          label="Minutes to park"
          subtitle="Added to each drive there"
        />
      )}
      {shown.length < tripMode.options.length && (
        <ItemRow
          icon="add"
          tone="accent"
          title="Add another way"
          onPress={() => setWanted(tripMode.options)}
        />
      )}
    </RowGroup>
  );
}

/** The places that have minutes to this one, and the rest on request. */
export function PairMinutes({ control, opened: { pairs } }: Props): ReactElement | null {
  const { rows } = useHousehold();
  const [showsAll, setShowsAll] = useState(pairs.every(({ minutes }) => minutes !== null));
  if (pairs.length === 0) return null;
  return (
    <RowGroup
      title="Minutes from other places"
      note="Both ways. Without them, the minutes from home are the guess."
    >
      {pairs.map(
        ({ placeId, minutes }, index) =>
          (showsAll || minutes !== null) && (
            <FormNumber
              key={placeId}
              control={control}
              name={`pairs.${index}.minutes`}
              label={`From ${rows.get('place', placeId)?.name ?? 'a deleted place'}`}
            />
          ),
      )}
      {!showsAll && (
        <ItemRow icon="add" tone="accent" title="Add from another place" onPress={() => setShowsAll(true)} />
      )}
    </RowGroup>
  );
}
