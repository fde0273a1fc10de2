import fc from 'fast-check';
import type { DutyKind, Row } from '../../model';
import { TestHousehold } from '../../schedule/__tests__/household';
import { DAY, MINUTE, instantOn, shiftDate } from '../../time';

/** Each starts two days before that zone's clocks change, or in an ordinary week. */
const WEEKS = [
  ['Europe/London', '2027-03-26'],
  ['Europe/London', '2027-10-29'],
  ['America/New_York', '2027-03-12'],
  ['America/Santiago', '2027-09-03'],
  ['Australia/Lord_Howe', '2027-04-02'],
  ['Asia/Kathmandu', '2027-06-07'],
] as const;

const fives = (least: number, most: number) =>
  fc.integer({ min: least / 5, max: most / 5 }).map((n) => n * 5);
const hours = (...choices: [number, number][]) =>
  fc.constantFrom(...choices.map(([start, end]) => ({ start: start * 60, end: end * 60 })));
const location = fc.constantFrom(null, null, null, 'Pool', 'Park', 'Shop', 'Far', 'Home');
const adult = fc.constantFrom('ana', 'ana', 'ben', null);

const event = fc.record({
  day: fc.integer({ min: 0, max: 2 }),
  minute: fc.oneof(fives(420, 1200), fives(420, 1200), fc.integer({ min: 0, max: 1439 })),
  length: fc.oneof(fives(15, 120), fives(15, 120), fc.integer({ min: 1, max: 700 })),
  memberId: fc.constantFrom('ana', 'ana', 'ana', 'ben', 'kit', 'liv'),
  kind: fc.constantFrom('timed', 'timed', 'timed', 'timed', 'timed', 'timed', 'daily', 'context', 'allDay'),
  location,
  travelMin: fc.constantFrom(null, null, null, 0, 12, 45),
  drainScore: fc.integer({ min: 0, max: 3 }),
  take: adult,
  collect: adult,
  stay: fc.constantFrom(null, null, null, 'ana'),
});

export const randomWeek = fc.record({
  week: fc.constantFrom(...WEEKS),
  nowMinute: fc.integer({ min: 0, max: 1100 }),
  isPro: fc.constantFrom(true, true, true, false),
  window: hours([8, 20], [8, 20], [9, 12], [7.25, 17.5], [21, 2], [0, 24]),
  peak: hours([9, 12], [10, 10.5], [17, 21], [22, 1]),
  low: hours([14, 16], [8, 10], [23, 6]),
  bufferMin: fc.constantFrom(0, 5, 15, 15, 22, 60),
  drainThreshold: fc.integer({ min: 1, max: 10 }),
  pairMin: fives(0, 60),
  events: fc.array(event, { maxLength: 14, size: 'max' }),
  task: fc.record({
    days: fc.integer({ min: 0, max: 3 }),
    dueTime: fc.constantFrom(null, null, 360, 1000, 1440),
    estimateMin: fc.constantFrom(5, 20, 30, 47, 60, 90, 240),
    energy: fc.constantFrom('low', 'medium', 'high'),
    errand: fc.boolean(),
    anywhere: fc.boolean(),
    location,
  }),
});
export type RandomWeek = typeof randomWeek extends fc.Arbitrary<infer Week> ? Week : never;

export function householdFor(plan: RandomWeek): { home: TestHousehold; task: Row<'task'>; now: number } {
  const [timeZone, firstDate] = plan.week;
  const { window, peak, low, bufferMin, drainThreshold } = plan;
  const home = new TestHousehold({ timeZone, isPro: plan.isPro });
  home.place('Pool', 20).place('Park', 10).place('Far', 70).pair('Pool', 'Park', plan.pairMin);
  home.profile(
    {
      peakStart: peak.start,
      peakEnd: peak.end,
      lowStart: low.start,
      lowEnd: low.end,
      bufferMin,
      drainThreshold,
    },
    [window.start / 60, window.end / 60],
  );
  for (const { day, minute, length, kind, take, collect, stay, ...fields } of plan.events) {
    const date = shiftDate(firstDate, day);
    const start = instantOn(home.zone, date, minute);
    const row =
      kind === 'allDay'
        ? home.allDay(date, shiftDate(date, 1), { ...fields, busy: length % 2 === 0 })
        : home.eventIn(
            { start, end: start + length * MINUTE },
            {
              ...fields,
              context: kind === 'context',
              repeat: kind === 'daily' ? 'FREQ=DAILY;COUNT=3' : null,
            },
          );
    for (const [duty, holder] of Object.entries(stay ? { stay } : { take, collect })) {
      if (holder) home.duty(row, duty as DutyKind, holder);
    }
  }
  const { days, ...fields } = plan.task;
  const task = home.task({ ...fields, deadline: shiftDate(firstDate, days) });
  return { home, task, now: instantOn(home.zone, firstDate, plan.nowMinute) };
}

export function wholeWeek(now: number) {
  return { start: now - 3 * DAY, end: now + 9 * DAY };
}
