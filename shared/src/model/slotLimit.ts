import * as z from 'zod';
import { instant, itemTitle, localDate, wallHours, wholeNumber } from './values';

/** 0 is Sunday. */
const weekdays = z.array(wholeNumber(0, 6)).min(1).max(7);

/** Something that the user said about when a task may be done. A slot keeps all of a task's limits. */
export const slotLimit = z.discriminatedUnion('kind', [
  /** "On Saturday", or with `statesHours` "tomorrow morning", which overrides the working window. */
  z.object({ kind: z.literal('period'), from: instant, to: instant, statesHours: z.boolean() }),
  /** "At 3": this start first if it is free, then the nearest times that day. */
  z.object({ kind: z.literal('startAt'), at: instant }),
  z.object({ kind: z.literal('notBefore'), at: instant }),
  z.object({ kind: z.literal('notOnDate'), date: localDate }),
  z.object({ kind: z.literal('onWeekdays'), weekdays }),
  z.object({ kind: z.literal('notOnWeekdays'), weekdays }),
  /** "Mornings only", on any day. */
  wallHours.extend({ kind: z.literal('inHours') }),
  wallHours.extend({ kind: z.literal('notInHours') }),
  /** "After the school run": on a day with an item of that title, after or before it. */
  z.object({ kind: z.literal('afterItem'), title: itemTitle }),
  z.object({ kind: z.literal('beforeItem'), title: itemTitle }),
]);
export type SlotLimit = z.infer<typeof slotLimit>;

/** On one task. */
export const MOST_SLOT_LIMITS = 40;
