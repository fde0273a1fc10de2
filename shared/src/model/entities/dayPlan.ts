import { declareEntity } from '../declaration';
import { flag, localDate, rowId, wallHours } from '../values';

/** How one date differs from a member's usual week. */
export const dayPlan = declareEntity({
  fields: {
    memberId: rowId,
    date: localDate,
    /** Replaces the weekday's working window. */
    window: wallHours.nullable().default(null),
    away: flag,
    lowEnergy: flag,
  },
  together: [['window', 'away']],
});
