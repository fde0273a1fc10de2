import { EVERY_DATE } from '@family-calendar/shared/model';
import {
  canRemember,
  formOfTrip,
  tripEdits,
  tripForm,
  tripWith,
  type TripForm,
} from '@family-calendar/shared/places';
import { commitmentOf, type Item, type Stop } from '@family-calendar/shared/schedule';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  AppText,
  Banner,
  FormChoice,
  FormNumber,
  FormSegments,
  FormToggle,
  Page,
  RowGroup,
  SegmentsRow,
  useFormHeader,
  type Option,
} from '../../components';
import { newId, useHousehold, useSave } from '../../hooks';
import { formatTime } from '../../lib/format';
import { ItemGone } from '../item/ItemGone';
import { useItem } from '../item/useItem';
import type { ScreenProps } from '../routeTypes';
import {
  MODES,
  MODE_OPTIONS,
  TRAVEL_PRESETS,
  wordsOfLength,
  wordsOfOrigin,
  wordsOfShortage,
} from '../travel/travelWords';

const ROUTES: Option<TripForm['route']>[] = [
  { value: 'auto', label: 'Automatic', subtitle: 'Home between stops when there is half an hour to spare' },
  { value: 'direct', label: 'Go direct', subtitle: 'Straight from the stop before' },
  { value: 'homeFirst', label: 'Go home first' },
  { value: 'none', label: 'No trip' },
];
const SCOPES: Option<TripForm['scope']>[] = [
  { value: 'this', label: 'This date' },
  { value: 'all', label: 'Every date' },
];

function Editor({ item, stop }: { item: Item; stop: Stop }): ReactElement {
  const view = useHousehold();
  const save = useSave();
  const [opened] = useState(() => formOfTrip(view, item, stop, commitmentOf(view, item)?.tripThere ?? null));
  const { control, handleSubmit, setValue, formState } = useForm<TripForm>({
    resolver: zodResolver(tripForm),
    defaultValues: opened,
  });
  const [mode, route, minutes] = useWatch({ control, name: ['mode', 'route', 'minutes'] });
  const trip = useMemo(() => tripWith(view, item, { mode, route, minutes: null }), [view, item, mode, route]);
  const outcome = useMemo(() => {
    const choices = tripForm.safeParse({ ...opened, mode, route, minutes }).data;
    return choices && tripWith(view, item, choices);
  }, [view, item, opened, mode, route, minutes]);

  async function submit(values: TripForm): Promise<void> {
    if (await save(tripEdits(view, item, values, trip, newId), { undoMessage: 'Trip changed' })) close();
  }

  function chooseMode(next: TripForm['mode']): void {
    setValue('mode', next, { shouldDirty: true });
    // Each way has its own minutes.
    setValue('minutes', next === opened.mode ? opened.minutes : null, { shouldDirty: true });
  }

  const { close } = useFormHeader({
    dirty: formState.isDirty,
    onSave: () => handleSubmit(submit)(),
  });
  return (
    <Page>
      <AppText variant="heading">
        {trip
          ? `${wordsOfOrigin(trip.from)} to ${stop.name ?? item.title}`
          : `No trip to ${stop.name ?? item.title}`}
      </AppText>
      {trip && (
        <Banner
          icon={MODES[mode].icon}
          tone={outcome?.shortMin ? 'warning' : 'accent'}
          title={`Leave by ${outcome ? formatTime(view.zone, outcome.start) : '…'}`}
          message={
            outcome?.shortMin
              ? wordsOfShortage(outcome)
              : `To be there at ${formatTime(view.zone, item.start)}`
          }
        />
      )}
      {view.isPro && (
        <RowGroup>
          <SegmentsRow label="How you go" options={MODE_OPTIONS} value={mode} onChange={chooseMode} />
          <FormChoice control={control} name="route" label="Route" options={ROUTES} />
        </RowGroup>
      )}
      <RowGroup note={trip ? `Left blank, it is ${wordsOfLength(trip)}.` : undefined}>
        <FormNumber control={control} name="minutes" label="Minutes" unit="min" presets={TRAVEL_PRESETS} />
        {view.isPro && minutes !== null && trip && canRemember(trip) && (
          <FormToggle
            control={control}
            name="remember"
            label="Remember for this trip"
            subtitle="Every event there will use these minutes."
          />
        )}
      </RowGroup>
      {item.ref.occurrenceKey !== EVERY_DATE && (
        <RowGroup>
          <FormSegments control={control} name="scope" label="Change it for" options={SCOPES} />
        </RowGroup>
      )}
    </Page>
  );
}

export function TripEditorScreen({ route }: ScreenProps<'TripEditor'>): ReactElement {
  const item = useItem(route.params);
  return item?.stop ? <Editor item={item} stop={item.stop} /> : <ItemGone />;
}
