import { unscoredReasonValues, type ScoringRules } from '@/api/schema';
import { useAppContext } from '@/AppProvider';
import { UNSCORED_REASON_ICONS } from '@/components/analysis/UnscoredCard';
import { FlagIcon } from '@/components/product/FlagIcon';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { flagLabels, unscoredReasonLabels } from '@/copy/catalog';
import { howScoresWorkCopy as copy } from '@/copy/howScoresWork';
import { INGREDIENT_FLAGS } from '@/domain/score/countFlags';
import type { RootScreenProps } from '@/navigation/routes';
import { useScoringModel } from '@/store/scores';

import { AvoidListSection } from './AvoidListSection';
import { PositionWeightsSection } from './PositionWeightsSection';
import { RulesSection } from './RulesSection';
import { ScoreScaleCard } from './ScoreScaleCard';

export function HowScoresWorkScreen({ navigation }: RootScreenProps<'HowScoresWork'>) {
  const { synchronizeData } = useAppContext();
  const model = useScoringModel();

  return (
    <Screen
      onBack={navigation.goBack}
      title={copy.title}
      emphasis={copy.emphasis}
      subtitle={copy.subtitle}
    >
      {model ? (
        <>
          <ScoreScaleCard rules={model.rules} />
          <RulesSection model={model} />
          <ProfilePrompt />
          <PositionWeightsSection rules={model.rules} />
          <AvoidListSection model={model} />
          <FlagsSection rules={model.rules} />
          <UnscoredReasonsSection />
          <Notice message={copy.disclaimer} />
        </>
      ) : (
        <ErrorState offline message={copy.rulesUnavailable} onRetry={synchronizeData} />
      )}
    </Screen>
  );
}

function FlagsSection({ rules }: { rules: ScoringRules }) {
  const descriptions = copy.flags.describeFlags(rules);
  return (
    <ListSection title={copy.flags.title}>
      {INGREDIENT_FLAGS.map((flag) => (
        <ListRow
          key={flag}
          leading={<FlagIcon flag={flag} size={26} />}
          title={flagLabels[flag]}
          subtitle={descriptions[flag]}
        />
      ))}
    </ListSection>
  );
}

function UnscoredReasonsSection() {
  return (
    <ListSection title={copy.unscored.title}>
      {unscoredReasonValues.map((reason) => (
        <ListRow
          key={reason}
          icon={UNSCORED_REASON_ICONS[reason]}
          title={unscoredReasonLabels[reason]}
          subtitle={copy.unscored.hints[reason]}
        />
      ))}
    </ListSection>
  );
}
