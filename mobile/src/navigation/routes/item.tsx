import type { Area } from '../area';

export const itemArea: Area = {};
