export * from './householdRows';
export * from './householdView';
export * from './listedRows';
export * from './reach';
export * from './rowIndex';
export * from './withEdits';
