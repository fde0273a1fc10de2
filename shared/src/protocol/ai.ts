import * as z from 'zod';
import { REQUEST_TOO_LONG, taskDraft } from '../language/draft';
import { ESTIMATE_MIN, estimateMinutes, itemTitle, TEXT_LIMITS } from '../model';

export const RECORDING_LIMITS = { seconds: 60, bytes: 12 * 1024 * 1024 } as const;
/** The multipart field that holds the recording. */
export const RECORDING_FIELD = 'audio';
export const MOST_STEPS = 30;
export const MOST_ITEM_TITLES = 200;

export const parseRequest = z.object({
  text: z.string('Send the request as text.').max(TEXT_LIMITS.request, REQUEST_TOO_LONG),
  /** Titles in the user's coming days, for "after the school run". */
  itemTitles: z.array(z.string().max(TEXT_LIMITS.title)).max(MOST_ITEM_TITLES).default([]),
});
export type ParseRequest = z.infer<typeof parseRequest>;

/** One draft for each line that holds a task. */
export const parseReply = z.object({ drafts: z.array(taskDraft) });

export const subtasksRequest = z.object({
  title: itemTitle,
  estimateMin: estimateMinutes.default(ESTIMATE_MIN.usual),
});
export type SubtasksRequest = z.infer<typeof subtasksRequest>;

export const proposedStep = z.object({ title: itemTitle, estimateMin: estimateMinutes });
export type ProposedStep = z.infer<typeof proposedStep>;

export const subtasksReply = z.object({
  steps: z.array(proposedStep).min(1).max(MOST_STEPS),
  /** What wrote them: a playbook for this kind of job, the general method, or the operator's language model. */
  source: z.enum(['playbook', 'general', 'model']),
});
export type SubtasksReply = z.infer<typeof subtasksReply>;

export const transcribeReply = z.object({ text: z.string() });
