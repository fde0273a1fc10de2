import { rowWithDefaults } from '@family-calendar/shared/model';
import { HOUR, MINUTE } from '@family-calendar/shared/time';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { loneOrganiser } from '../../../testing/loneOrganiser';
import { storeWithRows } from '../../../testing/storeWithRows';
import { TodayScreen } from '../../today/TodayScreen';

const mockDrawn: string[] = [];

jest.mock('../../../hooks/useHolidays', () => ({ useHolidays: () => new Map() }));
jest.mock('../../../components/AppText', () => {
  const actual = jest.requireActual('../../../components/AppText');
  return {
    ...actual,
    AppText: (props: { children: unknown }) => {
      if (typeof props.children === 'string') mockDrawn.push(props.children);
      return <actual.AppText {...props} />;
    },
  };
});

const Tabs = createBottomTabNavigator();

test('a tick of the countdown renders the card and nothing else on Today', async () => {
  const start = Date.UTC(2027, 2, 2, 9);
  jest.useFakeTimers({ now: start - 10 * MINUTE, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const event = (title: string, from: number) =>
    rowWithDefaults('event', title, { memberId: 'me', title, start: from, end: from + HOUR });
  await storeWithRows(
    { ...loneOrganiser(), event: [event('Swim', start), event('Lunch', start + 2 * HOUR)] },
    'me',
  );
  await render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="Today" component={TodayScreen} />
        </Tabs.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(mockDrawn.join()).toContain('Lunch');

  mockDrawn.length = 0;
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByTestId('countdown')).toHaveTextContent('9m 54s');
  expect(mockDrawn).toContain('Swim');
  for (const text of mockDrawn)
    expect(screen.getByTestId('up-next')).toHaveTextContent(text, { exact: false });
});
