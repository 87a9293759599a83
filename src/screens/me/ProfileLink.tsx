import { useNavigation } from '@react-navigation/native';

import { ProfileCard } from '@/components/profile/ProfileCard';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { DarkCardLink } from '@/components/ui/DarkCard';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { meCopy } from '@/copy/me';
import { describePorosity } from '@/copy/profile';
import { profileSummaryCopy } from '@/copy/profileSummary';
import { useProfile } from '@/store/profile';

export function ProfileLink() {
  const { navigate } = useNavigation();
  const { profile } = useProfile();
  if (!profile) return <ProfilePrompt />;

  const { overline, describePattern } = profileSummaryCopy;
  return (
    <Pressable
      aria-label={joinLabels(
        overline,
        describePattern(profile),
        describePorosity(profile.porosity),
      )}
      accessibilityHint={meCopy.openProfile}
      onPress={() => navigate('HairProfile')}
    >
      <ProfileCard profile={profile}>
        <DarkCardLink label={meCopy.openProfile} />
      </ProfileCard>
    </Pressable>
  );
}
