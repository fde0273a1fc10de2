import { declareEntity } from '../declaration';
import { flag, instant, textUpTo } from '../values';

/** Its id is the user's. Only the server writes it. */
export const entitlement = declareEntity({
  fields: {
    isPro: flag,
    planId: textUpTo(32).nullable().default(null),
    expiresAt: instant.nullable().default(null),
  },
  together: [['isPro', 'planId', 'expiresAt']],
  writtenBy: 'server',
  seenBy: 'everyone',
});
