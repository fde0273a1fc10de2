import type { Area } from '../area';

export const calendarsArea: Area = {};
