import type { Porosity } from '@/api/schema';

/** Returns the porosity of more than half of `answers`, or `medium` when they are mixed. */
export function estimatePorosity(answers: readonly Porosity[]): Porosity {
  const isMajority = (porosity: Porosity) =>
    answers.filter((answer) => answer === porosity).length > answers.length / 2;
  return answers.find(isMajority) ?? 'medium';
}
