import { rowWithDefaults } from '@family-calendar/shared/model';
import { MINUTE } from '@family-calendar/shared/time';
import { AppState, type AppStateStatus } from 'react-native';
import { appStore } from '../../../store/appStore';
import { loneOrganiser } from '../../../testing/loneOrganiser';
import { storeWithRows } from '../../../testing/storeWithRows';
import { watchForHyperfocus } from '../activity';

const prompt = jest.fn();
const wait = (minutes: number) => jest.advanceTimersByTimeAsync(minutes * MINUTE);
let stop: () => void;

async function beAway(minutes: number) {
  const setAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1] as (
    state: AppStateStatus,
  ) => void;
  setAppState('background');
  await wait(minutes);
  setAppState('active');
}

beforeEach(async () => {
  jest.useFakeTimers();
  prompt.mockClear();
  await storeWithRows(
    {
      ...loneOrganiser(),
      profile: [rowWithDefaults('profile', 'me', { hyperfocusMin: 60 })],
    },
    'me',
  );
  stop = watchForHyperfocus(prompt);
});
afterEach(() => stop());

test('a stretch brings one prompt, at the limit, and nothing is queued for the server', async () => {
  await wait(59.9);
  expect(prompt).not.toHaveBeenCalled();
  await wait(200);
  expect(prompt.mock.calls).toEqual([[60]]);
  expect(appStore.getState().waiting).toBe(0);
});

test('nine minutes away is the same stretch, and ten start a new one', async () => {
  await wait(55);
  await beAway(9);
  expect(prompt.mock.calls).toEqual([[64]]);
  await beAway(10);
  await wait(59);
  expect(prompt).toHaveBeenCalledTimes(1);
  await wait(1);
  expect(prompt).toHaveBeenCalledTimes(2);
});

test('time asleep is not activity, even when the device never said that it slept', async () => {
  await wait(50);
  jest.setSystemTime(Date.now() + 8 * 60 * MINUTE);
  await wait(60);
  expect(prompt).not.toHaveBeenCalled();
  await wait(1);
  expect(prompt.mock.calls).toEqual([[60]]);
});

test('a stretch outlasts a restart of the app', async () => {
  await wait(50);
  stop();
  await wait(2);
  stop = watchForHyperfocus(prompt);
  await wait(8);
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('with break nudges off there is no prompt', async () => {
  await appStore.save([{ entity: 'profile', id: 'me', fields: { nudgeBreak: false } }]);
  await wait(90);
  expect(prompt).not.toHaveBeenCalled();
});
