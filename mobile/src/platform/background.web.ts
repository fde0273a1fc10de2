import type * as Phone from './background';

// A closed tab runs nothing, and a browser has no calendar that could be read again.
export const defineBackgroundWork: typeof Phone.defineBackgroundWork = () => undefined;
export const scheduleBackgroundWork: typeof Phone.scheduleBackgroundWork = () => Promise.resolve();
