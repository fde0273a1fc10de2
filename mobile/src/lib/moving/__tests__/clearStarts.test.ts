import { rowWithDefaults } from '@family-calendar/shared/model';
import { agendaOf } from '@family-calendar/shared/schedule';
import { spanOfDates } from '@family-calendar/shared/time';
import { loneOrganiser } from '../../../testing/loneOrganiser';
import { storeWithRows } from '../../../testing/storeWithRows';
import { clearStarts } from '../clearStarts';

const DATE = '2027-03-02';
const at = (time: string) => Date.parse(`${DATE}T${time}Z`);
const event = (title: string, start: string, end: string) =>
  rowWithDefaults('event', title, { memberId: 'me', title, start: at(start), end: at(end) });

test('a move is offered the nearest times that keep their buffers, and none that has passed', async () => {
  jest.useFakeTimers({ now: at('07:00'), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const events = [event('Work', '09:00', '12:00'), event('Haircut', '11:00', '11:30')];
  const { view } = (await storeWithRows({ ...loneOrganiser(), event: events }, 'me')).getState();
  const haircut = agendaOf(view, 'me', spanOfDates(view.zone, DATE)).items[1];
  expect(clearStarts(view, haircut, DATE, at('07:00'))).toEqual(['08:15', '12:15', '13:15'].map(at));
  expect(clearStarts(view, haircut, DATE, at('10:00'))).toEqual(['12:15', '13:15', '14:15'].map(at));
  expect(clearStarts(view, haircut, DATE, at('21:00'))).toEqual([]);
});
