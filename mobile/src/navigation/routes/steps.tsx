import { StepsReviewScreen } from '../../screens/steps/StepsReviewScreen';
import type { Area } from '../area';

export const stepsArea: Area = {
  routes: {
    StepsReview: {
      screen: () => StepsReviewScreen,
      title: 'Steps',
      path: 'task/:taskId/steps',
      modal: true,
      pro: 'breakDown',
    },
  },
};
