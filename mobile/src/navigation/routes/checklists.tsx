import type { Area } from '../area';

export const checklistsArea: Area = {};
