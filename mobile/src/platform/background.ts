import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh-calendars';
const EVERY_MINUTES = 60;

/** Call it as the bundle loads: the system may start the app with no screen, only to run this. */
export function defineBackgroundWork(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** The system decides when it really runs. Expo Go and simulators never do. */
export async function scheduleBackgroundWork(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
