import { DropHalfIcon } from 'phosphor-react-native/src/icons/DropHalf';
import { FeatherIcon } from 'phosphor-react-native/src/icons/Feather';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { SpiralIcon } from 'phosphor-react-native/src/icons/Spiral';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';

import { ProfileAdvice } from '@/components/profile/ProfileAdvice';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { SyncNotice } from '@/components/sync/SyncNotice';
import type { IconComponent } from '@/components/ui/iconComponent';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { hairProfileCopy as copy } from '@/copy/profileSummary';
import { PROFILE_STEPS, type ProfileStep } from '@/domain/profile/steps';
import type { RootScreenProps } from '@/navigation/routes';
import { useProfile } from '@/store/profile';

const STEP_ICONS: Record<ProfileStep, IconComponent> = {
  curlPattern: SpiralIcon,
  porosity: DropHalfIcon,
  hairAndScalp: FeatherIcon,
  goals: TargetIcon,
  avoid: ProhibitIcon,
};

export function HairProfileScreen({ navigation }: RootScreenProps<'HairProfile'>) {
  const { profile, isSynced } = useProfile();

  return (
    <Screen onBack={navigation.goBack} headerTitle={copy.title}>
      {profile ? (
        <>
          <ProfileCard profile={profile} />
          {!isSynced && <SyncNotice />}
          <ListSection title={copy.answersTitle} detail={copy.answersDetail}>
            {PROFILE_STEPS.map((step) => (
              <ListRow
                key={step}
                icon={STEP_ICONS[step]}
                title={copy.stepLabels[step]}
                subtitle={copy.describeAnswers(profile)[step]}
                onPress={() => navigation.navigate('HairProfileEdit', { step })}
              />
            ))}
          </ListSection>
          <ProfileAdvice profile={profile} />
        </>
      ) : (
        <ProfilePrompt />
      )}
    </Screen>
  );
}
