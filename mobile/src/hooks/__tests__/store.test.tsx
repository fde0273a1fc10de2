import { rowWithDefaults } from '@family-calendar/shared/model';
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useHousehold, useNow, useSave, useToday } from '..';
import { showProblem, showToast } from '../../components';
import { testDevice } from '../../testing/appStoreInMemory';
import { storeWithRows } from '../../testing/storeWithRows';

jest.mock('../../components', () => ({ showProblem: jest.fn(), showToast: jest.fn() }));

const rename = (title) => [{ entity: 'task', id: 'tax', fields: { title } }];
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-02T22:58:30Z') });
  store = await storeWithRows(
    {
      household: [
        rowWithDefaults('household', 'home', { name: 'Home', timeZone: 'Europe/Berlin', country: 'DE' }),
      ],
      member: [rowWithDefaults('member', 'alex', { displayName: 'Alex', role: 'organiser' })],
      task: [
        rowWithDefaults('task', 'tax', {
          memberId: 'alex',
          title: 'Tax',
          deadline: '2027-03-05',
          createdAt: 0,
        }),
      ],
    },
    'alex',
  );
});
afterEach(() => jest.useRealTimers());

const title = () => store.getState().view.rows.get('task', 'tax').title;

test('a screen out of focus does not render for an edit, and catches up when it comes back', async () => {
  let [isFocused, onFocus, renders] = [false, null, 0];
  const navigation = {
    isFocused: () => isFocused,
    addListener: (_, listener) => ((onFocus = listener), () => {}),
  };
  const { result } = await renderHook(() => (renders++, useHousehold().rows.get('task', 'tax').title), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  await act(() => store.save(rename('Tax return')));
  expect([renders, result.current]).toEqual([1, 'Tax']);
  isFocused = true;
  await act(async () => onFocus());
  expect(result.current).toBe('Tax return');
});

test('an undo leaves alone what has been changed since', async () => {
  const { result } = await renderHook(useSave);
  await result.current(rename('Oops'), { undoMessage: 'Renamed' });
  const [, { undo }] = showToast.mock.lastCall;
  await store.save(rename('Tax return'));
  await undo();
  expect([title(), showToast.mock.lastCall[0]]).toEqual([
    'Tax return',
    'That has changed since, so it stays as it is.',
  ]);
});

test('a save offers an undo that works', async () => {
  const { result } = await renderHook(useSave);
  expect(await result.current(rename('Oops'), { undoMessage: 'Renamed' })).toBe(true);
  const [message, { undo }] = showToast.mock.lastCall;
  expect([message, title()]).toEqual(['Renamed', 'Oops']);
  await undo();
  expect(title()).toBe('Tax');
});

test('a save that the storage refuses is shown, and changes nothing', async () => {
  jest.spyOn(testDevice.storage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));
  const { result } = await renderHook(useSave);
  expect(await result.current(rename('Lost'))).toBe(false);
  expect([showProblem.mock.lastCall[0].message, title()]).toEqual([
    expect.stringMatching(/no room left/),
    'Tax',
  ]);
});

test('the time moves on the minute, and today at the household’s midnight', async () => {
  const { result } = await renderHook(() => [new Date(useNow()).toISOString().slice(11, 19), useToday()]);
  expect(result.current).toEqual(['22:58:00', '2027-03-02']);
  await act(async () => jest.advanceTimersByTime(30_000));
  expect(result.current).toEqual(['22:59:00', '2027-03-02']);
  await act(async () => jest.advanceTimersByTime(60_000));
  expect(result.current).toEqual(['23:00:00', '2027-03-03']);
});
