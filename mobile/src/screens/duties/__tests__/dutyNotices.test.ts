import { EVERY_DATE, dutyIdOf, rowWithDefaults } from '@family-calendar/shared/model';
import { loneOrganiser } from '../../../testing/loneOrganiser';
import { storeWithRows } from '../../../testing/storeWithRows';
import { dutyNoticesFor } from '../dutyNotices';

const at = (time: string) => Date.parse(`2027-03-02T${time}Z`);
const duty = (occurrenceKey, kind, fields) =>
  rowWithDefaults('duty', dutyIdOf('swim', occurrenceKey, kind), {
    eventId: 'swim',
    occurrenceKey,
    kind,
    cover: 'adult',
    ...fields,
  });

async function told(...duties) {
  jest.useFakeTimers({ now: at('07:00'), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const home = loneOrganiser();
  const member = (id, displayName, role, userId) =>
    rowWithDefaults('member', id, { displayName, role, userId, colour: '#1976D2', createdAt: 2 });
  const swim = { title: 'Swimming', location: 'Pool', start: at('16:00'), end: at('17:00') };
  const store = await storeWithRows(
    {
      ...home,
      member: [...home.member, member('sam', 'Sam', 'adult', 'other'), member('kit', 'Kit', 'child', null)],
      event: [rowWithDefaults('event', 'swim', { ...swim, memberId: 'kit', repeat: 'FREQ=DAILY' })],
      duty: duties,
    },
    'me',
  );
  const view = { ...store.getState().view, isPro: true };
  return dutyNoticesFor(view, at('07:00')).map(({ message }) => message.split(',')[0]);
}

test('a child with no cover today comes before a date that was taken over', async () => {
  const swap = duty('2027-03-03', 'take', { memberId: 'sam' });
  expect(await told(duty(EVERY_DATE, 'take', { memberId: 'me' }), swap)).toEqual([
    'Nobody yet to collect Kit from Swimming · Today',
    'Sam will take Kit to Swimming instead of you · Tomorrow',
  ]);
});

test('a gap that a decline left is told once', async () => {
  const declined = { memberId: 'sam', state: 'declined', askedBy: 'me', askedAt: 1 };
  expect(await told(duty(EVERY_DATE, 'take', declined))).toEqual(['Sam can’t take Kit to Swimming · Today']);
});
