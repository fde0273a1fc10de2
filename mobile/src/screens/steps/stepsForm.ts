import { MOST_STEPS, proposedStep } from '@family-calendar/shared/protocol';
import type { FieldArrayWithId } from 'react-hook-form';
import * as z from 'zod';

export const stepsForm = z.object({
  steps: z.array(proposedStep.extend({ id: z.string().optional() })).max(MOST_STEPS),
});
export type StepsForm = z.infer<typeof stepsForm>;

/** `key` names the row on screen; `id` is set on a step that is already saved. */
export type StepField = FieldArrayWithId<StepsForm, 'steps', 'key'>;
