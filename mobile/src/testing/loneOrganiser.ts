import { rowWithDefaults } from '@family-calendar/shared/model';
import type { RowLists } from '@family-calendar/shared/rows';

/** A household whose one member has the id `me`, for `storeWithRows`. */
export function loneOrganiser(timeZone = 'Europe/London'): RowLists {
  const me = {
    userId: 'user',
    displayName: 'Me',
    colour: '#1976D2',
    role: 'organiser',
    createdAt: 1,
  } as const;
  return {
    household: [
      rowWithDefaults('household', 'home', { name: 'Test', timeZone, country: 'GB', createdAt: 1 }),
    ],
    member: [rowWithDefaults('member', 'me', me)],
  };
}
