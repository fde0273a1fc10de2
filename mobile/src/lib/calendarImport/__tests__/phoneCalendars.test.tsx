import { itemIdOf, rowWithDefaults, type Row } from '@family-calendar/shared/model';
import { occurrencesIn } from '@family-calendar/shared/schedule';
import { DAY, HOUR, spanOfDates, zoneNamed } from '@family-calendar/shared/time';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import * as Calendar from 'expo-calendar';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo, Alert, AppState, Linking, Platform, type AppStateStatus } from 'react-native';
import { deviceCalendars } from '../../../platform/calendars';
import { CalendarSync } from '../../../screens/calendars/CalendarSync';
import { DeviceCalendarChoice } from '../../../screens/calendars/DeviceCalendarChoice';
import { PermissionBanner } from '../../../screens/calendars/PermissionBanner';
import { SourcePanel } from '../../../screens/calendars/SourcePanel';
import { useRefreshCalendars } from '../../../screens/calendars/useRefreshCalendars';
import { appStore } from '../../../store/appStore';
import { loneOrganiser } from '../../../testing/loneOrganiser';
import { storeWithRows } from '../../../testing/storeWithRows';
import { replanNudges } from '../../nudges/nudger';
import '../backgroundSync';
import { LAST_READS } from '../importReading';
import { refreshCalendars } from '../refresh';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('../../nudges/nudger', () => ({ replanNudges: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const backgroundTask = jest.mocked(defineTask).mock.calls[0]?.[1] as () => Promise<unknown>;
const NOW = Date.parse('2027-03-02T07:00Z');
const SWIM = Date.parse('2027-03-02T16:00Z');
const WEEK = 7 * DAY;
const iso = (instant: number) => new Date(instant).toISOString();
const hourFrom = (start: number) => ({ startDate: iso(start), endDate: iso(start + HOUR) });
const PLAIN = {
  title: 'Swim',
  location: null,
  allDay: false,
  availability: 'busy',
  status: 'confirmed',
  recurrenceRule: null,
};
const WEEKLY = { ...PLAIN, id: '7', recurrenceRule: { frequency: 'weekly' } };

const SHAPES = {
  ios: {
    calendar: { id: 'cal', title: 'Work', source: { name: 'iCloud' } },
    swim: (start: number) => ({
      ...WEEKLY,
      ...hourFrom(start),
      originalStartDate: iso(start),
      timeZone: 'GMT',
    }),
    moved: (from: number, to: number) => ({
      ...WEEKLY,
      ...hourFrom(to),
      originalStartDate: iso(from),
      isDetached: true,
    }),
    fifthOfMarch: {
      startDate: new Date(2027, 2, 5).toISOString(),
      endDate: new Date(2027, 2, 5, 23, 59, 59).toISOString(),
    },
    cancelled: 'cancelled',
    invitation: { organizer: { name: 'Boss' } },
    myself: { isCurrentUser: true },
  },
  android: {
    calendar: {
      id: 'cal',
      title: 'Work',
      source: { name: 'iCloud' },
      ownerAccount: 'me@example.com',
      isVisible: true,
      isSynced: true,
    },
    swim: (start: number) => ({ ...WEEKLY, ...hourFrom(start), instanceId: Math.random() }),
    moved: (_from: number, to: number) => ({ ...PLAIN, ...hourFrom(to), id: '31', originalId: '7' }),
    fifthOfMarch: { startDate: '2027-03-05T00:00:00.000Z', endDate: '2027-03-06T00:00:00.000Z' },
    cancelled: 'canceled',
    invitation: { organizerEmail: 'boss@example.com' },
    myself: { email: 'Me@example.com' },
  },
};

const allow = (granted: boolean) => {
  for (const ask of [Calendar.getCalendarPermissions, Calendar.requestCalendarPermissions])
    jest.mocked(ask).mockResolvedValue({ granted } as never);
};
const showCalendars = (...calendars: object[]) =>
  jest.mocked(Calendar.getCalendars).mockResolvedValue(calendars as never);
const trouble = () => appStore.values.get(LAST_READS).work?.trouble;

function shown() {
  const { view } = appStore.getState();
  return view ? occurrencesIn(view, spanOfDates(zoneNamed('UTC'), '2027-01-01', 500)) : [];
}

async function sync(...events: object[]) {
  jest.mocked(Calendar.listEvents).mockResolvedValue(events as never);
  await refreshCalendars();
  return shown();
}

async function connect(...changes: Partial<Row<'calendar'>>[]) {
  await appStore.started;
  const link = {
    deviceId: appStore.deviceId(),
    deviceCalendarId: 'cal',
    origin: 'device',
    mode: 'blocking',
  } as const;
  const work = rowWithDefaults('calendar', 'work', {
    ...link,
    memberId: 'me',
    connectedBy: 'me',
    title: 'Work',
    createdAt: 1,
  });
  await storeWithRows(
    {
      ...loneOrganiser('America/Los_Angeles'),
      calendar: changes.map((change) => ({ ...work, ...change })),
    },
    'me',
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  allow(true);
  showCalendars(SHAPES.ios.calendar);
  await connect({});
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  const shape = SHAPES[os];
  const weeks = (...numbers: number[]) => numbers.map((week) => shape.swim(SWIM + week * WEEK));
  let platform: { restore(): void };
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', os);
    showCalendars(shape.calendar);
  });
  afterEach(() => platform.restore());

  test('three occurrences share an id, and an arrival on one survives a sync and a move', async () => {
    const idsOf = (occurrences: ReturnType<typeof shown>) =>
      occurrences.map(({ event, occurrenceKey }) =>
        itemIdOf({ memberId: 'me', sourceId: event.id, occurrenceKey, part: 'own' }),
      );
    const first = await sync(...weeks(0, 1, 2));
    const { event, occurrenceKey = '' } = first[1] ?? {};
    const ref = { memberId: 'me', sourceId: event?.id ?? '', occurrenceKey, part: 'own' } as const;
    await appStore.save([
      { entity: 'arrival', id: itemIdOf(ref), fields: { ...ref, itemStart: SWIM + WEEK, arrivedAt: NOW } },
    ]);

    const after = await sync(...weeks(0, 2), shape.moved(SWIM + WEEK, SWIM + WEEK + DAY));
    expect(after.map(({ start }) => start)).toEqual([SWIM, SWIM + WEEK + DAY, SWIM + 2 * WEEK]);
    expect(idsOf(after).map((id) => appStore.getState().view?.rows.get('arrival', id)?.arrivedAt)).toEqual([
      undefined,
      NOW,
      undefined,
    ]);
  });

  test('an occurrence that was moved before the first sync is not doubled, and a second sync queues nothing', async () => {
    const source = () => [...weeks(0), shape.moved(SWIM + WEEK, SWIM + DAY)];
    await sync(...source());
    const { waiting } = appStore.getState();
    jest.advanceTimersByTime(HOUR);
    expect((await sync(...source())).map(({ start }) => start)).toEqual([SWIM, SWIM + DAY]);
    expect(appStore.getState().waiting).toBe(waiting);
  });

  test('an all-day event is on one date only', async () => {
    const [holiday] = await sync({
      ...PLAIN,
      id: '1',
      allDay: true,
      availability: 'free',
      ...shape.fifthOfMarch,
    });
    expect(holiday).toMatchObject({
      dates: { startDate: '2027-03-05', endDate: '2027-03-06' },
      blocking: false,
    });
  });

  test("an event that crosses the range's edge is kept whole, and stays once the range has passed it", async () => {
    const away = { ...PLAIN, id: '1', startDate: iso(NOW - 40 * DAY), endDate: iso(NOW - 30 * DAY) };
    expect(await sync(away)).toMatchObject([{ start: NOW - 40 * DAY, end: NOW - 30 * DAY }]);
    jest.advanceTimersByTime(3 * DAY);
    expect(await sync()).toHaveLength(1);
  });

  test('cancelled is deleted, and declined or free is context', async () => {
    const answered = (id: string, ...attendees: object[]) => ({
      ...PLAIN,
      ...hourFrom(SWIM),
      ...shape.invitation,
      id,
      title: id,
      getAttendees: async () => attendees,
    });
    await sync(answered('gone'));
    const occurrences = await sync(
      { ...answered('gone'), status: shape.cancelled },
      answered('mine', { ...shape.myself, status: 'declined' }),
      answered('theirs', { email: 'other@example.com', status: 'declined' }),
      { ...answered('free'), availability: 'free' },
    );
    expect(Object.fromEntries(occurrences.map(({ title, context }) => [title, context]))).toEqual({
      mine: true,
      theirs: false,
      free: true,
    });
  });

  test('a revoked permission, a hidden or missing calendar and an error delete nothing', async () => {
    await sync(...weeks(0, 1));
    allow(false);
    expect([(await sync()).length, trouble()]).toEqual([2, 'denied']);
    allow(true);
    for (const calendars of [[], [{ ...shape.calendar, isVisible: false }]]) {
      showCalendars(...calendars);
      expect([(await sync()).length, trouble()]).toEqual([2, 'missing']);
    }
    showCalendars(shape.calendar);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.mocked(Calendar.listEvents).mockRejectedValueOnce(new Error('The provider stopped.'));
    expect([(await sync()).length, trouble()]).toEqual([2, 'failed']);
    expect([(await sync()).length, trouble()]).toEqual([0, null]);
    expect(Calendar.getCalendars).toHaveBeenLastCalledWith('event');
  });
});

test("another phone's calendar is not read, nor a second one without Pro", async () => {
  await connect({ deviceId: 'old-phone' }, { id: 'newer', createdAt: 2 });
  expect(await sync(SHAPES.ios.swim(SWIM))).toEqual([]);
});

test('calendars are read at once, hourly while open, on each return and by the background task', async () => {
  const reads = jest.mocked(Calendar.listEvents).mockResolvedValue([]).mock.calls;
  await render(<CalendarSync />);
  const setAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1] as (
    state: AppStateStatus,
  ) => void;
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(reads).toHaveLength(2);
  setAppState('background');
  await jest.advanceTimersByTimeAsync(3 * HOUR);
  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(reads).toHaveLength(3);
  await screen.unmount();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('refresh-calendars', { minimumInterval: 60 });
  expect(await backgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(replanNudges).toHaveBeenCalledTimes(1);
  expect(reads).toHaveLength(4);
});

test('with permission denied, a banner opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  allow(false);
  await sync();
  await render(<PermissionBanner />, { wrapper: NavigationContainer });
  await fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
});

test('the calendars not yet connected are offered, and Expo Go says what it needs', async () => {
  const onChoose = jest.fn();
  const showChoice = () =>
    render(<DeviceCalendarChoice phone={deviceCalendars as never} chosenId={null} onChoose={onChoose} />, {
      wrapper: NavigationContainer,
    });
  showCalendars(SHAPES.ios.calendar, { ...SHAPES.ios.calendar, id: 'other', title: 'School' });
  await showChoice();
  await fireEvent.press(await screen.findByRole('radio'));
  expect(onChoose.mock.lastCall[0]).toEqual({ id: 'other', title: 'School', account: 'iCloud' });

  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  await showChoice();
  expect(await screen.findByText(/needs a development build/)).toBeTruthy();
});

test('a new phone takes the link over, and events keep what the family added', async () => {
  const [{ event } = { event: null }] = await sync(SHAPES.ios.swim(SWIM));
  await appStore.save([
    { entity: 'event', id: event?.id ?? '', fields: { drainScore: 3 } },
    { entity: 'calendar', id: 'work', fields: { deviceId: 'old-phone', deviceCalendarId: 'old' } },
  ]);
  jest
    .mocked(Calendar.listEvents)
    .mockResolvedValue(
      [SWIM, SWIM + WEEK].map((start) => ({ ...SHAPES.ios.swim(start), id: 'new' })) as never,
    );
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons?.[1]?.onPress?.());
  await render(<SourcePanel calendar={appStore.getState().view?.rows.get('calendar', 'work') as never} />, {
    wrapper: NavigationContainer,
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Link on this phone' }));
  await fireEvent.press(await screen.findByRole('radio'));
  await waitFor(() => expect(shown().map(({ drainScore }) => drainScore)).toEqual([3, 3]));
});

test('pulling to refresh reads the calendars, and says when there is no connection', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  jest.mocked(Calendar.listEvents).mockResolvedValue([SHAPES.ios.swim(SWIM)] as never);
  const { result } = await renderHook(useRefreshCalendars);
  await act(() => result.current.onRefresh());
  await waitFor(() => expect(result.current.refreshing).toBe(false));
  expect(shown()).toHaveLength(1);
  expect(announce).toHaveBeenLastCalledWith('Needs a connection');
});
