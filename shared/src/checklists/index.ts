export * from './checklist';
export { keywordsOf, templatesInOrder } from './matching';
export * from './templates';
