import { rowWithDefaults } from '@family-calendar/shared/model';
import { stepsOf } from '@family-calendar/shared/tasks';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { proposeSteps } from '../../../api/ai';
import { CallError } from '../../../api/callError';
import { storeWithRows } from '../../../testing/storeWithRows';
import { StepsReviewScreen } from '../StepsReviewScreen';

let mockReorder: (move: { from: number; to: number }) => void;

jest.mock('../../../api/ai');
// The real list is drawn. Only the finger is missing, so its drop is played by hand.
jest.mock('react-native-reorderable-list', () => {
  const actual = jest.requireActual('react-native-reorderable-list');
  const List = actual.default;
  function ListWithDrop(props) {
    mockReorder = props.onReorder;
    return <List {...props} />;
  }
  return { ...actual, __esModule: true, default: ListWithDrop };
});

const Stack = createNativeStackNavigator();

async function openReview() {
  const store = await storeWithRows(
    {
      household: [
        rowWithDefaults('household', 'home', { name: 'Test', timeZone: 'UTC', country: 'GB', createdAt: 0 }),
      ],
      member: [
        rowWithDefaults('member', 'me', {
          userId: 'user',
          displayName: 'Alex',
          colour: '#1976D2',
          role: 'organiser',
          createdAt: 0,
        }),
      ],
      task: [
        rowWithDefaults('task', 'piano', {
          memberId: 'me',
          title: 'Tune the piano',
          deadline: '2199-01-01',
          createdAt: 0,
        }),
      ],
    },
    'me',
  );
  const routes = [{ name: 'Start' }, { name: 'StepsReview', params: { taskId: 'piano' } }];
  await render(
    <GestureHandlerRootView>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
        <NavigationContainer initialState={{ index: 1, routes }}>
          <Stack.Navigator>
            <Stack.Screen name="Start">{() => null}</Stack.Screen>
            <Stack.Screen name="StepsReview" component={StepsReviewScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  return () => stepsOf(store.getState().view.rows, 'piano').map(({ title }) => title);
}

test('a dragged step is saved in its new place, with what was typed in it', async () => {
  const steps = ['Lid', 'Low', 'High'].map((title) => ({ title, estimateMin: 5 }));
  jest.mocked(proposeSteps).mockResolvedValue({ steps, source: 'general' });
  const savedTitles = await openReview();
  await fireEvent.changeText(await screen.findByLabelText('Title of step 3'), 'High notes');
  await act(async () => mockReorder({ from: 2, to: 0 }));
  expect(screen.getByLabelText('Title of step 1')).toHaveDisplayValue('High notes');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(savedTitles()).toEqual(['High notes', 'Lid', 'Low']));
});

test('junk from the model leads to typing the steps', async () => {
  jest.mocked(proposeSteps).mockRejectedValue(new CallError('unreadable', 'No usable steps.'));
  const savedTitles = await openReview();
  await screen.findByText('No usable steps. You can write your own.');
  await fireEvent.changeText(screen.getByLabelText('Title of step 1'), 'Open the lid');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(savedTitles()).toEqual(['Open the lid']));
});
