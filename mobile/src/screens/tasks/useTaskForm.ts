import { canBeDoneAnywhere, isErrand } from '@family-calendar/shared/language';
import { stopLocation } from '@family-calendar/shared/schedule';
import { taskForm, taskFormOf, type Task, type TaskForm } from '@family-calendar/shared/tasks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

type TaskFormState = UseFormReturn<TaskForm> & { opened: TaskForm };

function guessedSwitches({ title, location }: TaskForm): Pick<TaskForm, 'errand' | 'anywhere'> {
  const goesOut = stopLocation(location) !== null;
  return { errand: goesOut || isErrand(title), anywhere: !goesOut && canBeDoneAnywhere(title) };
}

/** The errand and anywhere switches follow the title and place, for as long as the user agrees with them. */
export function useTaskForm(task: Task): TaskFormState {
  const [opened] = useState(() => taskFormOf(task));
  const form = useForm<TaskForm>({ resolver: zodResolver(taskForm), defaultValues: opened });
  const { subscribe, setValue } = form;
  useEffect(() => {
    let earlier = guessedSwitches(opened);
    return subscribe({
      name: ['title', 'location'],
      formState: { values: true },
      callback({ values }) {
        const [before, guess] = [earlier, guessedSwitches(values)];
        earlier = guess;
        for (const name of ['errand', 'anywhere'] as const) {
          if (values[name] === before[name] && guess[name] !== before[name]) setValue(name, guess[name]);
        }
      },
    });
  }, [opened, subscribe, setValue]);
  return { ...form, opened };
}
