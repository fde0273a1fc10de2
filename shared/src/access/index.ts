export * from './audiences';
export { undoKeyOf } from './dutyRule';
export * from './memberChanges';
export { childFlagRefusal } from './memberRules';
export * from './roles';
export { nameOf, type Denial, type Write } from './write';
export * from './writeRules';
