import { rowWithDefaults } from '@family-calendar/shared/model';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { loneOrganiser } from '../../../testing/loneOrganiser';
import { storeWithRows } from '../../../testing/storeWithRows';
import { TaskEditorScreen } from '../../tasks/TaskEditorScreen';
import { TasksTab } from '../../tasks/TasksTab';
import { SuggestScreen } from '../SuggestScreen';

const Stack = createNativeStackNavigator();

async function openAndType(text: string) {
  const entitlement = [rowWithDefaults('entitlement', 'user', { isPro: true })];
  const store = await storeWithRows({ ...loneOrganiser(), entitlement }, 'me');
  await render(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: 'Tasks' }, { name: 'Suggest' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Tasks" component={TasksTab} />
        <Stack.Screen name="Suggest" component={SuggestScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await fireEvent.changeText(screen.getByLabelText('What needs doing?'), text);
  return store;
}

const cards = () => screen.queryAllByRole('button', { name: /^Accept / });

test('a corrected chip outlasts more typing, and a card accepted offline reaches the list', async () => {
  const store = await openAndType('water the plants');
  await fireEvent.press(screen.getByRole('button', { name: '30 min, by default. Change' }));
  await fireEvent.press(screen.getByRole('radio', { name: '15 min' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await fireEvent.changeText(screen.getByLabelText('What needs doing?'), 'water the plants, easy one');
  await fireEvent.press(cards()[0]);

  expect(await screen.findByRole('checkbox', { name: 'Done: Water the plants' })).toBeTruthy();
  const { rows } = store.getState().view;
  const [task] = rows.all('task');
  expect(task).toMatchObject({ estimateMin: 15, energy: 'low' });
  expect(rows.under('block', task.id).map(({ start, end }) => end - start)).toEqual([15 * 60_000]);
});

test('text with no task in it opens the editor with the text kept', async () => {
  await openAndType('by Friday');
  await fireEvent.press(screen.getByRole('button', { name: /Enter it by hand/ }));
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('by Friday');
});

test('a request that is too long says so, offers nothing and keeps the text', async () => {
  const text = 'tidy '.repeat(401);
  await openAndType(text);
  expect(screen.getByText(/over 2,000 characters/)).toBeTruthy();
  expect(cards()).toEqual([]);
  expect(screen.getByLabelText('What needs doing?')).toHaveDisplayValue(text, { normalizer: String });
});
