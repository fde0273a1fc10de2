import { TRAVEL_MIN, tripMode, type RowEdit, type TripMode } from '../model';
import type { HouseholdView } from '../rows';
import { savedMinutes } from '../schedule';
import { MINUTE, type Instant } from '../time';
import { parkingMin, placeEdit, rememberMinutes, type Place } from './savedPlaces';

const TIMINGS_NEEDED = 3;
/** Less than this is the lights being red. */
const WORTH_ASKING_MIN = 3;

/** What a place's trips have really taken, to be offered and never applied unasked. */
export interface LearnedTime {
  place: Place;
  mode: TripMode;
  /** Both include the time to park. */
  minutes: number;
  savedMin: number;
  lastArrivedAt: Instant;
}

/** Two taps in a row, or an "I'm Here" remembered an hour later, timed no trip. */
function isPlausible(minutes: number, savedMin: number): boolean {
  return (
    minutes >= Math.max(2, savedMin / 4) &&
    minutes <= Math.min(TRAVEL_MIN.most, Math.max(2 * savedMin, savedMin + 45))
  );
}

function learnedFor(
  { rows }: HouseholdView,
  memberId: string,
  place: Place,
  mode: TripMode,
): LearnedTime | null {
  const savedMin = (savedMinutes(place, mode) ?? TRAVEL_MIN.guess) + parkingMin(place, mode);
  const latest = rows
    .under('arrival', place.id)
    .flatMap(({ leftAt, arrivedAt, ...said }) =>
      said.memberId === memberId && said.mode === mode && leftAt !== null && arrivedAt !== null
        ? { arrivedAt, minutes: Math.round((arrivedAt - leftAt) / MINUTE) }
        : [],
    )
    .filter(
      ({ arrivedAt, minutes }) => arrivedAt > (place.timingsAskedAt ?? 0) && isPlausible(minutes, savedMin),
    )
    .sort((a, b) => b.arrivedAt - a.arrivedAt)
    .slice(0, TIMINGS_NEEDED);
  const [shortest, middle, longest] = latest.map(({ minutes }) => minutes).sort((a, b) => a - b);
  if (!latest[0] || !shortest || !middle || !longest) return null;
  if (shortest < savedMin + WORTH_ASKING_MIN && longest > savedMin - WORTH_ASKING_MIN) return null;
  const minutes = middle < 10 ? middle : Math.round(middle / 5) * 5;
  return { place, mode, minutes, savedMin, lastArrivedAt: latest[0].arrivedAt };
}

/** The places whose last three timings were all longer, or all shorter, than the saved figure. */
export function learnedTimes(view: HouseholdView, memberId: string): LearnedTime[] {
  if (!view.isPro) return [];
  return view.rows
    .all('place')
    .flatMap((place) => tripMode.options.flatMap((mode) => learnedFor(view, memberId, place, mode) ?? []));
}

/** Either way, it takes three new timings to be asked again. */
export function answerLearnedTime(
  { place, mode, minutes, lastArrivedAt }: LearnedTime,
  isAccepted: boolean,
): RowEdit[] {
  return [
    ...(isAccepted ? [rememberMinutes(place, mode, minutes)] : []),
    placeEdit(place.id, { timingsAskedAt: lastArrivedAt }),
  ];
}
