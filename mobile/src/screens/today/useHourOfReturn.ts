import { HOUR } from '@family-calendar/shared/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const thisHour = (): number => Math.floor(Date.now() / HOUR);

/** Changes when the user comes back to the app in a later hour, and never while they are looking. */
export function useHourOfReturn(): number {
  const [hour, setHour] = useState(thisHour);
  useEffect(() => {
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && setHour(thisHour()),
    );
    return () => listener.remove();
  }, []);
  return hour;
}
