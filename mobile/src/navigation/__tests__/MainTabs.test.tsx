import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { loneOrganiser } from '../../testing/loneOrganiser';
import { storeWithRows } from '../../testing/storeWithRows';
import { MainTabs } from '../MainTabs';

jest.mock('../../hooks/useHolidays', () => ({ useHolidays: () => new Map() }));
// The whole list of areas would load the microphone and the notifier.
jest.mock('../areas', () => ({
  TAB_ROUTES: [
    { name: 'Today', screen: () => jest.requireActual('../../screens/today/TodayScreen').TodayScreen },
    { name: 'Week', screen: () => jest.requireActual('../../screens/week/WeekScreen').WeekScreen },
  ],
}));

test('on a phone, Week is built out of sight and out of a screen reader’s reach, until its tab is pressed', async () => {
  const store = await storeWithRows(loneOrganiser(), 'me');
  await render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <MainTabs />
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  expect(screen.getByLabelText('Next day')).toBeTruthy();
  await screen.findByLabelText('Next week', { includeHiddenElements: true }, { timeout: 100_000 });
  expect(screen.queryByLabelText('Next week')).toBeNull();

  await fireEvent.press(screen.getByRole('tab', { name: 'Week' }));
  expect(screen.getByLabelText('Next week')).toBeTruthy();
  expect(screen.queryByLabelText('Next day')).toBeNull();
  await screen.unmount();
  await store.stop();
}, 180_000);
