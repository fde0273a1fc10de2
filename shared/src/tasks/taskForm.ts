import * as z from 'zod';
import { ENTITIES } from '../model';

/** What the user may set on a task, by the entity's own rules. */
export const taskForm = z
  .object(ENTITIES.task.fields)
  .pick({
    title: true,
    memberId: true,
    deadline: true,
    dueTime: true,
    estimateMin: true,
    energy: true,
    location: true,
    placeId: true,
    travelMin: true,
    errand: true,
    anywhere: true,
    allowedHours: true,
    limits: true,
    private: true,
  })
  .required();
export type TaskForm = z.infer<typeof taskForm>;

const FORM_FIELDS = taskForm.keyof().options;

export function taskFormOf(task: TaskForm): TaskForm {
  return Object.fromEntries(FORM_FIELDS.map((name) => [name, task[name]])) as TaskForm;
}

/** Only what the user changed, so that another device's edits to the rest stand. */
export function taskFormChanges(opened: TaskForm, saved: TaskForm): Partial<TaskForm> {
  const tidy = { ...saved, location: saved.location || null };
  const changed = FORM_FIELDS.filter((name) => JSON.stringify(tidy[name]) !== JSON.stringify(opened[name]));
  return Object.fromEntries(changed.map((name) => [name, tidy[name]]));
}
