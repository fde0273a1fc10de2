import { zodResolver } from '@hookform/resolvers/zod';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Alert } from 'react-native';
import * as z from 'zod';
import { DateRow, FormNumber, TimeRow, ToastHost, useFormHeader } from '..';

const Stack = createNativeStackNavigator();
const schema = z.object({ minutes: z.number().int().max(480, 'At most 480.') });
const Home = () => null;

async function openForm(save) {
  function Editor() {
    const { control, formState, handleSubmit } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { minutes: 15 },
    });
    const onSave = handleSubmit(async (values) => {
      await save(values);
      close();
    });
    const { close } = useFormHeader({ dirty: formState.isDirty, onSave });
    return <FormNumber control={control} name="minutes" label="Minutes" unit="min" presets={[5, 30]} />;
  }
  const navigation = createNavigationContainerRef();
  await render(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Home' }, { name: 'Editor' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Editor" component={Editor} />
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>,
  );
  return () => navigation.getCurrentRoute().name;
}

const press = (label) => fireEvent.press(screen.getByLabelText(label));
const type = (text) => fireEvent.changeText(screen.getByLabelText('Minutes'), text);

test('text that is no number gets a message and stays as typed', async () => {
  const save = jest.fn();
  await openForm(save);
  await type('ten');
  await press('Save');
  expect(await screen.findByText('Enter a whole number.')).toBeTruthy();
  expect(screen.getByDisplayValue('ten')).toBeTruthy();
  expect(save).not.toHaveBeenCalled();
});

test('a preset replaces typed text, and saving closes without a question', async () => {
  const save = jest.fn();
  const route = await openForm(save);
  await type('7');
  await fireEvent.press(screen.getByText('30 min'));
  expect(screen.getByDisplayValue('30')).toBeTruthy();
  await press('Save');
  expect(save).toHaveBeenCalledWith({ minutes: 30 });
  expect(route()).toBe('Home');
});

test('a failed save is shown and the form stays open', async () => {
  const route = await openForm(() => Promise.reject(new Error('Storage is full.')));
  await type('20');
  await press('Save');
  expect(await screen.findByText('Storage is full.')).toBeTruthy();
  expect(route()).toBe('Editor');
});

test('leaving unsaved changes asks first', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const answer = (label) => act(() => alert.mock.lastCall[2].find(({ text }) => text === label).onPress());
  const route = await openForm(jest.fn());
  await type('20');
  await press('Close');
  await answer('Keep editing');
  expect(route()).toBe('Editor');
  await press('Close');
  await answer('Discard');
  expect(route()).toBe('Home');
});

test('the system pickers give back a date and a wall time', async () => {
  const onChange = jest.fn();
  await render(
    <>
      <DateRow label="Due" value="2027-03-13" onChange={onChange} />
      <TimeRow label="At" value={540} onChange={onChange} />
    </>,
  );
  const pick = (label, moment) =>
    fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp: Date.parse(moment) } });
  await pick('Due', '2027-03-14T12:00Z');
  await pick('At', '2020-01-01T23:45Z');
  expect(onChange.mock.calls).toEqual([['2027-03-14'], [1425]]);
});

test('a second tap on ✓ saves nothing more, and a slow save shows that it is working', async () => {
  let finish = () => {};
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  const route = await openForm(save);
  await press('Save');
  await press('Save');
  expect(await screen.findByLabelText('Working')).toBeTruthy();
  await act(async () => finish());
  expect(save).toHaveBeenCalledTimes(1);
  expect(route()).toBe('Home');
});
