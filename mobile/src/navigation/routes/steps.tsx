import type { Area } from '../area';

export const stepsArea: Area = {};
