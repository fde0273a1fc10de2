import { TRAVEL_MIN, tripMode, type TripMode } from '@family-calendar/shared/model';
import { parkingMin, type Place } from '@family-calendar/shared/places';
import { savedMinutes, type Stop, type Trip } from '@family-calendar/shared/schedule';
import type { IconName, Option } from '../../components';
import { formatDuration } from '../../lib/format';

export const TRAVEL_PRESETS = [5, 10, 15, 20, 30, 45, 60, 90];

export const MODES: Record<TripMode, { label: string; by: string; icon: IconName }> = {
  drive: { label: 'Drive', by: 'by car', icon: 'car-outline' },
  walk: { label: 'Walk', by: 'on foot', icon: 'walk-outline' },
  transit: { label: 'Transit', by: 'by transit', icon: 'bus-outline' },
  bike: { label: 'Bike', by: 'by bike', icon: 'bicycle-outline' },
};

export const MODE_OPTIONS: Option<TripMode>[] = tripMode.options.map((value) => ({
  value,
  label: MODES[value].label,
}));

function lengthWords(minutes: number, mode: TripMode, isGuess: boolean): string {
  return isGuess ? `${formatDuration(minutes)}, a guess` : `${formatDuration(minutes)} ${MODES[mode].by}`;
}

/** "20 min by car", or "15 min, a guess". */
export function wordsOfLength({ minutes, mode, guess }: Trip): string {
  return lengthWords(minutes, mode, guess);
}

/** The same for a trip from home to a place, or to somewhere that is not saved. */
export function wordsOfUsualTrip(place: Place | null): string {
  if (place === null) return lengthWords(TRAVEL_MIN.guess, 'drive', true);
  const minutes = savedMinutes(place);
  return lengthWords(
    (minutes ?? TRAVEL_MIN.guess) + parkingMin(place, place.mode),
    place.mode,
    minutes === null,
  );
}

/** "From home", "From Pool". */
export function wordsOfOrigin(from: Stop | null): string {
  return `From ${from === null ? 'home' : (from.name ?? 'the stop before')}`;
}

export function wordsOfShortage({ minutes, squeeze }: Trip): string {
  return `Needs ${minutes} min; you have ${squeeze?.availableMin ?? minutes}.`;
}
