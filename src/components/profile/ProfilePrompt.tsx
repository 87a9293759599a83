import { useNavigation } from '@react-navigation/native';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';

import { useManualSync } from '@/components/sync/useManualSync';
import { Button } from '@/components/ui/Button';
import { PromptCard } from '@/components/ui/PromptCard';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { commonCopy } from '@/copy/common';
import { guestCopy } from '@/copy/guest';
import { profilePromptCopy as copy } from '@/copy/profile';
import { useAuth } from '@/store/auth';
import { useProfile } from '@/store/profile';
import { useScoringModel } from '@/store/scores';
import { radii } from '@/theme/layout';

/** Explains missing scores, with the action that enables them. Otherwise renders nothing. */
export function ProfilePrompt() {
  const isMember = useAuth().status === 'member';
  const { status } = useProfile();
  const hasScoringModel = useScoringModel() !== null;

  if (!isMember) return <SignInCard />;
  if (status === 'missing') return <SetupCard />;
  if (status === 'ready' && hasScoringModel) return null;
  if (status !== 'loading') return <RetryCard />;
  return (
    <SkeletonGroup>
      <Skeleton height={168} radius={radii.card} />
    </SkeletonGroup>
  );
}

function SignInCard() {
  const { navigate } = useNavigation();
  const { title, emphasis, message } = guestCopy.reasons.score;
  return (
    <PromptCard title={title} emphasis={emphasis} message={message}>
      <Button compact label={guestCopy.createAccount} onPress={() => navigate('SignUp')} />
      <Button
        compact
        variant="secondary"
        label={guestCopy.signIn}
        onPress={() => navigate('SignIn')}
      />
    </PromptCard>
  );
}

function SetupCard() {
  const { navigate } = useNavigation();
  return (
    <PromptCard {...copy.missing}>
      <Button compact label={copy.buildProfile} onPress={() => navigate('ProfileSetup')} />
    </PromptCard>
  );
}

function RetryCard() {
  const { startSync, isSyncing } = useManualSync();
  return (
    <PromptCard {...copy.unavailable} icon={CloudSlashIcon}>
      <Button
        compact
        variant="secondary"
        label={commonCopy.retry}
        loading={isSyncing}
        onPress={startSync}
      />
    </PromptCard>
  );
}
