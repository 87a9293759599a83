import { useNavigation } from '@react-navigation/native';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactNode } from 'react';

import { RetryNotice } from '@/components/loading/RetryNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PromptCard } from '@/components/ui/PromptCard';
import { recommendationsCopy as copy } from '@/copy/recommendations';
import { useIsOnline } from '@/store/syncStatus';

import type { RecommendationsResult } from './useRecommendations';

interface RecommendationsFallbackProps {
  result: RecommendationsResult;
  skeleton: ReactNode;
}

/** Says why `result` has no recommendations. */
export function RecommendationsFallback({ result, skeleton }: RecommendationsFallbackProps) {
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();

  if (!isOnline) return <Notice variant="offline" message={copy.unavailableOffline} />;
  if (!result.isProfileSynced) return <Notice message={copy.awaitingProfile} />;
  if (result.isLoading) return skeleton;
  if (result.error) {
    return <RetryNotice title={copy.failed} error={result.error} onRetry={result.refetch} />;
  }
  return (
    <PromptCard icon={SparkleIcon} title={copy.empty.title} message={copy.empty.message}>
      <Button
        compact
        variant="secondary"
        label={copy.empty.action}
        onPress={() => navigate('SubmitProduct')}
      />
    </PromptCard>
  );
}
