export * from './amounts';
export * from './moments';
export * from './weeks';
export * from './wording';
