import type * as Phone from './dialogs';

export const askInSystemAlert: typeof Phone.askInSystemAlert = () => undefined;

export const guardClosing: typeof Phone.guardClosing = () => {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
