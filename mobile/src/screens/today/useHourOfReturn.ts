import { HOUR, MINUTE } from '@family-calendar/shared/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const thisHour = (): number => Math.floor(Date.now() / HOUR);
/** A laptop's lid closes without a word to the page. A pulse that comes this late is the only sign. */
const ASLEEP_FROM = 10 * MINUTE;

/** Changes when the user comes back to the app in a later hour, and never while they are looking. */
export function useHourOfReturn(): number {
  const [hour, setHour] = useState(thisHour);
  useEffect(() => {
    let lastPulse = Date.now();
    const pulse = setInterval(() => {
      if (Date.now() - lastPulse >= ASLEEP_FROM) setHour(thisHour());
      lastPulse = Date.now();
    }, MINUTE);
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && setHour(thisHour()),
    );
    return () => {
      clearInterval(pulse);
      listener.remove();
    };
  }, []);
  return hour;
}
