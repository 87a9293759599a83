import { FeatherIcon } from 'phosphor-react-native/src/icons/Feather';
import { ScribbleLoopIcon } from 'phosphor-react-native/src/icons/ScribbleLoop';
import { ShowerIcon } from 'phosphor-react-native/src/icons/Shower';

import type { HairProfile } from '@/api/schema';
import { GOAL_ICONS } from '@/components/profile/goalIcons';
import { LabelGuideCard } from '@/components/profile/LabelGuideCard';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { goalLabels } from '@/copy/profile';
import { profileSummaryCopy as copy } from '@/copy/profileSummary';
import { getCurlFamily, getProductWeight } from '@/domain/profile/analysis';

/** The sections of a screen that say what each answer of `profile` means in practice. */
export function ProfileAdvice({ profile }: { profile: HairProfile }) {
  return (
    <>
      <SectionHeader title={copy.labelsTitle} />
      <LabelGuideCard profile={profile} />
      <ListSection title={copy.careTitle}>
        <ListRow
          icon={ScribbleLoopIcon}
          title={copy.describePattern(profile)}
          subtitle={copy.curlFamilyAdvice[getCurlFamily(profile.curlPattern)]}
        />
        <ListRow
          icon={FeatherIcon}
          title={copy.describeStrands(profile)}
          subtitle={copy.productWeightAdvice[getProductWeight(profile)]}
        />
        <ListRow
          icon={ShowerIcon}
          title={copy.describeScalp(profile)}
          subtitle={copy.scalpAdvice[profile.scalp]}
        />
      </ListSection>
      <ListSection title={copy.goalsTitle}>
        {profile.goals.map((goal) => (
          <ListRow
            key={goal}
            icon={GOAL_ICONS[goal]}
            title={goalLabels[goal]}
            subtitle={copy.goalAdvice[goal]}
          />
        ))}
      </ListSection>
    </>
  );
}
