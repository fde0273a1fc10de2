import type { Area } from '../area';

export const signInArea: Area = {};
