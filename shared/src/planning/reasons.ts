import type { Agenda, Commitment } from '../schedule';
import type { Slot } from '../slots';
import type { Task } from '../tasks';
import { HOUR, MINUTE, dateAt, daysFromTo, overlaps, wallMinutesAt, type Span } from '../time';
import { DAY_PARTS } from './limitWords';
import { capitalised, destination, named, whose, type Wording } from './wording';

/** A slot, with what is true of the day once the task is in it. */
export interface SlotInDay {
  slot: Slot;
  day: Span;
  agenda: Agenda;
  /** The first valid time for the task. */
  earliest: Slot;
}

const WORTH_NAMING_AFTER = HOUR;
const WORTH_NAMING_BEFORE = 3 * HOUR;
const FIRST = 'the first time that fits';

type Clause = string | false | null | undefined;

/** The facts that lifted the slot's score or its place in the order. */
function merits({ slot, earliest }: SlotInDay, words: Wording): Clause[] {
  const { wantedStart, nearVisit, peak } = slot.facts;
  const offBy = wantedStart === null ? null : (slot.start - wantedStart) / MINUTE;
  return [
    offBy === 0 && 'the time you asked for',
    offBy !== null &&
      offBy !== 0 &&
      `${words.duration(Math.abs(offBy))} ${offBy > 0 ? 'after' : 'before'} the time you asked for`,
    peak && `${whose(words)} peak hours`,
    nearVisit && `at the same place as ${destination(nearVisit)}`,
    slot.start === earliest.start && offBy === null && FIRST,
  ];
}

function beforeNext(slot: Slot, next: Commitment, words: Wording): string {
  const room = words.duration((next.start - slot.end) / MINUTE);
  const leaving = words.name === null ? 'you leave' : `${words.name} leaves`;
  return next.leaveBy === null
    ? `done ${room} before ${named(next.item)}`
    : `done ${room} before ${leaving} for ${destination(next.item)}`;
}

function afterPrevious(slot: Slot, previous: Commitment, words: Wording): string {
  const room = words.duration((slot.start - previous.end) / MINUTE);
  return previous.tripHome
    ? `starts ${room} after getting home from ${destination(previous.item)}`
    : `starts ${room} after ${named(previous.item)}`;
}

/** How the slot sits in its day, the most useful first. */
function surroundings(task: Task, { slot, day, agenda, earliest }: SlotInDay, words: Wording): Clause[] {
  const others = agenda.commitments.filter(({ item }) => item.task?.id !== task.id);
  const next = others.find(({ start }) => start >= slot.end);
  const previous = others.filter(({ end }) => end <= slot.start).sort((a, b) => b.end - a.end)[0];
  const wait = agenda.waits.find((one) => overlaps(one, slot));
  const spareDays = daysFromTo(dateAt(words.zone, slot.end), task.deadline);
  const isNextClose =
    next !== undefined && next.start > slot.end && next.start - slot.end <= WORTH_NAMING_BEFORE;
  const sparesADay = earliest.facts.drained && !slot.facts.drained;
  return [
    sparesADay && `keeps ${words.day(dateAt(words.zone, earliest.start))} light`,
    wait && `uses the wait before ${destination(wait.next)}`,
    isNextClose && beforeNext(slot, next, words),
    previous &&
      previous.end < slot.start &&
      slot.start - previous.end <= WORTH_NAMING_AFTER &&
      afterPrevious(slot, previous, words),
    others.length === 0 && 'nothing else is on that day',
    others.length > 0 && !next && 'nothing else follows that day',
    !slot.facts.low && `clear of ${whose(words)} low hours`,
    spareDays > 0 && (spareDays === 1 ? 'the day before it is due' : `${spareDays} days before it is due`),
    slot.end < day.end &&
      wallMinutesAt(words.zone, slot.end) <= DAY_PARTS.morning.end &&
      'out of the way by midday',
    next && !isNextClose && next.start > slot.end && beforeNext(slot, next, words),
    others.length === 0 && 'there is room to run over',
  ];
}

/** What counted against the slot. It is always said. */
export function drawbacks({ facts }: Slot, words: Wording): string[] {
  return said([
    facts.low && `in ${whose(words)} low hours`,
    facts.drained && 'on a drained day',
    facts.outsideWindow && `outside ${whose(words)} usual hours`,
  ]);
}

function said(clauses: readonly Clause[]): string[] {
  return clauses.filter((clause) => typeof clause === 'string');
}

/** One line for each slot. Merits are repeated wherever they hold; the rest is told once if it can be. */
export function reasonsFor(task: Task, slots: readonly SlotInDay[], words: Wording): string[] {
  const told = new Set<string>();
  return slots.map((one) => {
    const lead = said(merits(one, words)).slice(0, 2);
    const rest = said(surroundings(task, one, words));
    const freshFirst = [
      ...rest.filter((clause) => !told.has(clause)),
      ...rest.filter((clause) => told.has(clause)),
    ];
    // "First" says little beside a stronger merit, when there is something to say about the day.
    if (lead[1] === FIRST && rest.length > 0) lead.pop();
    const clauses = [...lead, ...freshFirst].slice(0, 2);
    clauses.forEach((clause) => told.add(clause));
    const against = drawbacks(one.slot, words).join(' and ');
    const line = capitalised(clauses.join(', and ') || 'a free time');
    return against ? `${line}. It is ${against}.` : `${line}.`;
  });
}
