import { ProfileAdvice } from '@/components/profile/ProfileAdvice';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { hairProfileCopy as copy } from '@/copy/profileSummary';
import { PROFILE_STEPS } from '@/domain/profile/steps';
import type { RootScreenProps } from '@/navigation/routes';
import { useProfile } from '@/store/profile';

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
