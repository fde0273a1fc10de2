import { fixesFor, type TripFix } from '@family-calendar/shared/places';
import type { Item, Trip } from '@family-calendar/shared/schedule';
import { dateAt, type Instant, type Zone } from '@family-calendar/shared/time';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ActionButton, Box } from '../../components';
import { useHousehold, useNow, useSave } from '../../hooks';
import { formatDayInSentence, formatTime } from '../../lib/format';
import { whyFixed } from '../../lib/moving/planMove';
import { MODES } from './travelWords';

function wordsOfFix(zone: Zone, fix: TripFix, now: Instant): string {
  switch (fix.kind) {
    case 'leaveEarly':
      return `Leave ${fix.item.occurrence?.title ?? fix.item.title} ${fix.minutes} min early, at ${formatTime(zone, fix.at)}`;
    case 'moveTask':
      return `Move ${fix.item.title} to ${formatDayInSentence(dateAt(zone, fix.at), dateAt(zone, now))}, ${formatTime(zone, fix.at)}`;
    case 'goDirect':
      return 'Go direct';
    case 'changeMode':
      return `Go ${MODES[fix.mode].by}`;
  }
}

interface Props {
  trip: Trip;
  /** Called once a fix is saved, and before going to another screen. */
  onChosen?: () => void;
}

/** A button for each way in which the viewer can mend a short trip. */
export function TripFixes({ trip, onChosen }: Props): ReactElement | null {
  const navigation = useNavigation();
  const view = useHousehold();
  const [now, save] = [useNow(), useSave()];
  const fixes = useMemo(() => fixesFor(view, view.me, trip, now), [view, trip, now]);
  const movable = [trip.squeeze?.before, trip.squeeze?.after].filter(
    (item): item is Item => item?.kind === 'event' && item.start > now && whyFixed(view, item) === null,
  );
  if (fixes.length + movable.length === 0) return null;

  async function apply({ edits }: TripFix): Promise<void> {
    if (await save(edits, { undoMessage: 'The trip fits now' })) onChosen?.();
  }

  function move({ ref }: Item): void {
    onChosen?.();
    navigation.navigate('MoveItem', ref);
  }

  return (
    <Box className="gap-2">
      {fixes.map((fix) => {
        const label = wordsOfFix(view.zone, fix, now);
        return (
          <ActionButton
            key={label}
            compact
            kind="outlined"
            className="bg-card"
            label={label}
            onPress={() => void apply(fix)}
          />
        );
      })}
      {movable.map((item) => (
        <ActionButton
          key={item.id}
          compact
          kind="outlined"
          className="bg-card"
          label={`Find another time for ${item.title}`}
          onPress={() => move(item)}
        />
      ))}
    </Box>
  );
}
