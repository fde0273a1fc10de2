import fc from 'fast-check';
import { rowWithDefaults } from '@family-calendar/shared/model';
import { listedRows, viewOf } from '@family-calendar/shared/rows';
import { agendaOf } from '@family-calendar/shared/schedule';
import { readWallTime, spanOfDates, zoneNamed } from '@family-calendar/shared/time';
import { elapsedScale, hourMarksOf, layOutAgenda, shareWidth, wallScale } from '..';

const zone = zoneNamed('America/New_York');
const at = (wallTime) => readWallTime(zone, wallTime);
const dayScale = (date) => elapsedScale(spanOfDates(zone, date), 60);

function drawn(scale, ...events) {
  const rows = listedRows({
    household: [
      rowWithDefaults('household', 'h', { name: 'Test', timeZone: zone.name, country: 'US', createdAt: 0 }),
    ],
    member: [
      rowWithDefaults('member', 'me', {
        displayName: 'Me',
        colour: '#1976D2',
        role: 'organiser',
        createdAt: 0,
      }),
    ],
    event: events.map(([title, start, end, more]) =>
      rowWithDefaults('event', title, { memberId: 'me', title, start: at(start), end: at(end), ...more }),
    ),
  });
  const { pieces } = layOutAgenda(agendaOf(viewOf(rows, 0), 'me', scale.span), scale);
  return pieces.map(({ item, trip, top, height }) => [
    trip ? 'trip' : item.title,
    Math.round(top),
    Math.round(height),
  ]);
}

test('no two pieces ever cover each other, and none leaves the column', () => {
  const extents = fc.array(fc.record({ top: fc.nat(300), height: fc.integer({ min: 1, max: 90 }) }), {
    maxLength: 25,
  });
  const cross = (from, size, otherFrom, otherSize) =>
    from + 1e-9 < otherFrom + otherSize && otherFrom + 1e-9 < from + size;
  fc.assert(
    fc.property(extents, (pieces) => {
      const placed = shareWidth(pieces);
      const covers = (a, b) =>
        a !== b && cross(a.top, a.height, b.top, b.height) && cross(a.left, a.width, b.left, b.width);
      expect(placed).toHaveLength(pieces.length);
      expect(
        placed.filter((a) => placed.some((b) => covers(a, b)) || a.width <= 0 || a.left + a.width > 1 + 1e-9),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('overlapping pieces share the width, and touching ones do not', () => {
  const placed = shareWidth([0, 30, 90].map((top) => ({ top, height: 60 })));
  expect(placed.map(({ left, width }) => [left, width])).toEqual([
    [0, 0.5],
    [0.5, 0.5],
    [0, 1],
  ]);
});

test('a trip is true to length, and a short item is tall enough to press', () => {
  expect(
    drawn(dayScale('2027-03-02'), [
      'Post',
      '2027-03-02T10:00',
      '2027-03-02T10:05',
      { location: 'Town', travelMin: 7 },
    ]),
  ).toEqual([
    ['trip', 593, 7],
    ['Post', 600, 25],
  ]);
});

test('an event past midnight is on both days, and one that ends at midnight is on one', () => {
  const events = [
    ['Shift', '2027-03-02T22:00', '2027-03-03T06:00'],
    ['Film', '2027-03-02T23:00', '2027-03-03T00:00'],
  ];
  expect(drawn(dayScale('2027-03-02'), ...events)).toEqual([
    ['Shift', 1320, 120],
    ['Film', 1380, 60],
  ]);
  expect(drawn(dayScale('2027-03-03'), ...events)).toEqual([['Shift', 0, 360]]);
});

test('the day of a clock change skips or repeats an hour', () => {
  const hours = (date) => hourMarksOf(zone, dayScale(date)).map(({ minutes }) => minutes / 60);
  expect(hours('2027-03-14').slice(0, 4)).toEqual([0, 1, 3, 4]);
  expect(hours('2027-11-07').slice(0, 4)).toEqual([0, 1, 1, 2]);
  expect([dayScale('2027-03-14').height, dayScale('2027-11-07').height]).toEqual([23 * 60, 25 * 60]);
});

test('in a week, nine o’clock is level on every day', () => {
  for (const date of ['2027-03-13', '2027-03-14', '2027-11-07']) {
    const scale = wallScale(zone, date, 60);
    expect(drawn(scale, ['Run', `${date}T09:00`, `${date}T10:00`])).toEqual([['Run', 540, 60]]);
    expect(scale.instantAt(540)).toBe(at(`${date}T09:00`));
  }
});
