import { familyDay, hoursWorthShowing } from '@family-calendar/shared/family';
import { TestHousehold, TODAY } from '../../../../../shared/src/schedule/__tests__/household';
import { axisAcross } from '../axis';
import { headlineOf, wordsOfOuting } from '../familyWords';
import { layOutTrack } from '../trackLayout';

jest.mock('../../../platform/locale', () => ({
  deviceDateFormat: (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat('en-GB', options),
}));

function rowOf(home: TestHousehold, memberId: string, time: string) {
  const view = { ...home.view, me: home.view.rows.get('member', 'ana')! };
  const now = home.at(time);
  const days = familyDay(view, view.me, TODAY, now);
  const day = days.find(({ member }) => member.id === memberId)!;
  const axis = axisAcross(home.zone, hoursWorthShowing(home.zone, TODAY, days, now), 260);
  return {
    lines: Object.values(headlineOf(view, day, now)),
    covers: [...day.covers.values()].map((cover) => wordsOfOuting(view, cover)),
    track: layOutTrack(day, axis, now),
  };
}

function schoolDay() {
  const home = new TestHousehold().place('School', 10);
  for (const memberId of ['kit', 'liv']) {
    const school = home.event('08:45', '15:15', { memberId, title: 'School', location: 'School' });
    home.duty(school, 'take', 'ben');
    home.duty(school, 'collect', 'ana');
  }
  return home;
}

test.each([
  ['kit', '10:00', 'At School until 15:15', 'You collect'],
  ['kit', '15:15', 'Free for the rest of the day', null],
  ['ana', '10:00', 'Free until 15:05', 'Next: 15:15 Collect Kit and Liv from School'],
  ['ben', '08:35', 'On the way to School until 08:40', 'Next: 08:40 Take Kit and Liv to School'],
  ['ben', '08:50', 'On the way home until 08:55', null],
  ['ben', '05-09T12:00', '08:40 Take Kit and Liv to School', null],
  ['liv', '05-09T12:00', '08:45 School', 'Ben takes · You collect'],
])('the row of %s at %s says "%s"', (memberId, time, ...lines) => {
  expect(rowOf(schoolDay(), memberId, time).lines).toEqual(lines);
});

test('a place is named by its first line, and an end on another day by that day', () => {
  const home = new TestHousehold();
  home.event('20:00', '05-11T06:00', { location: 'City Hospital, 1 Long Road' });
  expect(rowOf(home, 'ana', '21:00').lines[0]).toBe('At City Hospital until tomorrow 06:00');
});

test('every kind of cover has its words', () => {
  const home = new TestHousehold();
  const outing = (hour: number, attendeeIds: string[] = []) =>
    home.event(`${hour}:00`, `${hour}:30`, { memberId: 'kit', location: 'Pool', attendeeIds });
  outing(10);
  home.duty(outing(12), 'take', 'ben', { state: 'asked' });
  home.duty(outing(14), 'stay', 'ana');
  const helped = outing(16);
  home.duty(helped, 'take', null, { cover: 'helper', helperName: 'Gran' });
  home.duty(helped, 'collect', null, { cover: 'alone' });
  outing(18, ['ben']);
  expect(rowOf(home, 'kit', '07:00').covers).toEqual([
    'Nobody taking or collecting yet',
    'Ben is asked to take · Nobody collecting yet',
    'You stay',
    'Gran takes · Comes home alone',
    'With an adult',
  ]);
});

test('only a real overlap makes a lane, and what is past three lanes is counted', () => {
  const home = new TestHousehold();
  home.event('09:00', '09:05');
  home.event('09:05', '09:10');
  expect(rowOf(home, 'ana', '07:00').track).toMatchObject({ lanes: 1, leftOut: 0 });
  for (let count = 0; count < 5; count++) home.event('12:00', '13:00');
  expect(rowOf(home, 'ana', '07:00').track).toMatchObject({ lanes: 3, leftOut: 2 });
});

test('a school run is one mark, and of two crowded bars the coming one is named', () => {
  const home = schoolDay();
  home.event('09:00', '09:30', { title: 'Past' });
  home.event('10:00', '10:30', { title: 'Coming' });
  const { handovers, captions } = rowOf(home, 'ana', '09:45').track;
  expect(handovers.map(({ items }) => items.length)).toEqual([2]);
  expect(captions.map(({ item }) => item.title)).toEqual(['Coming']);
});
