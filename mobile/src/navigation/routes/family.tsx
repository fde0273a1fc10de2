import type { Area } from '../area';

export const familyArea: Area = {};
