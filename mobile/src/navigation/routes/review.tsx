import { ReviewScreen } from '../../screens/review/ReviewScreen';
import type { Area } from '../area';

export const reviewArea: Area = {
  routes: { Review: { screen: () => ReviewScreen, title: 'Your changes', path: 'review' } },
};
