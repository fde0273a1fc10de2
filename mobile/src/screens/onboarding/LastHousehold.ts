import { useEffect } from 'react';
import * as z from 'zod';
import { useDeviceValue, useHousehold } from '../../hooks';
import type { DeviceValue } from '../../store/deviceValues';

/** Its name, so that onboarding can say why someone is back there. */
export const LAST_HOUSEHOLD: DeviceValue<string> = { name: 'lastHousehold', schema: z.string(), initial: '' };

export function RememberHousehold(): null {
  const { name } = useHousehold().household;
  const [, remember] = useDeviceValue(LAST_HOUSEHOLD);
  useEffect(() => remember(name), [name, remember]);
  return null;
}
