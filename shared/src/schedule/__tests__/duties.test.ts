import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timed, type RowFields } from '../../model';
import { coverOf, gapsIn, occurrencesIn } from '..';
import { TODAY, TestHousehold } from './household';

const NEXT_WEEK = '2027-05-17';

function withJudo(fields: RowFields<'event'> = {}, isPro = true) {
  const home = new TestHousehold({ isPro }).place('Dojo', 20).place('Hall', 10);
  const judo = home.event('16:00', '17:00', {
    memberId: 'kit',
    title: 'judo',
    location: 'Dojo',
    repeat: 'FREQ=WEEKLY',
    ...fields,
  });
  return { home, judo };
}

function gapsOn(home: TestHousehold, date = TODAY): string[] {
  return gapsIn(home.view, home.day(date)).map((gap) =>
    [
      gap.kind,
      gap.memberId,
      home.show(gap.at).slice(-5),
      ...(gap.kind === 'short' ? [gap.trip.shortMin] : []),
    ].join(' '),
  );
}

const titlesOf = (home: TestHousehold, memberId: string, date = TODAY) =>
  home.agenda(memberId, date).items.map(({ title }) => title);

test("a child's outing needs a take and a collect, and nobody has them by default", () => {
  const { home, judo } = withJudo();
  assert.deepEqual(gapsOn(home), ['take kit 16:00', 'collect kit 17:00']);
  assert.deepEqual([titlesOf(home, 'ana'), home.trips('kit')], [[], []]);
  home.duty(judo, 'collect', 'ben');
  assert.deepEqual(gapsOn(home), ['take kit 16:00']);
});

test('nobody is needed without a stop, in a pause, or when an adult attends', () => {
  const needNobody: RowFields<'event'>[] = [
    { location: null },
    { location: 'Home' },
    { location: 'Zoom' },
    { context: true },
    { attendeeIds: ['ben'] },
    { start: null, end: null, startDate: TODAY, endDate: '2027-05-11', busy: true },
    { dutyPauses: [{ from: TODAY, to: TODAY }] },
  ];
  for (const fields of needNobody)
    assert.deepEqual(gapsOn(withJudo(fields).home), [], JSON.stringify(fields));
});

test("a duty is the adult's own item and stop, on every date of the series", () => {
  const { home, judo } = withJudo();
  home.duty(judo, 'take', 'ana');
  home.duty(judo, 'collect', 'ben');
  assert.deepEqual(
    [titlesOf(home, 'ana'), titlesOf(home, 'ben', NEXT_WEEK)],
    [['Take Kit to judo'], ['Collect Kit from judo']],
  );
  assert.deepEqual(home.trips('ana'), ['15:35 15:55', '16:00 16:20']);
  assert.deepEqual(home.trips('ben'), ['16:40 17:00', '17:05 17:25']);
});

test('one adult with no time to go home waits there', () => {
  const { home, judo } = withJudo();
  for (const kind of ['take', 'collect'] as const) home.duty(judo, kind, 'ana');
  assert.deepEqual(
    [home.trips(), home.showAll(home.agenda().waits)],
    [['15:35 15:55', '17:05 17:25'], ['16:00 17:00']],
  );
});

test('a stay, a helper and going alone each cover it', () => {
  const { home, judo } = withJudo();
  home.duty(judo, 'take', null, { cover: 'helper', helperName: 'Gran' });
  home.duty(judo, 'collect', null, { cover: 'alone' });
  home.duty(judo, 'stay', 'ana', { occurrenceKey: NEXT_WEEK });
  const states = occurrencesIn(home.view, home.day(TODAY, 8)).map((one) => {
    const cover = coverOf(home.view, one);
    return [cover?.take.state, cover?.collect.state, cover?.stay.state, cover?.missing];
  });
  assert.deepEqual(states, [
    ['helper', 'alone', 'open', []],
    ['open', 'open', 'agreed', []],
  ]);
  assert.deepEqual(titlesOf(home, 'ana', NEXT_WEEK), ['Stay with Kit at judo']);
});

test("a date's row comes before the series'", () => {
  const { home, judo } = withJudo();
  for (const kind of ['take', 'collect'] as const) home.duty(judo, kind, 'ana');
  home.duty(judo, 'take', 'ben', { occurrenceKey: NEXT_WEEK });
  home.duty(judo, 'collect', null, { occurrenceKey: NEXT_WEEK, cover: 'nobody' });
  assert.deepEqual(
    [titlesOf(home, 'ana', NEXT_WEEK), titlesOf(home, 'ben', NEXT_WEEK)],
    [[], ['Take Kit to judo']],
  );
  assert.deepEqual([gapsOn(home), gapsOn(home, NEXT_WEEK)], [[], ['collect kit 17:00']]);
});

test("an ask is on the adult's day and is a gap; a declined or removed holder leaves it open", () => {
  const { home, judo } = withJudo();
  home.duty(judo, 'take', 'ben', { state: 'asked' });
  home.duty(judo, 'collect', 'ben', { state: 'declined' });
  home.duty(judo, 'take', 'removed', { occurrenceKey: NEXT_WEEK });
  assert.deepEqual(home.trips('ben'), ['15:35 15:55', '16:00 16:20']);
  assert.deepEqual(gapsOn(home), ['asked ben 15:55', 'collect kit 17:00']);
  assert.deepEqual(gapsOn(home, NEXT_WEEK), ['take kit 16:00', 'collect kit 17:00']);
});

test('duties at one place and time are one visit and no clash', () => {
  const { home, judo } = withJudo();
  const twin = home.event('16:00', '17:00', { memberId: 'liv', location: 'dojo' });
  for (const event of [judo, twin]) home.duty(event, 'stay', 'ana');
  assert.deepEqual([home.trips(), gapsOn(home)], [['15:40 16:00', '17:00 17:20'], []]);
});

test('two places too far apart make a short trip', () => {
  const { home, judo } = withJudo();
  const choir = home.event('16:12', '19:00', { memberId: 'liv', location: 'Hall' });
  home.pair('Dojo', 'Hall', 18);
  for (const event of [judo, choir]) {
    home.duty(event, 'take', 'ana');
    home.duty(event, 'collect', 'ben');
  }
  assert.deepEqual(gapsOn(home), ['short ana 16:07 11']);
});

test('a clash is not also reported as short', () => {
  for (const [start, end, location] of [
    ['15:00', '16:00', null],
    ['15:00', '16:30', null],
    ['15:57', '16:30', null],
    ['15:57', '16:30', 'Hall'],
    ['09:00', '18:00', 'Hall'],
  ]) {
    const { home, judo } = withJudo();
    home.duty(judo, 'take', 'ana');
    home.duty(judo, 'collect', 'ben');
    home.event(start!, end!, { location });
    assert.deepEqual(gapsOn(home), ['clash ana 15:55'], `${start} ${end} ${location}`);
  }
});

test('a duty follows its event, and is asked again only when the move makes a clash', () => {
  const stateAfter = (movedTo: string | null, meetingAt: string) => {
    const { home, judo } = withJudo();
    home.duty(judo, 'stay', 'ana', { agreedFor: home.span('16:00', '17:00') });
    if (movedTo)
      home.changeDate(judo, NEXT_WEEK, timed({ start: home.at(movedTo), end: home.at(movedTo) + 3_600_000 }));
    home.eventIn({ start: home.at(meetingAt), end: home.at(meetingAt) + 1_800_000 });
    const date = `2027-${meetingAt.slice(0, 5)}`;
    const duty = home.agenda('ana', date).items.find(({ kind }) => kind === 'duty');
    assert.equal(coverOf(home.view, duty!.occurrence!)?.stay.state, duty?.duty?.state);
    return duty?.duty?.state;
  };
  assert.equal(stateAfter('05-17T11:00', '05-17T11:00'), 'asked');
  assert.equal(stateAfter('05-18T16:00', '05-18T16:00'), 'asked');
  assert.equal(stateAfter('05-17T11:00', '05-17T16:00'), 'agreed');
  assert.equal(stateAfter(null, '05-17T16:00'), 'agreed');
});

test('after a downgrade, agreed duties stay on the day with a plain trip', () => {
  const { home, judo } = withJudo({}, false);
  home.duty(judo, 'take', 'ana');
  home.duty(judo, 'collect', 'ana', { state: 'asked' });
  assert.deepEqual(
    [titlesOf(home, 'ana'), home.trips(), gapsOn(home)],
    [['Take Kit to judo'], ['15:35 15:55'], []],
  );
});
