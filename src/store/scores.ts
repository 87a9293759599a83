import { createStore, useStore } from 'zustand';

import type { ProductSummary } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { calculateScore, type ProductScore } from '@/domain/score/calculateScore';
import { createScoringModel, type ScoringModel } from '@/domain/score/scoringModel';

import type { ProfileStore } from './profile';
import type { ScoringRulesStore } from './scoringRules';

type ScorableProduct = Pick<ProductSummary, 'id' | 'updatedAt' | 'label'>;

/** Memoizes scores for one model. It is not persisted: calculating is faster than reading. */
function createScoreCache(model: ScoringModel | null) {
  const scores = new Map<string, ProductScore>();

  function getScore(product: ScorableProduct): ProductScore | null {
    if (!model?.profile) return null;
    const key = `${product.id}/${product.updatedAt}`;
    const score = scores.get(key) ?? calculateScore(product.label, model);
    scores.set(key, score);
    return score;
  }

  return { model, getScore };
}

/** Holds the ScoreCache, and replaces it when the profile or the rule table changes. */
export function createScoresStore(profile: ProfileStore, scoringRules: ScoringRulesStore) {
  const state = createStore(() => createScoreCache(null));

  function resetCache() {
    const rules = scoringRules.state.getState();
    const model = rules && createScoringModel(profile.state.getState().profile, rules);
    state.setState(createScoreCache(model));
  }

  scoringRules.state.subscribe(resetCache);
  profile.state.subscribe((current, previous) => {
    if (current.profileVersion !== previous.profileVersion) resetCache();
  });

  return { state };
}

/** The argument for `explainScore` and `flagIngredients`. Null until the rule table has loaded. */
export function useScoringModel(): ScoringModel | null {
  return useStore(useStores().scores.state).model;
}

/** Returns null without a profile, as for a guest, and until the rule table has loaded. */
export function useProductScore(product: ScorableProduct | null): ProductScore | null {
  const { getScore } = useStore(useStores().scores.state);
  return product && getScore(product);
}
