import { rowWithDefaults, type RowFields } from '@family-calendar/shared/model';
import { HOUR, MINUTE } from '@family-calendar/shared/time';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { replanNudges } from '../../../lib/nudges/nudger';
import { notifier } from '../../../platform/notifier';
import { appStore } from '../../../store/appStore';
import { loneOrganiser } from '../../../testing/loneOrganiser';
import { storeWithRows } from '../../../testing/storeWithRows';
import { Nudges } from '../Nudges';

type Request = Notifications.NotificationRequestInput & { identifier: string };

const mockPending = new Map<string, Request>();
let mockPermission = { granted: true, canAskAgain: true };
let mockOpening: unknown = null;

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default',
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: jest.fn(async () => mockPermission),
  scheduleNotificationAsync: jest.fn(async (request: Request) =>
    mockPending.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: async (id: string) => mockPending.delete(id),
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  getPresentedNotificationsAsync: async () => [],
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockOpening,
  clearLastNotificationResponse: () => (mockOpening = null),
}));

const NINE = Date.UTC(2027, 2, 2, 9);
const pass = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const pending = () =>
  [...mockPending.values()].map(({ identifier, trigger }) => {
    const at = new Date((trigger as { date: number }).date);
    return `${identifier.split('|')[0]} ${at.toISOString().slice(11, 16)}`;
  });

async function swimAtNine(more: RowFields<'event'> = {}) {
  const swim = { memberId: 'me', title: 'Swim', location: 'Pool', start: NINE, end: NINE + HOUR, ...more };
  await storeWithRows({ ...loneOrganiser(), event: [rowWithDefaults('event', 'swim', swim)] }, 'me');
}

async function openApp() {
  await render(
    <NavigationContainer>
      <Nudges />
    </NavigationContainer>,
  );
  await pass(1000);
}

async function changeSwim(fields: RowFields<'event'>) {
  await act(() => appStore.save([{ entity: 'event', id: 'swim', fields }]));
  await pass(1000);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NINE - 2 * HOUR, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  jest.clearAllMocks();
  mockPending.clear();
  mockPermission = { granted: true, canAskAgain: true };
});
afterEach(() => jest.restoreAllMocks());

test('pending notifications follow a move, a new title and a deletion', async () => {
  await swimAtNine();
  await openApp();
  expect(pending()).toEqual(['getReady 08:30', 'leave 08:45', 'late 09:05']);
  await changeSwim({ start: NINE + HOUR, end: NINE + 2 * HOUR });
  expect(pending()).toEqual(['getReady 09:30', 'leave 09:45', 'late 10:05']);
  await changeSwim({ title: 'Dive' });
  expect([...mockPending.values()].map(({ content }) => content.body?.slice(0, 4))).toEqual(
    Array(3).fill('Dive'),
  );
  await changeSwim({ deleted: true });
  expect(pending()).toEqual([]);
});

test('with no screen, passes at once schedule the soonest 64, each one time', async () => {
  await swimAtNine({ repeat: 'FREQ=DAILY' });
  const later = { memberId: 'me', title: 'Gym', location: 'Gym', repeat: 'FREQ=DAILY' };
  const fields = { ...later, start: NINE + 6 * HOUR, end: NINE + 7 * HOUR };
  await appStore.save([{ entity: 'event', id: appStore.newId(), fields }]);
  await Promise.all([replanNudges(), replanNudges(), replanNudges()]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(64);
  expect(pending().slice(2, 4)).toEqual(['late 09:05', 'getReady 14:30']);
});

test('a nudge whose time has passed is never scheduled or shown', async () => {
  jest.setSystemTime(NINE + 10 * MINUTE);
  await swimAtNine();
  await openApp();
  expect(pending()).toEqual([]);
  expect(screen.queryByTestId('nudge')).toBeNull();
});

test('an action that opened the closed app is recorded', async () => {
  await swimAtNine();
  await replanNudges();
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('late', [
    { identifier: 'onMyWay', buttonTitle: 'On my way', options: { opensAppToForeground: true } },
    { identifier: 'skip', buttonTitle: 'Skip', options: { opensAppToForeground: true } },
  ]);
  mockOpening = { actionIdentifier: 'onMyWay', notification: { request: [...mockPending.values()][2] } };
  jest.setSystemTime(NINE + 6 * MINUTE);
  await openApp();
  expect(appStore.getState().view?.rows.all('arrival')).toMatchObject([{ lateAckAt: NINE + 6 * MINUTE }]);
  expect([mockOpening, pending(), screen.queryByTestId('nudge')]).toEqual([null, [], null]);
});

test('permission is asked for once, and without it the nudge shows in the app', async () => {
  mockPermission = { granted: false, canAskAgain: true };
  await swimAtNine();
  await openApp();
  jest.setSystemTime(NINE - 15 * MINUTE);
  await changeSwim({ title: 'Dive' });
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(pending()).toEqual([]);
  expect(screen.getByRole('button', { name: '5 more minutes' })).toBeTruthy();
});

test('signing out cancels them all', async () => {
  await swimAtNine();
  await openApp();
  await act(() => appStore.signOut());
  await screen.unmount();
  await pass(0);
  expect(pending()).toEqual([]);
});

test('Android gets its channel before the question', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await notifier.askPermission();
  const [made, asked] = [
    Notifications.setNotificationChannelAsync,
    Notifications.requestPermissionsAsync,
  ].map((call) => jest.mocked(call).mock.invocationCallOrder[0]);
  expect(made).toBeLessThan(asked ?? 0);
});
