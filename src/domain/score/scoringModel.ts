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

type RuleCriterion = { kind: 'rule'; ruleId: ScoringRuleId; points: number };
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
  const matches: Matches = new Map();
  addFunctionMatches(matches, items, model);
  if (model.termsByFirstWord.size > 0) addTermMatches(matches, items, model);
  return matches;
}

// These loops run for every item of every listed product. They use indexes because Hermes has no
// JIT compiler to remove the cost of iterators and callbacks.
function addFunctionMatches(matches: Matches, items: ScoringItem[], model: ScoringModel) {
  for (let itemIndex = 0; itemIndex < items.length; itemIndex++) {
    const { functions } = items[itemIndex]!;
    for (let functionIndex = 0; functionIndex < functions.length; functionIndex++) {
      const criteria = model.criteriaByFunction.get(functions[functionIndex]!);
      if (!criteria) continue;
      for (let criterionIndex = 0; criterionIndex < criteria.length; criterionIndex++) {
        addMatch(matches, criteria[criterionIndex]!, itemIndex);
      }
    }
  }
}

function addTermMatches(matches: Matches, items: ScoringItem[], model: ScoringModel) {
  for (let itemIndex = 0; itemIndex < items.length; itemIndex++) {
    const { matchWords } = items[itemIndex]!;
    for (let wordIndex = 0; wordIndex < matchWords.length; wordIndex++) {
      const terms = model.termsByFirstWord.get(matchWords[wordIndex]!);
      if (!terms) continue;
      for (let termIndex = 0; termIndex < terms.length; termIndex++) {
        const term = terms[termIndex]!;
        if (hasAllWords(matchWords, term.words)) addMatch(matches, term, itemIndex);
      }
    }
  }
}

function addMatch(matches: Matches, criterion: Criterion, itemIndex: number) {
  const indexes = matches.get(criterion);
  if (!indexes) matches.set(criterion, [itemIndex]);
  else if (!indexes.includes(itemIndex)) indexes.push(itemIndex);
}

function hasAllWords(matchWords: string[], termWords: string[]): boolean {
  for (let wordIndex = 0; wordIndex < termWords.length; wordIndex++) {
    if (!matchWords.includes(termWords[wordIndex]!)) return false;
  }
  return true;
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

export function isRuleApplicable(rule: ScoringRule, profile: HairProfile): boolean {
  return [profile[rule.profileField]].flat().some((value) => rule.profileValues.includes(value));
}

function addToIndex<TKey, TValue>(index: Map<TKey, TValue[]>, keys: TKey[], value: TValue) {
  for (const key of keys) index.set(key, [...(index.get(key) ?? []), value]);
}
