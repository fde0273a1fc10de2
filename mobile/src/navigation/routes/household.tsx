import type { Area } from '../area';

export const householdArea: Area = {};
