import type { Area } from '../area';

export const todayArea: Area = {};
