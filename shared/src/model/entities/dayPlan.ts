import { declareEntity } from '../declaration';
import { dayPlanIdOf } from '../ids';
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
  idOf: ({ memberId, date }) => dayPlanIdOf(memberId, date),
  points: { memberId: ['member'] },
  writtenBy: 'itsMemberOrCarer',
  seenBy: 'everyone',
});
