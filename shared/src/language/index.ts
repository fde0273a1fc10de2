export * from './context';
export * from './draft';
export * from './readRequests';
export * from './taskKind';
