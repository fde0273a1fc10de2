import { drainScore, energy, estimateMinutes, localDate, travelMinutes } from '@family-calendar/shared/model';
import { isKnownZone, readWallMinutes } from '@family-calendar/shared/time';
import * as z from 'zod';

const CLOCK = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;
const clock = z.string().regex(CLOCK, 'Write a time as 09:00.').transform(readWallMinutes);
const hours = z.tuple([clock, clock]).transform(([start, end]) => ({ start, end }));
const wallTime = z
  .string()
  .refine(
    (text) =>
      localDate.safeParse(text.slice(0, 10)).success && text[10] === 'T' && CLOCK.test(text.slice(11)),
    'Write a time as 2027-03-02T09:00.',
  );
const dateOrTime = z.union(
  [localDate, wallTime],
  'Write a date as 2027-03-02, or a time as 2027-03-02T09:00.',
);
const member = z.string().default('me');
const flag = z.boolean().default(false);

const profile = z.object({
  window: hours.nullish(),
  peak: hours.nullish(),
  low: hours.nullish(),
  bufferMin: z.int().min(0).nullish(),
  drainThreshold: z.int().min(1).nullish(),
});

const event = z.object({
  start: dateOrTime,
  end: dateOrTime,
  member,
  drain: drainScore.default(0),
  context: flag,
  busy: flag,
  location: z.string().nullish(),
  travelMin: travelMinutes.nullish(),
  repeat: z.string().nullish(),
  take: z.string().nullish(),
  collect: z.string().nullish(),
  stay: z.string().nullish(),
});

const ask = z.object({
  slots: z
    .object({
      minutes: estimateMinutes,
      deadline: localDate,
      energy: energy.default('medium'),
      errand: flag,
      anywhere: flag,
      location: z.string().nullish(),
      dueTime: clock.nullish(),
      member,
    })
    .optional(),
  day: z.object({ date: localDate, member }).optional(),
  gaps: z.object({ date: localDate }).optional(),
  parse: z.object({ text: z.string() }).optional(),
  calendar: z.object({ file: z.string(), from: dateOrTime, to: dateOrTime }).optional(),
});

/** One line of input. Every time in it is a wall time in `zone`. */
export const scenarioFormat = z.object({
  zone: z.string().refine(isKnownZone, 'That is not a known time zone.').default('Europe/London'),
  country: z.string().default('GB'),
  now: wallTime.default('2027-03-02T07:00'),
  members: z.record(z.string(), profile).default({}),
  places: z.record(z.string(), travelMinutes).default({}),
  routes: z.array(z.tuple([z.string(), z.string(), travelMinutes])).default([]),
  events: z.array(event).default([]),
  ask,
});

export type Scenario = z.output<typeof scenarioFormat>;
export type Ask<Name extends keyof Scenario['ask']> = NonNullable<Scenario['ask'][Name]>;
