import type { Area } from '../area';

export const weekArea: Area = {};
