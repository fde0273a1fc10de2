import type { Area } from '../area';

export const paywallArea: Area = {};
