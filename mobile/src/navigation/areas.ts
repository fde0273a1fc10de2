import type { ComponentType } from 'react';
import type { TabParams } from '../screens/routeTypes';
import type { Area, StackRoute } from './area';
import { calendarsArea } from './routes/calendars';
import { checklistsArea } from './routes/checklists';
import { eventArea } from './routes/event';
import { familyArea } from './routes/family';
import { householdArea } from './routes/household';
import { hyperfocusArea } from './routes/hyperfocus';
import { itemArea } from './routes/item';
import { onboardingArea } from './routes/onboarding';
import { paywallArea } from './routes/paywall';
import { reviewArea } from './routes/review';
import { settingsArea } from './routes/settings';
import { signInArea } from './routes/signIn';
import { stepsArea } from './routes/steps';
import { suggestArea } from './routes/suggest';
import { tasksArea } from './routes/tasks';
import { todayArea } from './routes/today';
import { travelArea } from './routes/travel';
import { upNextArea } from './routes/upNext';
import { voiceArea } from './routes/voice';
import { weekArea } from './routes/week';

/** Tabs appear in this order. */
const AREAS: Area[] = [
  signInArea,
  onboardingArea,
  todayArea,
  weekArea,
  familyArea,
  tasksArea,
  settingsArea,
  paywallArea,
  reviewArea,
  eventArea,
  itemArea,
  upNextArea,
  travelArea,
  suggestArea,
  stepsArea,
  voiceArea,
  calendarsArea,
  checklistsArea,
  hyperfocusArea,
  householdArea,
];

// Area has matched each screen to its route's params. The navigators take them all as one list.
type AnyRoute = StackRoute<object>;

export const STACK_ROUTES = AREAS.flatMap(({ routes = {} }) =>
  Object.entries(routes).map(([name, route]) => ({ ...(route as AnyRoute), name: name as keyof AppRoutes })),
);

export const TAB_ROUTES = AREAS.flatMap(({ tabs = {} }) =>
  Object.entries(tabs).map(([name, route]) => ({
    ...(route as Pick<AnyRoute, 'screen' | 'pro'>),
    name: name as keyof TabParams,
  })),
);

export const BACKGROUNDS = AREAS.flatMap(({ background }): (() => ComponentType)[] =>
  background ? [background] : [],
);

export const lockedScreen = AREAS.find(({ locked }) => locked)?.locked;
