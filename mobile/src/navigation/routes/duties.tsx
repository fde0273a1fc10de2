import type { Area } from '../area';

export const dutiesArea: Area = {};
