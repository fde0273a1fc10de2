export * from './amounts';
export * from './moments';
