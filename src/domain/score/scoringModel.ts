import type {
  AvoidGroup,
  HairProfile,
  IngredientFunction,
  ScoringItem,
  ScoringRule,
  ScoringRuleId,
  ScoringRules,
} from '@/api/schema';

import { extractMatchWords } from './matchWords';

export type RuleCriterion = { kind: 'rule'; ruleId: ScoringRuleId; points: number };
type AvoidGroupCriterion = { kind: 'avoidGroup'; group: AvoidGroup; scoreCap: number | null };
type AvoidTermCriterion = { kind: 'avoidTerm'; term: string; words: string[] };

/** One entry of a profile's avoid-list. */
export type AvoidCriterion = AvoidGroupCriterion | AvoidTermCriterion;

/** A condition on a label item that changes the score. */
export type Criterion = RuleCriterion | AvoidCriterion;

/** The 0-based indexes of the label items that meet each criterion, in label order. */
export type Matches = Map<Criterion, number[]>;

/** The criteria that apply to one profile, indexed so that a label is scored in one pass. */
export interface ScoringModel {
  rules: ScoringRules;
  profile: HairProfile | null;
  criteriaByFunction: Map<IngredientFunction, Criterion[]>;
  termsByFirstWord: Map<string, AvoidTermCriterion[]>;
}

/** With a null `profile`, the model gives no scores and only the flags that need no profile. */
export function createScoringModel(profile: HairProfile | null, rules: ScoringRules): ScoringModel {
  const model: ScoringModel = {
    rules,
    profile,
    criteriaByFunction: new Map(),
    termsByFirstWord: new Map(),
  };
  if (!profile) return model;

  for (const rule of rules.rules) {
    if (!isRuleApplicable(rule, profile)) continue;
    const criterion: Criterion = { kind: 'rule', ruleId: rule.id, points: rule.points };
    addToIndex(model.criteriaByFunction, rule.functions, criterion);
  }
  for (const { group, functions, scoreCap } of rules.avoidGroups) {
    if (!profile.avoid.includes(group)) continue;
    addToIndex(model.criteriaByFunction, functions, { kind: 'avoidGroup', group, scoreCap });
  }
  for (const term of profile.customAvoid) {
    const words = extractMatchWords(term);
    addToIndex(model.termsByFirstWord, words.slice(0, 1), { kind: 'avoidTerm', term, words });
  }
  return model;
}

export function findMatches(items: ScoringItem[], model: ScoringModel): Matches {
  const { criteriaByFunction, termsByFirstWord } = model;
  const matches: Matches = new Map();

  function addMatch(criterion: Criterion, index: number) {
    const indexes = matches.get(criterion);
    if (!indexes) matches.set(criterion, [index]);
    else if (!indexes.includes(index)) indexes.push(index);
  }

  items.forEach(({ functions, matchWords }, index) => {
    for (const ingredientFunction of functions) {
      criteriaByFunction.get(ingredientFunction)?.forEach((match) => addMatch(match, index));
    }
    if (termsByFirstWord.size === 0) return;
    for (const matchWord of matchWords) {
      termsByFirstWord.get(matchWord)?.forEach((term) => {
        if (term.words.every((word) => matchWords.includes(word))) addMatch(term, index);
      });
    }
  });
  return matches;
}

export function isAvoidCriterion(criterion: Criterion): criterion is AvoidCriterion {
  return criterion.kind !== 'rule';
}

export function isUnknownItem(item: ScoringItem): boolean {
  return item.functions.length === 0;
}

export function getPositionWeight(index: number, rules: ScoringRules): number {
  return index < rules.leadingPositionCount ? rules.leadingWeight : rules.trailingWeight;
}

function isRuleApplicable(rule: ScoringRule, profile: HairProfile): boolean {
  return [profile[rule.profileField]].flat().some((value) => rule.profileValues.includes(value));
}

function addToIndex<TKey, TValue>(index: Map<TKey, TValue[]>, keys: TKey[], value: TValue) {
  for (const key of keys) index.set(key, [...(index.get(key) ?? []), value]);
}
