import { defineBackgroundWork, wantBackgroundWork } from '../../platform/background';
import { appStore } from '../../store/appStore';
import { calendarsReadHere } from './links';
import { syncCalendars } from './refresh';

// Imported by the app's entry file, since the system may start the app with no screen.
defineBackgroundWork(async () => {
  await syncCalendars();
  const { view } = appStore.getState();
  // With no view the keychain may only be locked, so the work stays wanted.
  if (view && calendarsReadHere(view).length === 0) await wantBackgroundWork(false);
});
