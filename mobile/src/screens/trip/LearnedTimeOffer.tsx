import { answerLearnedTime, learnedTimes } from '@family-calendar/shared/places';
import { useMemo, type ReactElement } from 'react';
import { Banner } from '../../components';
import { useHousehold, useSave } from '../../hooks';

/** Offers what a trip has really taken. The saved figure changes only if the user says so. */
export function LearnedTimeOffer(): ReactElement | null {
  const view = useHousehold();
  const save = useSave();
  const [learned] = useMemo(() => learnedTimes(view, view.me.id), [view]);
  if (!learned) return null;
  const { place, minutes } = learned;
  return (
    <Banner
      icon="stopwatch-outline"
      message={`${place.name}: This takes about ${minutes} min. Use ${minutes}?`}
      action={{
        label: `Use ${minutes}`,
        onPress: () =>
          void save(answerLearnedTime(learned, true), {
            undoMessage: `${place.name} now takes ${minutes} min`,
          }),
      }}
      onDismiss={() => void save(answerLearnedTime(learned, false))}
    />
  );
}
