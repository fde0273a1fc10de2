import { travelMinutes } from '@family-calendar/shared/model';
import type { Place } from '@family-calendar/shared/places';
import { useState, type ReactElement } from 'react';
import { ActionButton, ItemRow, NumberRow, RowGroup, Sheet } from '../../components';
import { formatDuration } from '../../lib/format';
import { TRAVEL_PRESETS, wordsOfUsualTrip } from './travelWords';

interface Props {
  place: Place | null;
  /** The item's own minutes; null leaves them to the place. */
  value: number | null;
  onChange: (minutes: number | null) => void;
}

export function TravelMinutesRow({ place, value, onChange }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const error = travelMinutes.nullable().safeParse(value).error?.issues[0]?.message;
  const usual = wordsOfUsualTrip(place);
  const close = (): void => setOpen(false);
  return (
    <>
      <ItemRow
        icon="headset-outline"
        title="Travel time"
        value={value === null ? usual : error ? undefined : formatDuration(value)}
        error={isOpen ? undefined : error}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} title="Travel time" onClose={close}>
        <RowGroup note={`It is kept free as listening time. Left blank, it is ${usual}.`}>
          <NumberRow
            label="Minutes"
            unit="min"
            presets={TRAVEL_PRESETS}
            value={value}
            onChange={onChange}
            error={error}
          />
        </RowGroup>
        <ActionButton label="Done" disabled={error !== undefined} onPress={close} />
      </Sheet>
    </>
  );
}
