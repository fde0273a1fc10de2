export * from './ai';
export * from './auth';
export * from './billing';
export * from './errors';
export * from './holidays';
export * from './households';
export * from './sync';
