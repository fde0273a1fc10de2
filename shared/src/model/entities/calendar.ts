import * as z from 'zod';
import { declareEntity } from '../declaration';
import { TEXT_LIMITS } from '../limits';
import { drainScore, flag, instant, requiredText, rowId, textUpTo } from '../values';

export const calendar = declareEntity({
  fields: {
    /** Whose events these are: the adult who connected it, or a child. */
    memberId: rowId,
    connectedBy: rowId,
    /** Only this device imports for the calendar. */
    deviceId: rowId,
    deviceCalendarId: textUpTo(500),
    origin: z.enum(['device', 'file']),
    title: requiredText(TEXT_LIMITS.title, 'Give the calendar a name.'),
    mode: z.enum(['blocking', 'context']),
    /** What the rest of the family sees of an adult's events. */
    sharing: z.enum(['busy', 'details']).default('busy'),
    defaultDrain: drainScore.default(0),
    noTravel: flag,
    muteLate: flag,
    lastSyncAt: instant.nullable().default(null),
    createdAt: instant,
  },
  together: [['deviceId', 'deviceCalendarId']],
  points: { memberId: ['member'], connectedBy: ['member'] },
  fixed: ['createdAt'],
  writtenBy: 'calendarRule',
  seenBy: 'calendarRule',
  othersSee: [
    'memberId',
    'connectedBy',
    'deviceId',
    'origin',
    'mode',
    'sharing',
    'defaultDrain',
    'noTravel',
    'lastSyncAt',
    'createdAt',
  ],
  standIns: { title: 'Calendar', deviceCalendarId: '' },
});
