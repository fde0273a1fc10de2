import * as z from 'zod';
import { repeatProblem } from '../../repeat';
import { declareEntity } from '../declaration';
import { TEXT_LIMITS } from '../limits';
import { TIMING_FIELDS, timingFields, timingProblem } from '../timing';
import { dateRange, drainScore, flag, itemTitle, rowId, stopFields, textUpTo } from '../values';

const dateRanges = z.array(dateRange).max(100).default([]);
const repeatRule = textUpTo(500).pipe(
  z.string().superRefine((rule, context) => {
    const message = repeatProblem(rule);
    if (message !== null) context.addIssue({ code: 'custom', message });
  }),
);

/** A one-off, or a whole series. */
export const event = declareEntity({
  fields: {
    /** The owner. A synced event follows its calendar's member, so that assigning a calendar is one edit. */
    memberId: rowId,
    /** Who else attends. */
    attendeeIds: z.array(rowId).max(30).default([]),
    /** Set on a synced event, null on a local one. */
    calendarId: rowId.nullable().default(null),
    /** An opaque hash by which the importer knows the event again under a new source id. */
    sourceKey: textUpTo(64).nullable().default(null),
    title: itemTitle,
    notes: textUpTo(TEXT_LIMITS.notes).default(''),
    ...timingFields,
    ...stopFields,
    /** An all-day event blocks time only when it is busy. */
    busy: flag,
    /** Declined or marked free at its source. */
    context: flag,
    /** Null takes the default: 1 for a local event, and its calendar's for a synced one. */
    drainScore: drainScore.nullable().default(null),
    private: flag,
    /** A local series' RFC 5545 rule, without the "RRULE:". */
    repeat: repeatRule.nullable().default(null),
    /** A synced series: its `occurrence` rows are its only occurrences. */
    listsOccurrences: flag,
    /** Dates on which a local series does not take place. */
    pauses: dateRanges,
    /** Dates on which nobody needs to take or collect. */
    dutyPauses: dateRanges,
    /** The template that the checklist came from, which may since have been deleted. */
    checklistId: rowId.nullable().default(null),
    /** The viewer gets the times alone. */
    redacted: flag,
  },
  together: [TIMING_FIELDS],
  problem: timingProblem,
  points: { memberId: ['member'], attendeeIds: ['member'], calendarId: ['calendar'], placeId: ['place'] },
  fixed: ['calendarId'],
  serverOnly: ['hiddenStop', 'redacted'],
  writtenBy: 'eventRule',
  seenBy: 'eventRule',
  othersSee: [
    ...TIMING_FIELDS,
    'memberId',
    'attendeeIds',
    'calendarId',
    'travelMin',
    'busy',
    'context',
    'drainScore',
    'private',
    'repeat',
    'listsOccurrences',
    'pauses',
    'dutyPauses',
  ],
  standIns: { title: 'Busy', redacted: true },
});
