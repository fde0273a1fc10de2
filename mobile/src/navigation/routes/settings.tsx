import type { Area } from '../area';

export const settingsArea: Area = {};
