import type { Area } from '../area';

export const suggestArea: Area = {};
