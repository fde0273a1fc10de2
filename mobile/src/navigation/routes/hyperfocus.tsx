import type { Area } from '../area';

export const hyperfocusArea: Area = {};
