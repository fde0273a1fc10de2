import type { Area } from '../area';

export const onboardingArea: Area = {};
