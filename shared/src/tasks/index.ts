export * from './blockEdits';
export * from './fromDraft';
export * from './groups';
export * from './status';
export * from './stepEdits';
export * from './taskEdits';
export * from './taskForm';
