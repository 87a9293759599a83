import { ProfileAdvice } from '@/components/profile/ProfileAdvice';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Screen } from '@/components/ui/Screen';
import { profileSetupCopy as copy } from '@/copy/profileSetup';
import type { RootScreenProps } from '@/navigation/routes';
import { useProfile } from '@/store/profile';

import { ProfileSetupForm } from './ProfileSetupForm';

export function ProfileSetupScreen({ navigation }: RootScreenProps<'ProfileSetup'>) {
  const { profile } = useProfile();
  if (!profile) return <ProfileSetupForm onLeave={navigation.goBack} />;

  return (
    <Screen
      title={copy.summaryTitle}
      emphasis={copy.summaryEmphasis}
      subtitle={copy.summarySubtitle}
      footer={<Button label={copy.done} onPress={navigation.goBack} />}
    >
      <FadeIn>
        <ProfileCard profile={profile} />
      </FadeIn>
      <ProfileAdvice profile={profile} />
    </Screen>
  );
}
