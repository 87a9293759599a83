import type { ReactNode } from 'react';

import type { LabelAnalysis } from '@/api/schema';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import type { Action } from '@/components/ui/action';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { explainScore } from '@/domain/score/explainScore';
import { useScoringModel } from '@/store/scores';
import { radii } from '@/theme/layout';

import { AvoidWarnings } from './AvoidWarnings';
import { ClaimsSection } from './ClaimsSection';
import { GoalNotesSection } from './GoalNotesSection';
import { IngredientsSection } from './IngredientsSection';
import { ScoreCard } from './ScoreCard';
import { UnscoredCard } from './UnscoredCard';

interface LabelAnalysisSectionsProps {
  label: LabelAnalysis;
  /** Part of the list may be missing, so "Nothing you avoid" is withheld. */
  isPartial?: boolean;
  /** A link beside the dial. */
  scoreAction?: Action;
  /** Offered for a label that is missing or incomplete. */
  unscoredAction?: Action;
  belowScore?: ReactNode;
}

/** Everything that a label says about a product. The parent sets the gap between the sections. */
export function LabelAnalysisSections({
  label,
  isPartial = false,
  scoreAction,
  unscoredAction,
  belowScore,
}: LabelAnalysisSectionsProps) {
  const model = useScoringModel();
  const explanation = model && explainScore(label, model);

  return (
    <>
      {explanation && <AvoidWarnings violations={explanation.violations} />}
      {label.unscoredReason ? (
        <UnscoredCard reason={label.unscoredReason} action={unscoredAction} />
      ) : (
        <ProfilePrompt />
      )}
      {model?.profile && explanation?.arithmetic && (
        <ScoreCard
          explanation={explanation}
          arithmetic={explanation.arithmetic}
          profile={model.profile}
          rules={model.rules}
          isPartial={isPartial}
          action={scoreAction}
        />
      )}
      {belowScore}
      {model?.profile && !label.unscoredReason && (
        <GoalNotesSection label={label} goals={model.profile.goals} />
      )}
      <ClaimsSection label={label} />
      {model ? (
        <IngredientsSection label={label} model={model} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={280} radius={radii.card} />
        </SkeletonGroup>
      )}
    </>
  );
}
