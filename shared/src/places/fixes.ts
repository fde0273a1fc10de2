import { looksAfter } from '../access';
import { tripMode, type Row, type RowEdit, type TripMode } from '../model';
import { freshTime } from '../planning';
import { withEdits, type HouseholdView } from '../rows';
import { agendaOf, newlyShort, savedMinutes, widened, type Item, type Trip } from '../schedule';
import { DAY, MINUTE, type Instant } from '../time';
import { choiceEdit } from './tripForm';

/** One tap that gives a short trip the time it needs, for this date alone. */
export type TripFix = { edits: RowEdit[]; item: Item } & (
  | { kind: 'leaveEarly'; minutes: number; at: Instant }
  | { kind: 'moveTask'; at: Instant }
  | { kind: 'goDirect' }
  | { kind: 'changeMode'; mode: TripMode }
);

function leaveEarly({ rows }: HouseholdView, before: Item, shortMin: number): TripFix[] {
  const at = before.leavesAt - shortMin * MINUTE;
  const isHandover = before.kind === 'duty' && before.duty.kind !== 'stay';
  if (isHandover || at <= before.start) return [];
  const minutes = Math.ceil((before.end - at) / MINUTE);
  return [
    {
      kind: 'leaveEarly',
      item: before,
      minutes,
      at,
      edits: [choiceEdit(rows, before.ref, { leaveEarlyMin: minutes })],
    },
  ];
}

function moveTask(view: HouseholdView, item: Item, now: Instant): TripFix[] {
  const fresh = item.kind === 'task' && !item.done ? freshTime(view, item.task, now) : null;
  return fresh?.deadline === null
    ? [{ kind: 'moveTask', item, at: fresh.time.start, edits: fresh.edits }]
    : [];
}

function otherWays({ rows }: HouseholdView, { item, to }: Trip): TripFix[] {
  if (to === null) return [];
  const modes = tripMode.options.filter(
    (mode) => mode !== to.mode && to.place && savedMinutes(to.place, mode) !== null,
  );
  return [
    { kind: 'goDirect', item, edits: [choiceEdit(rows, item.ref, { route: 'direct' })] },
    ...modes.map((mode): TripFix => ({
      kind: 'changeMode',
      item,
      mode,
      edits: [choiceEdit(rows, item.ref, { mode, minutes: null })],
    })),
  ];
}

/** The fixes that `me` may make. Each has been tried: it mends this trip, and makes no other one short. */
export function fixesFor(view: HouseholdView, me: Row<'member'>, trip: Trip, now: Instant): TripFix[] {
  const { squeeze, item, shortMin, leg } = trip;
  const { memberId } = item.ref;
  if (squeeze === null || squeeze.after.start <= now || !looksAfter(view.rows, me, memberId)) return [];
  const tripsAfter = (edits: RowEdit[]): Trip[] =>
    agendaOf({ ...view, rows: withEdits(view.rows, edits) }, memberId, widened(trip, DAY)).trips;
  const others = tripsAfter([]).filter((one) => one.item.id !== item.id || one.leg !== leg);
  return [
    ...leaveEarly(view, squeeze.before, shortMin),
    ...[squeeze.before, squeeze.after].flatMap((one) => moveTask(view, one, now)),
    ...otherWays(view, trip),
  ].filter(({ edits }) => newlyShort(tripsAfter(edits), others).length === 0);
}
