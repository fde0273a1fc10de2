import type { Area } from '../area';

export const eventArea: Area = {};
