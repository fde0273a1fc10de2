import type { Area } from '../area';

export const upNextArea: Area = {};
