import type { Area } from '../area';

export const reviewArea: Area = {};
