import * as z from 'zod';
import { declareEntity } from '../declaration';
import { isKnownZone } from '../../time';
import { TEXT_LIMITS } from '../limits';
import { instant, requiredText, textUpTo } from '../values';

export const household = declareEntity({
  fields: {
    name: requiredText(TEXT_LIMITS.name, 'Give the household a name.'),
    timeZone: z.string().max(64).refine(isKnownZone, 'That is not a known time zone.'),
    country: z.string().regex(/^[A-Z]{2}$/, 'Choose a country.'),
    /** The state or region whose public holidays apply. */
    region: textUpTo(16).nullable().default(null),
    createdAt: instant,
  },
  together: [['country', 'region']],
  fixed: ['createdAt'],
  writtenBy: 'householdRule',
  seenBy: 'everyone',
});
