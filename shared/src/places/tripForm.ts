import * as z from 'zod';
import { changeOccurrence } from '../events';
import {
  ENTITIES,
  EVERY_DATE,
  deletionOf,
  itemIdOf,
  travelMinutes,
  tripMode,
  type ItemRef,
  type Row,
  type RowEdit,
  type RowFields,
} from '../model';
import { withEdits, type HouseholdRows, type HouseholdView } from '../rows';
import { commitmentOf, itemOf, savedMinutes, type Item, type Stop, type Trip } from '../schedule';
import { newPlace, pairEdits, rememberMinutes, withoutParking } from './savedPlaces';

export const tripForm = z.object({
  /** Null leaves it to the place. */
  minutes: travelMinutes.nullable(),
  mode: tripMode,
  route: ENTITIES.tripChoice.fields.route.unwrap().unwrap(),
  scope: z.enum(['this', 'all']),
  /** Keep the minutes for every such trip, and not for this item alone. */
  remember: z.boolean(),
});
export type TripForm = z.infer<typeof tripForm>;

const NO_CHOICE = { minutes: null, mode: null, route: null };

function choiceOf(rows: HouseholdRows, ref: ItemRef): Row<'tripChoice'> | undefined {
  return rows.get('tripChoice', itemIdOf(ref));
}

function seriesOf(ref: ItemRef): ItemRef {
  return { ...ref, occurrenceKey: EVERY_DATE };
}

/** Changes some of a member's choices for one item, and keeps the rest. */
export function choiceEdit(rows: HouseholdRows, ref: ItemRef, fields: RowFields<'tripChoice'>): RowEdit {
  const blank = !choiceOf(rows, ref) && { ...ref, ...NO_CHOICE, leaveEarlyMin: null, deleted: false };
  return { entity: 'tripChoice', id: itemIdOf(ref), fields: { ...blank, ...fields } };
}

export function formOfTrip(
  { rows, isPro }: HouseholdView,
  { ref }: Item,
  stop: Stop,
  trip: Trip | null,
): TripForm {
  const chosenMin = choiceOf(rows, ref)?.minutes ?? choiceOf(rows, seriesOf(ref))?.minutes ?? null;
  return {
    minutes: isPro ? chosenMin : stop.ownMin,
    mode: stop.mode,
    route: stop.route,
    scope: 'this',
    remember: isPro && Boolean(trip?.guess),
  };
}

/** A trip's minutes can be kept with its place, or with the pair of places that it joins. */
export function canRemember({ from, to }: Trip): boolean {
  return from === null ? Boolean(to?.name) : Boolean(from.place && to?.place);
}

function rememberEdits(rows: HouseholdRows, trip: Trip, minutes: number, newId: () => string): RowEdit[] {
  const { from, to, mode } = trip;
  if (!to?.name || !canRemember(trip)) return [];
  if (!to.place) return [newPlace(newId(), to.name, minutes, mode)];
  if (!from?.place) return [rememberMinutes(to.place, mode, minutes)];
  return pairEdits(rows, from.place.id, to.place.id, withoutParking(to.place, mode, minutes));
}

/** Without Pro the minutes are the item's own, and earlier choices make way for them. */
function plainEdits(rows: HouseholdRows, item: Item, { minutes: travelMin, scope }: TripForm): RowEdit[] {
  const refs =
    scope === 'all' || item.ref.occurrenceKey === EVERY_DATE ? [item.ref, seriesOf(item.ref)] : [item.ref];
  const cleared = refs
    .flatMap((ref) => choiceOf(rows, ref) ?? [])
    .map(({ id }) => deletionOf('tripChoice', id));
  if (item.kind === 'task') return [...cleared, { entity: 'task', id: item.task.id, fields: { travelMin } }];
  const { occurrence } = item;
  if (scope === 'this') return [...cleared, ...changeOccurrence(occurrence, { travelMin })];
  const thisDate =
    occurrence.travelMin === occurrence.event.travelMin
      ? []
      : changeOccurrence(occurrence, { travelMin: null });
  return [...cleared, ...thisDate, { entity: 'event', id: occurrence.event.id, fields: { travelMin } }];
}

/** `trip` is the one that the form's mode and route lead to, when its minutes may be remembered. */
export function tripEdits(
  { rows, isPro }: HouseholdView,
  item: Item,
  form: TripForm,
  trip: Trip | null,
  newId: () => string,
): RowEdit[] {
  if (!isPro) return plainEdits(rows, item, form);
  const { mode, route, scope } = form;
  const ref = scope === 'all' ? seriesOf(item.ref) : item.ref;
  const series = ref.occurrenceKey === EVERY_DATE ? undefined : choiceOf(rows, seriesOf(ref));
  const place = item.stop?.place ?? null;
  const usualMode = series?.mode ?? place?.mode ?? 'drive';
  const inheritsMinutes = (series?.minutes ?? (item.task ?? item.occurrence).travelMin) !== null;
  const remembered =
    form.remember && trip && form.minutes !== null ? rememberEdits(rows, trip, form.minutes, newId) : [];

  // Minutes that were set for driving must not stand for the walk.
  const modesMinutes = inheritsMinutes && mode !== usualMode && place ? savedMinutes(place, mode) : null;
  const minutes = remembered.length > 0 && !inheritsMinutes ? null : (form.minutes ?? modesMinutes);
  const chosen = {
    minutes,
    mode: mode === usualMode ? null : mode,
    route: route === (series?.route ?? 'auto') ? null : route,
  };
  const datesOwn =
    ref.occurrenceKey !== item.ref.occurrenceKey && choiceOf(rows, item.ref)
      ? [choiceEdit(rows, item.ref, NO_CHOICE)]
      : [];
  return [...remembered, choiceEdit(rows, ref, chosen), ...datesOwn];
}

/** The trip to an item by that mode and route. Null minutes are left to the place. */
export function tripWith(
  view: HouseholdView,
  item: Item,
  choices: Pick<TripForm, 'mode' | 'route' | 'minutes'>,
): Trip | null {
  const form: TripForm = { ...choices, scope: 'this', remember: false };
  const edited = {
    ...view,
    rows: withEdits(
      view.rows,
      tripEdits(view, item, form, null, () => ''),
    ),
  };
  const changed = itemOf(edited, item.ref);
  return changed && (commitmentOf(edited, changed)?.tripThere ?? null);
}
