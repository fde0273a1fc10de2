import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestHousehold, TODAY } from '../../schedule/__tests__/household';
import { familyDay, hoursWorthShowing, presenceAt, tomorrowFrom } from '..';

function seenBy(home: TestHousehold, viewerId: string, time: string, date = TODAY) {
  const days = familyDay(home.view, home.view.rows.get('member', viewerId)!, date, home.at(time));
  return { days, of: (memberId: string) => days.find(({ member }) => member.id === memberId)! };
}

test('the viewer comes first, then adults, then children', () => {
  const { days } = seenBy(new TestHousehold(), 'ben', '07:00');
  assert.deepEqual(
    days.map(({ member }) => member.id),
    ['ben', 'ana', 'kit', 'liv'],
  );
});

test('another adult’s done and missed blocks look the same', () => {
  const home = new TestHousehold();
  const doneAt = home.at('09:30');
  home.block(home.task({ title: 'Missed', location: 'Bank' }), home.span('08:00', '08:30'));
  home.block(home.task({ title: 'Done', doneAt }), home.span('09:00', '09:30'));
  home.block(home.task({ title: 'Coming' }), home.span('15:00', '15:30'));
  home.block(home.task({ title: 'Reading', memberId: 'kit' }), home.span('08:00', '08:30'));
  const titles = (viewerId: string, memberId: string) =>
    seenBy(home, viewerId, '12:00')
      .of(memberId)
      .items.map(({ title }) => title);
  assert.deepEqual(titles('ben', 'ana'), ['Coming']);
  assert.deepEqual(seenBy(home, 'ben', '12:00').of('ana').trips, []);
  assert.deepEqual(titles('ana', 'ana'), ['Missed', 'Done', 'Coming']);
  assert.deepEqual(titles('ben', 'kit'), ['Reading']);
});

test('a row marks its own drained day and its longest unsynced calendar', () => {
  const home = new TestHousehold();
  home.dayPlan(TODAY, { lowEnergy: true });
  home.calendar('fresh', { origin: 'device', lastSyncAt: home.at('06:00') });
  home.calendar('old', { memberId: 'ben', origin: 'device', lastSyncAt: home.at('05-08T06:00') });
  home.calendar('older', { memberId: 'ben', origin: 'device', lastSyncAt: home.at('05-01T06:00') });
  const { days } = seenBy(home, 'ana', '07:00');
  assert.deepEqual(
    days.slice(0, 2).map(({ drain, staleCalendar }) => [drain.drained, staleCalendar?.id]),
    [
      [true, undefined],
      [false, 'older'],
    ],
  );
});

test('presence follows an outing from door to door, and ignores context', () => {
  const home = new TestHousehold().place('Gym', 20).place('Shop', 20).pair('Gym', 'Shop', 5);
  home.calendar('school', { mode: 'context' });
  home.event('07:00', '18:00', { calendarId: 'school' });
  home.event('10:00', '11:00', { title: 'Gym', location: 'Gym' });
  home.event('11:30', '12:00', { title: 'Shop', location: 'Shop' });
  const day = seenBy(home, 'ana', '07:00').of('ana');
  const told = ['09:00', '09:40', '10:00', '11:00', '11:25', '12:00', '12:20'].map((time) => {
    const { doing, next } = presenceAt(day, home.at(time));
    return `${doing.kind} ${next?.title ?? '-'}`;
  });
  assert.deepEqual(told, ['free Gym', 'trip Gym', 'item Shop', 'wait Shop', 'trip Shop', 'trip -', 'free -']);
  assert.deepEqual(presenceAt(day, home.at('09:00')).doing, { kind: 'free', until: home.at('09:40') });
});

test('the axis widens to take in now, early trips and what runs over midnight', () => {
  const home = new TestHousehold();
  const hours = (time: string) =>
    home.showAll([hoursWorthShowing(home.zone, TODAY, seenBy(home, 'ana', time).days, home.at(time))])[0];
  home.allDay(TODAY, '2027-05-11');
  assert.equal(hours('12:00'), '07:00 20:00');
  assert.equal(hours('23:30'), '07:00 05-11T00:00');
  assert.equal(hours('05-09T03:00'), '07:00 20:00');
  home.event('07:00', '08:00', { memberId: 'ben', location: 'Gym' });
  assert.equal(hours('12:00'), '06:00 20:00');
  home.event('21:00', '05-11T06:00');
  assert.equal(hours('12:00'), '06:00 23:00');
});

test('tomorrow shows from 17:00, with the checklist for the adult who takes', () => {
  const home = new TestHousehold().place('Pool', 20);
  const swim = home.event('05-11T09:00', '05-11T10:00', { memberId: 'kit', location: 'Pool' });
  home.duty(swim, 'take', 'ben');
  home.duty(swim, 'collect', 'ana');
  home.add('checklistItem', 'towel', { eventId: swim.id, text: 'Towel', order: 0 });
  const planOf = (memberId: string) => {
    const { firstTrip, outings } = tomorrowFrom(home.view, memberId, home.at('17:00'))!;
    return [home.show(firstTrip!.start), outings.map(({ toPack }) => toPack.map(({ text }) => text))];
  };
  assert.equal(tomorrowFrom(home.view, 'ben', home.at('16:59')), null);
  assert.deepEqual(planOf('ben'), ['05-11T08:35', [['Towel']]]);
  assert.deepEqual(planOf('ana'), ['05-11T09:40', [[]]]);
});

test('a sleepover that nobody collects from is part of tomorrow', () => {
  const home = new TestHousehold();
  home.duty(home.event('18:00', '05-11T09:00', { memberId: 'kit', location: 'Gran' }), 'take', 'ana');
  const { outings } = tomorrowFrom(home.view, 'ana', home.at('19:00'))!;
  assert.deepEqual(
    outings.map(({ overnight, uncovered }) => [overnight, uncovered]),
    [[true, 'collect']],
  );
});

test('there is no tomorrow card when nobody goes out, or without Pro', () => {
  const [staying, free] = [new TestHousehold(), new TestHousehold({ isPro: false })];
  staying.event('05-11T09:00', '05-11T10:00');
  free.event('05-11T09:00', '05-11T10:00', { location: 'Gym' });
  for (const home of [staying, free]) assert.equal(tomorrowFrom(home.view, 'ana', home.at('19:00')), null);
});
