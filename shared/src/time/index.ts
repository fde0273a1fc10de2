export * from './dates';
export * from './units';
export * from './wallClock';
export * from './zone';
