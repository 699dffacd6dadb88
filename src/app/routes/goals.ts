// Goals, the memorize session and the surah review.
import { onDemand } from '../../ui/onDemand';
import type { Routes } from './route';

export const goalsRoutes: Routes = {
  Goals: {
    path: 'ciljevi',
    component: onDemand(async () => (await import('../../screens/goals/GoalsScreen')).GoalsScreen),
  },
  Memorize: {
    path: 'ciljevi/hifz',
    component: onDemand(async () => (await import('../../screens/memorize/MemorizeScreen')).MemorizeScreen),
  },
  SurahReview: {
    path: 'ciljevi/sura/:surah',
    component: onDemand(
      async () => (await import('../../screens/surah-review/SurahReviewScreen')).SurahReviewScreen,
    ),
  },
};
