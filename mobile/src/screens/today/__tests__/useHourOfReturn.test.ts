import { HOUR, MINUTE } from '@family-calendar/shared/time';
import { act, renderHook } from '@testing-library/react-native';
import { useHourOfReturn } from '../useHourOfReturn';

test('waking from sleep is a return, and hours of looking are not', async () => {
  jest.useFakeTimers({ now: 7 * HOUR, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { result } = await renderHook(useHourOfReturn);
  await act(() => jest.advanceTimersByTimeAsync(2 * HOUR));
  expect(result.current).toBe(7);
  jest.setSystemTime(15 * HOUR);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  expect(result.current).toBe(15);
});
