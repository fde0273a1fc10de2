import { declareEntity } from '../declaration';
import { occurrenceIdOf } from '../ids';
import { TIMING_FIELDS, hasTiming, timingFields, timingProblem } from '../timing';
import { drainScore, flag, itemTitle, occurrenceKey, rowId, stopFields } from '../values';

/**
 * One date of a series, where it differs from the series; null fields follow the series,
 * and an empty location is none. In a synced series every occurrence has a row, with its times.
 */
export const occurrence = declareEntity({
  fields: {
    eventId: rowId,
    occurrenceKey,
    cancelled: flag,
    title: itemTitle.nullable().default(null),
    ...timingFields,
    ...stopFields,
    busy: flag.unwrap().nullable().default(null),
    context: flag.unwrap().nullable().default(null),
    drainScore: drainScore.nullable().default(null),
  },
  together: [TIMING_FIELDS],
  problem: (row) => (hasTiming(row) ? timingProblem(row) : null),
  idOf: ({ eventId, occurrenceKey: key }) => occurrenceIdOf(eventId, key),
  points: { eventId: ['event'], placeId: ['place'] },
  serverOnly: ['hiddenStop'],
  writtenBy: 'occurrenceRule',
  seenBy: 'eventViewers',
  othersSee: [
    ...TIMING_FIELDS,
    'eventId',
    'occurrenceKey',
    'cancelled',
    'travelMin',
    'busy',
    'context',
    'drainScore',
  ],
});
