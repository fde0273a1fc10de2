import type { Area } from '../area';

export const travelArea: Area = {};
