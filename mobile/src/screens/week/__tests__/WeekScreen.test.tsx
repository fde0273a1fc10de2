import { rowWithDefaults } from '@family-calendar/shared/model';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { storeWithRows } from '../../../testing/storeWithRows';
import { WeekScreen } from '../WeekScreen';

jest.mock('../../../hooks/useHolidays', () => ({ useHolidays: () => new Map() }));

const Tabs = createBottomTabNavigator();

test('on a phone, Week draws an event with its trip and pages to the next week', async () => {
  const start = Date.UTC(2090, 2, 1, 10);
  const store = await storeWithRows(
    {
      household: [
        rowWithDefaults('household', 'h', { name: 'Test', timeZone: 'UTC', country: 'GB', createdAt: 0 }),
      ],
      member: [
        rowWithDefaults('member', 'me', {
          userId: 'u',
          displayName: 'Me',
          colour: '#1976D2',
          role: 'organiser',
          createdAt: 0,
        }),
      ],
      event: [
        rowWithDefaults('event', 'e', {
          memberId: 'me',
          title: 'Dentist',
          location: 'Mill Lane',
          start,
          end: start + 3_600_000,
        }),
      ],
    },
    'me',
  );
  await render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="Week" component={WeekScreen} initialParams={{ date: '2090-03-01' }} />
        </Tabs.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  expect(screen.getByLabelText(/^Dentist, 10:00/)).toBeTruthy();
  expect(screen.getByLabelText(/^Listening time.*9:45.*Mill Lane/)).toBeTruthy();
  await fireEvent.press(screen.getByLabelText('Next week'));
  expect(screen.getByText(/A free week/)).toBeTruthy();
  await screen.unmount();
  await store.stop();
}, 60_000);
