import { ESTIMATE_MIN } from '@family-calendar/shared/model';
import type { SubtasksReply } from '@family-calendar/shared/protocol';
import type { Task } from '@family-calendar/shared/tasks';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { proposeSteps } from '../../api/ai';
import { askToChoose, showToast } from '../../components';
import { appStore } from '../../store/appStore';
import type { StepField, StepsForm } from './stepsForm';

const blankStep = (): StepsForm['steps'][number] => ({ title: '', estimateMin: 2 * ESTIMATE_MIN.least });

interface StepEditing {
  fields: StepField[];
  proposal: UseMutationResult<SubtasksReply, Error, void>;
  add(): void;
  move(from: number, to: number): void;
  offerOptions(index: number): Promise<void>;
}

/** The list being edited. A task with no steps yet opens with proposed ones, or with a blank one to type in. */
export function useStepEditing(
  { title, estimateMin }: Task,
  { control, getValues }: UseFormReturn<StepsForm>,
): StepEditing {
  const { fields, append, insert, move, remove, replace } = useFieldArray({
    control,
    name: 'steps',
    keyName: 'key',
  });
  const written = (): StepsForm['steps'] => getValues('steps').filter((step) => step.title.trim() !== '');
  const proposal = useMutation({
    mutationFn: () => proposeSteps(appStore.api, { title, estimateMin }),
    onSuccess: ({ steps }) => replace([...written(), ...steps]),
    onError: () => getValues('steps').length === 0 && replace([blankStep()]),
  });
  const { mutate: propose } = proposal;
  useEffect(() => {
    if (getValues('steps').length === 0) propose();
  }, [getValues, propose]);

  async function offerOptions(index: number): Promise<void> {
    const step = getValues(`steps.${index}`);
    const choice = await askToChoose({
      title: step.title.trim() || `Step ${index + 1}`,
      options: [
        ...(index > 0 ? [{ value: -1, label: 'Move up' }] : []),
        ...(index < fields.length - 1 ? [{ value: 1, label: 'Move down' }] : []),
        { value: 0, label: 'Delete', destructive: true },
      ],
    });
    if (choice === null) return;
    if (choice !== 0) return move(index, index + choice);
    remove(index);
    showToast('Step deleted', {
      undo: () => insert(Math.min(index, getValues('steps').length), step, { shouldFocus: false }),
    });
  }

  return { fields, proposal, move, offerOptions, add: () => append(blankStep()) };
}
