export * from './batches';
export * from './clock';
export * from './fields';
export * from './merge';
export * from './prepare';
export * from './validation';
export * from './wire';
