import { readFile } from 'node:fs/promises';
import { readCalendarFile } from '@family-calendar/shared/calendar/ics';
import { EMPTY_DRAFT, readRequests } from '@family-calendar/shared/language';
import { rowWithDefaults, spanOfTiming } from '@family-calendar/shared/model';
import type { HouseholdView } from '@family-calendar/shared/rows';
import { agendaOf, drainOf, gapsIn } from '@family-calendar/shared/schedule';
import { findSlots } from '@family-calendar/shared/slots';
import { spanOfDates, writeWallTime, type Instant, type Span, type Zone } from '@family-calendar/shared/time';
import * as z from 'zod';
import { scenarioFormat, type Ask } from './format';
import { householdOf, knownMember, readInstant } from './household';

function written(zone: Zone, spans: readonly Span[]): string[][] {
  return spans.map(({ start, end }) => [writeWallTime(zone, start), writeWallTime(zone, end)]);
}

function slotsAnswer(view: HouseholdView, now: Instant, ask: Ask<'slots'>): object {
  const { minutes, member, location, dueTime, ...rest } = ask;
  const task = rowWithDefaults('task', 'task', {
    ...rest,
    title: 'Task',
    memberId: member,
    estimateMin: minutes,
    location: location ?? null,
    dueTime: dueTime ?? null,
    createdAt: now,
  });
  return { slots: written(view.zone, findSlots(view, task, now)) };
}

function dayAnswer(view: HouseholdView, { date, member }: Ask<'day'>): object {
  const day = spanOfDates(view.zone, date);
  const { trips, buffers } = agendaOf(view, member, day);
  const startingThatDay = (spans: Span[]): string[][] =>
    written(
      view.zone,
      spans.filter(({ start }) => start >= day.start),
    );
  const { drain, drained } = drainOf(view, member, date);
  return { travel: startingThatDay(trips), buffers: startingThatDay(buffers), drain, drained };
}

function gapsAnswer(view: HouseholdView, { date }: Ask<'gaps'>): object {
  const gaps = gapsIn(view, spanOfDates(view.zone, date)).map((gap) => ({
    kind: gap.kind,
    member: gap.memberId,
    at: writeWallTime(view.zone, gap.at),
    ...(gap.kind === 'short' && { minutes: gap.trip.shortMin }),
  }));
  return { gaps };
}

function parseAnswer({ rows, zone, household }: HouseholdView, now: Instant, { text }: Ask<'parse'>): object {
  // The members have ids here and no names, so "my partner" in a request stays a part of its title.
  const context = {
    now,
    zone,
    country: household.country,
    members: [],
    places: rows.all('place'),
    itemTitles: [],
  };
  const [draft = EMPTY_DRAFT] = readRequests(text, context);
  const period = draft.limits.find((limit) => limit.kind === 'period');
  const from = draft.limits.find((limit) => limit.kind === 'startAt')?.at ?? period?.from;
  return {
    title: draft.title || null,
    deadline: draft.dueImplied ? null : draft.deadline,
    minutes: draft.estimateMin,
    energy: draft.energy,
    location: draft.location,
    from: from === undefined ? null : writeWallTime(zone, from),
    to: period ? writeWallTime(zone, period.to) : null,
  };
}

async function calendarAnswer({ zone }: HouseholdView, { file, from, to }: Ask<'calendar'>): Promise<object> {
  const range = { start: readInstant(zone, from), end: readInstant(zone, to) };
  const { occurrences } = await readCalendarFile(await readFile(file, 'utf8'), { zone, range });
  const starts = occurrences.flatMap(({ timing }) => {
    const span = spanOfTiming(zone, timing);
    if (span === null || span.start < range.start || span.start >= range.end) return [];
    return [timing.startDate ?? writeWallTime(zone, span.start)];
  });
  return { starts: starts.sort() };
}

async function answerTo(input: unknown): Promise<object> {
  const scenario = scenarioFormat.parse(input);
  const { view, now } = householdOf(scenario);
  const { slots, day, gaps, parse, calendar } = scenario.ask;
  knownMember(scenario, (slots ?? day)?.member ?? 'me');
  if (slots) return slotsAnswer(view, now, slots);
  if (day) return dayAnswer(view, day);
  if (gaps) return gapsAnswer(view, gaps);
  if (parse) return parseAnswer(view, now, parse);
  if (calendar) return calendarAnswer(view, calendar);
  throw new Error('Ask one of: slots, day, gaps, parse, calendar.');
}

/** A line that cannot be answered gives `{error}`, so that answers stay in step with the lines. */
export async function answerLine(line: string): Promise<object> {
  try {
    return await answerTo(JSON.parse(line));
  } catch (error) {
    if (error instanceof z.ZodError) return { error: z.prettifyError(error) };
    return { error: error instanceof Error ? error.message : String(error) };
  }
}
