import { replaceEqualDeep } from '@tanstack/react-query';

import { unwrapData } from '@/api/client';
import { scoringRulesSchema } from '@/api/recordSchemas';
import type { AccountScope } from '@/sync/accountScope';

/** The server's rule table. It is null until the first successful fetch on this device. */
export function createScoringRulesStore({ api, addLocalStore, addSyncTask }: AccountScope) {
  const { state, updateValue } = addLocalStore({
    name: 'scoringRules',
    version: 1,
    schema: scoringRulesSchema.nullable(),
    initialValue: null,
    isShared: true,
  });

  addSyncTask(async () => {
    const rules = await unwrapData(api.GET('/scoring/rules'));
    const hasChanged = replaceEqualDeep(state.getState(), rules) !== state.getState();
    if (hasChanged) await updateValue(() => rules);
  });

  return { state };
}

export type ScoringRulesStore = ReturnType<typeof createScoringRulesStore>;
