import { defineBackgroundWork } from '../../platform/background';
import { replanNudges } from '../nudges/nudger';
import { syncCalendars } from './refresh';

// Imported by the app's entry file, since the system may start the app with no screen.
defineBackgroundWork(async () => {
  await syncCalendars().finally(replanNudges);
});
