import * as z from 'zod';
import { declareEntity } from '../declaration';
import { ESTIMATE_MIN } from '../limits';
import { MOST_SLOT_LIMITS, slotLimit } from '../slotLimit';
import {
  energy,
  estimateMinutes,
  flag,
  instant,
  itemTitle,
  localDate,
  rowId,
  stopFields,
  wallHours,
  wallMinutes,
} from '../values';

/** Its status is derived from `doneAt`, its blocks and the clock, so no automatic write can undo a "done". */
export const task = declareEntity({
  fields: {
    /** The assignee. */
    memberId: rowId,
    /** The adult who gave it to the assignee. */
    givenBy: rowId.nullable().default(null),
    /** Declining hands a task back to its giver and names who declined. */
    declinedBy: rowId.nullable().default(null),
    /** Set on a step. A step is as private as its parent. */
    parentId: rowId.nullable().default(null),
    title: itemTitle,
    deadline: localDate,
    /** 1440 is the end of the due date. With none, slots end before that date begins. */
    dueTime: wallMinutes.nullable().default(null),
    estimateMin: estimateMinutes.default(ESTIMATE_MIN.usual),
    energy: energy.default('medium'),
    ...stopFields,
    errand: flag,
    /** Can be done while waiting between two stops. */
    anywhere: flag,
    /** Such as a shop's opening times. */
    allowedHours: wallHours.nullable().default(null),
    limits: z.array(slotLimit).max(MOST_SLOT_LIMITS).default([]),
    private: flag,
    order: z.number().default(0),
    doneAt: instant.nullable().default(null),
    createdAt: instant,
    redacted: flag,
  },
  together: [
    ['deadline', 'dueTime'],
    ['memberId', 'givenBy', 'declinedBy'],
  ],
  points: { memberId: ['member'], parentId: ['task'], placeId: ['place'] },
  fixed: ['parentId', 'createdAt'],
  serverOnly: ['hiddenStop', 'redacted'],
  writtenBy: 'taskRule',
  seenBy: 'taskRule',
  othersSee: [
    'memberId',
    'parentId',
    'deadline',
    'dueTime',
    'travelMin',
    'anywhere',
    'private',
    'order',
    'doneAt',
    'createdAt',
  ],
  standIns: { title: 'Busy', redacted: true },
});
