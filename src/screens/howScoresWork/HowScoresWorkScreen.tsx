import { unscoredReasonValues, type ScoringRules } from '@/api/schema';
import { useAppContext } from '@/AppProvider';
import { UNSCORED_REASON_ICONS } from '@/components/analysis/UnscoredCard';
import { FlagIcon } from '@/components/product/FlagIcon';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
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
    <>
      <SectionHeader title={copy.flags.title} />
      <ListCard>
        {INGREDIENT_FLAGS.map((flag) => (
          <ListRow
            key={flag}
            leading={<FlagIcon flag={flag} size={26} />}
            title={flagLabels[flag]}
            subtitle={descriptions[flag]}
          />
        ))}
      </ListCard>
    </>
  );
}

function UnscoredReasonsSection() {
  return (
    <>
      <SectionHeader title={copy.unscored.title} />
      <ListCard>
        {unscoredReasonValues.map((reason) => (
          <ListRow
            key={reason}
            icon={UNSCORED_REASON_ICONS[reason]}
            title={unscoredReasonLabels[reason]}
            subtitle={copy.unscored.hints[reason]}
          />
        ))}
      </ListCard>
    </>
  );
}
