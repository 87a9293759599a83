// The server's parity test runs this script to compare its SQL score with the app's.
import { readFileSync } from 'node:fs';

import type { HairProfile, ScoringLabel, ScoringRules } from '@/api/schema';
import { calculateScore } from '@/domain/score/calculateScore';
import { createScoringModel } from '@/domain/score/scoringModel';

interface ScoreInput {
  rules: ScoringRules;
  profiles: HairProfile[];
  labels: ScoringLabel[];
}

const STDIN_DESCRIPTOR = 0;

const { rules, profiles, labels } = JSON.parse(
  readFileSync(STDIN_DESCRIPTOR, 'utf8'),
) as ScoreInput;
const scoresByProfile = profiles.map((profile) => {
  const model = createScoringModel(profile, rules);
  return labels.map((label) => calculateScore(label, model));
});
process.stdout.write(JSON.stringify(scoresByProfile));
