import type { CurlPattern } from '@/api/schema';
import type { Recommendation } from '@/domain/recommendations';

import { joinWords } from './format';
import { goalLabels } from './profile';
import { ruleCopy } from './scoringRules';

export const recommendationsCopy = {
  formatTitle: (curlPattern: CurlPattern) => `Picked for your ${curlPattern} hair`,
  subtitle: 'Ranked by your score, without your favorites or anything you avoid.',
  allCategories: 'All',
  missingCategories: 'For your routine',
  closestMatches: 'Closest matches',
  closestMatchesHint: 'Not quite great matches, but the best we found for you.',
  offline: 'You’re offline. These are your last picks.',
  unavailableOffline: 'Your picks will appear once you’re back online.',
  awaitingProfile: 'Your picks will appear once your hair profile has synced.',
  failed: 'Your picks didn’t load',
  empty: {
    title: 'No picks yet',
    message: 'We have nothing new that suits your hair. Know a product we’re missing?',
    action: 'Submit a product',
  },
};

export function getRecommendationReason({ ruleId, supportedGoals }: Recommendation): string {
  if (ruleId) return ruleCopy[ruleId].title;
  if (supportedGoals.length === 0) return 'Neutral for your hair';
  return `Supports ${joinWords(supportedGoals.map((goal) => goalLabels[goal].toLowerCase()))}`;
}
