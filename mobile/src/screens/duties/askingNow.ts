import type { Asker } from '@family-calendar/shared/duties';
import type { MyHousehold } from '../../hooks';

/** To the millisecond, since the time is what tells one ask from the next. */
export function askingNow({ me }: MyHousehold): Asker {
  return { memberId: me.id, now: Date.now() };
}
