import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { RowFields } from '../../model';
import { placeFor, stopLocation } from '..';
import { TODAY, TestHousehold } from './household';

const town = (isPro = true) => new TestHousehold({ isPro }).place('Gym', 25).place('Bank', 10);
const shortOf = (home: TestHousehold) =>
  home
    .agenda()
    .trips.flatMap(({ leg, shortMin, squeeze }) => (squeeze ? [[leg, shortMin, squeeze.availableMin]] : []));

function gymThenBank(start: string, home = town(), bank: RowFields<'event'> = {}) {
  const first = home.event('09:00', '10:00', { location: 'Gym' });
  return { home, first, second: home.event(start, '13:00', { location: 'Bank', ...bank }) };
}

test('blanks, links, meeting services and Home are no location', () => {
  const none = [
    '',
    ' \n',
    'HOME ',
    'Zoom',
    'zoom meeting',
    'Microsoft Teams Meeting',
    'MS Teams',
    'Google Meet',
    'Cisco Webex',
    'https://example.org/j/1?pwd=a,b',
    'meet.google.com/abc-defg',
    'www.example.org',
    'Zoom: https://example.org/1',
    'Join Zoom Meeting\nhttps://example.org/1\nMeeting ID: 123 456',
    'Teams (https://example.org/1)',
    'Home; Zoom',
  ];
  assert.deepEqual(none.filter(stopLocation), []);
});

test('an address stays, with or without a link beside it', () => {
  for (const address of [
    'Teams Sports Hall',
    'Zoom Climbing, 4 Mill Lane',
    'Home Depot',
    'Meeting Room 2',
    'St.Mary/Annex',
    '12',
    '東京駅',
  ]) {
    assert.equal(stopLocation(` ${address} `), address);
  }
  assert.equal(stopLocation('https://example.org/1; 4 Mill Lane, Leeds'), '4 Mill Lane, Leeds');
  assert.equal(stopLocation('Gym https://example.org/map'), 'Gym');
  assert.equal(stopLocation('Microsoft Teams Meeting; Room 4'), 'Room 4');
});

test("home minutes are the item's own, else its place's, else a guess of 15", () => {
  const tripsFor = (fields: RowFields<'event'>) => {
    const home = town().place('Unasked', null);
    home.event('12:00', '13:00', fields);
    return home
      .agenda()
      .trips.map(({ minutes, guess }) => `${minutes}${guess ? '?' : ''}`)
      .join();
  };
  assert.equal(tripsFor({ location: '  gYM ' }), '25,25');
  assert.equal(tripsFor({ location: 'Gym', travelMin: 40 }), '40,40');
  assert.equal(tripsFor({ location: 'Gym', travelMin: 0 }), '');
  assert.equal(tripsFor({ location: 'Vet' }), '15?,15?');
  assert.equal(tripsFor({ location: 'Unasked' }), '15?,15?');
  assert.equal(tripsFor({ location: '9 High St', placeId: 'Bank' }), '10,10');
  assert.equal(tripsFor({ location: 'Webex', travelMin: 20 }), '');
});

test('a place is found by name before alias, and twins resolve the same way in any order', () => {
  const home = town()
    .place('Pool', 5, { aliases: ['Baths', 'gym'] })
    .place('BANK', null);
  assert.deepEqual(
    ['baths', 'Gym', 'bank', 'Vet'].map((text) => placeFor(home.view.rows, text)?.id),
    ['Pool', 'Gym', 'Bank', undefined],
  );
});

test("another member's private place is passed over", () => {
  const home = town().place('Clinic', 50, { privateTo: 'ben' });
  home.event('12:00', '13:00', { location: 'Clinic', attendeeIds: ['ben'] });
  assert.deepEqual([home.trips('ana')[0], home.trips('ben')[0]], ['11:45 12:00', '11:10 12:00']);
  home
    .place('Ward', 40, { privateTo: 'ben', sharedWith: ['ana'] })
    .event('18:00', '19:00', { location: 'Ward' });
  assert.equal(home.trips('ana')[2], '17:20 18:00');
});

test('each mode has its own minutes, and parking is added to a drive that ends there', () => {
  const home = new TestHousehold().place('Gym', 10, { walkMin: 35, parkMin: 5 });
  const gym = home.event('12:00', '13:00', { location: 'Gym', repeat: 'FREQ=DAILY' });
  home.tripChoice(gym, { occurrenceKey: '2027-05-11', mode: 'walk' });
  assert.deepEqual(home.trips(), ['11:45 12:00', '13:00 13:10']);
  assert.deepEqual(home.trips('ana', '2027-05-11'), ['05-11T11:25 05-11T12:00', '05-11T13:00 05-11T13:35']);
});

test("a calendar's locations can need no travel, and one date can be elsewhere or nowhere", () => {
  const home = town();
  home.calendar('work', { noTravel: true });
  home.event('08:00', '09:00', { calendarId: 'work', location: 'Room 4' });
  const gym = home.event('12:00', '13:00', { location: 'Gym', travelMin: 40, repeat: 'FREQ=DAILY' });
  home.changeDate(gym, TODAY, { location: 'Bank' });
  home.changeDate(gym, '2027-05-11', { location: '' });
  assert.deepEqual([home.trips(), home.trips('ana', '2027-05-11')], [['11:50 12:00', '13:00 13:10'], []]);
});

test('stops are chained unless going home leaves half an hour there', () => {
  assert.deepEqual(gymThenBank('11:04').home.trips(), ['08:35 09:00', '10:54 11:04', '13:00 13:10']);
  assert.deepEqual(gymThenBank('11:05').home.trips(), [
    '08:35 09:00',
    '10:00 10:25',
    '10:55 11:05',
    '13:00 13:10',
  ]);
});

test("an onward trip takes the item's own minutes, else the pair's, else a guess", () => {
  const onward = ({ home }: { home: TestHousehold }) =>
    home
      .agenda()
      .trips.filter(({ leg }) => leg === 'onward')
      .map(({ minutes, guess }) => [minutes, guess]);
  assert.deepEqual(onward(gymThenBank('10:45', town().pair('Bank', 'Gym', 4), { travelMin: 7 })), [
    [7, false],
  ]);
  assert.deepEqual(onward(gymThenBank('10:45', town().pair('Bank', 'Gym', 4))), [[4, false]]);
  assert.deepEqual(onward(gymThenBank('10:45')), [[10, true]]);
  assert.deepEqual(onward(gymThenBank('10:45', town(), { location: 'gym', travelMin: 7 })), []);
});

test('the time between chained stops is a wait, unless an item at Home lies there', () => {
  const { home } = gymThenBank('11:00');
  home.event('10:30', '10:40');
  assert.deepEqual(home.showAll(home.agenda().waits), ['10:00 10:50']);
  home.event('10:40', '10:45', { location: 'Home' });
  assert.deepEqual([home.agenda().waits, home.trips().slice(1, 3)], [[], ['10:00 10:25', '10:50 11:00']]);
});

test('stops at one place that touch or overlap are one visit', () => {
  const home = town();
  for (const [start, end] of [
    ['09:00', '16:00'],
    ['10:00', '11:00'],
    ['16:00', '17:00'],
  ])
    home.event(start!, end!, { location: 'Gym' });
  assert.deepEqual(home.trips(), ['08:35 09:00', '17:00 17:25']);
});

test('after a stop inside a longer one, the way home is from the longer one', () => {
  const home = town();
  home.event('09:00', '17:00', { location: 'Gym' });
  home.event('12:00', '13:00', { location: 'Bank' });
  assert.deepEqual(home.trips(), ['08:35 09:00', '11:50 12:00', '17:00 17:25']);
  assert.deepEqual(shortOf(home), [['onward', 10, 0]]);
});

test('trips are elapsed time, across midnight and clock changes', () => {
  const home = town();
  home.event('05-11T00:05', '05-11T01:00', { location: 'Gym' });
  home.event('03-28T02:10', '03-28T03:00', { location: 'Gym' });
  assert.deepEqual(
    [home.trips()[0], home.trips('ana', '2027-03-28')[0]],
    ['23:40 05-11T00:05', '03-28T00:45 03-28T02:10'],
  );
});

test('a trip that cannot fit keeps its length and says how short it is', () => {
  const { home } = gymThenBank('10:05', town().pair('Gym', 'Bank', 30));
  home.event('08:00', '08:45');
  home.event('13:04', '14:00');
  assert.deepEqual(home.trips(), ['08:35 09:00', '09:35 10:05', '13:00 13:10']);
  assert.deepEqual(shortOf(home), [
    ['there', 10, 15],
    ['onward', 25, 5],
    ['home', 6, 4],
  ]);
});

test('leaving the earlier item sooner mends a short trip', () => {
  const { home, first } = gymThenBank('10:05', town().pair('Gym', 'Bank', 30));
  home.tripChoice(first, { leaveEarlyMin: 25 });
  assert.deepEqual(shortOf(home), []);
});

test('a trip can be sent direct, home first or dropped', () => {
  const chosen = (start: string, route: RowFields<'tripChoice'>['route']) => {
    const { home, second } = gymThenBank(start);
    home.tripChoice(second, { route });
    return home;
  };
  assert.deepEqual(chosen('12:00', 'direct').trips(), ['08:35 09:00', '11:50 12:00', '13:00 13:10']);
  assert.deepEqual(chosen('10:30', 'homeFirst').trips(), [
    '08:35 09:00',
    '10:00 10:25',
    '10:20 10:30',
    '13:00 13:10',
  ]);
  assert.deepEqual(shortOf(chosen('10:30', 'homeFirst')), [['there', 5, 5]]);
  assert.deepEqual(chosen('10:30', 'none').trips(), ['08:35 09:00', '10:00 10:25']);
});

test("a date's choice comes before the series', field by field, and never chains to yesterday", () => {
  const home = town();
  const gym = home.event('12:00', '13:00', { location: 'Gym', repeat: 'FREQ=DAILY' });
  home.tripChoice(gym, { minutes: 40, route: 'direct' });
  home.tripChoice(gym, { occurrenceKey: '2027-05-11', minutes: 5 });
  home.tripChoice(gym, { occurrenceKey: '2027-05-12', mode: 'bike' });
  const there = [TODAY, '2027-05-11', '2027-05-12'].map((date) => home.agenda('ana', date).trips[0]);
  assert.deepEqual(
    there.map((trip) => [trip?.leg, trip?.minutes, trip?.mode]),
    [
      ['there', 40, 'drive'],
      ['there', 5, 'drive'],
      ['there', 40, 'bike'],
    ],
  );
});

test('a hidden stop has its trips, and one whose minutes the viewer cannot know is never short', () => {
  const hidden = { location: null, redacted: true, hiddenStop: { key: 'k', minutes: 30, parkMin: 5 } };
  const { home } = gymThenBank('10:05', town(), hidden);
  home.event('15:00', '16:00', { ...hidden, hiddenStop: { key: 'home', minutes: 0 } });
  assert.deepEqual(home.trips(), ['08:35 09:00', '09:30 10:05', '13:00 13:30']);
  assert.deepEqual(shortOf(home), []);
  home.event('13:10', '14:00');
  assert.deepEqual(shortOf(home), [['home', 20, 10]]);
});

test('without Pro there is one trip before each stop, by saved minutes too', () => {
  const { home } = gymThenBank('10:05', town(false), { location: 'Vet' });
  home.event('18:00', '19:00', { location: 'Bank', travelMin: 45 });
  assert.deepEqual(home.trips(), ['08:35 09:00', '09:50 10:05', '17:15 18:00']);
  assert.deepEqual([home.agenda().waits, shortOf(home)], [[], []]);
});
