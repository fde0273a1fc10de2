import { newPlace } from '@family-calendar/shared/places';
import type { ReactElement } from 'react';
import { AppText, Box, Pill } from '../../components';
import { newId, useSave } from '../../hooks';
import { TRAVEL_PRESETS } from './travelWords';

/** Any answer, Skip too, saves the place, so the question is not put again. */
export function HowLongFromHome({ name }: { name: string }): ReactElement {
  const save = useSave();
  const answer = (minutes: number | null): void => void save([newPlace(newId(), name, minutes)]);
  return (
    <Box className="px-3.5 pb-1.5 pt-2.5">
      <AppText variant="row">How long from home?</AppText>
      <Box className="flex-row flex-wrap gap-x-2">
        {TRAVEL_PRESETS.map((minutes) => (
          <Pill key={minutes} label={`${minutes} min`} onPress={() => answer(minutes)} />
        ))}
        <Pill label="Skip" onPress={() => answer(null)} />
      </Box>
    </Box>
  );
}
