import * as z from 'zod';
import { energy, estimateMinutes, localDate, rowId, slotLimit, wallMinutes } from '../model';

export const REQUEST_TOO_LONG = 'That is over 2,000 characters. Shorten it, or add it in two goes.';

/** What a request says about one task. Whatever it does not say is null, so that a default shows as one. */
export const taskDraft = z.object({
  title: z.string(),
  deadline: localDate.nullable(),
  dueTime: wallMinutes.nullable(),
  /** No deadline was named: it is the end of the time that the user asked for ("tomorrow morning"). */
  dueImplied: z.boolean(),
  estimateMin: estimateMinutes.nullable(),
  energy: energy.nullable(),
  location: z.string().nullable(),
  memberId: rowId.nullable(),
  errand: z.boolean(),
  anywhere: z.boolean(),
  limits: z.array(slotLimit),
  /** Something in the request that cannot be used as it is, in words for the user. */
  problem: z.string().nullable(),
  /** Something that was read otherwise than the user may expect. It does not stop the task being saved. */
  note: z.string().nullable(),
});
export type TaskDraft = z.infer<typeof taskDraft>;

export const EMPTY_DRAFT: TaskDraft = {
  title: '',
  deadline: null,
  dueTime: null,
  dueImplied: false,
  estimateMin: null,
  energy: null,
  location: null,
  memberId: null,
  errand: false,
  anywhere: false,
  limits: [],
  problem: null,
  note: null,
};
