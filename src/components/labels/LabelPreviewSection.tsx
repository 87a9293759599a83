import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { isRetryableError, NetworkError } from '@/api/errors';
import { useStores } from '@/AppProvider';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { commonCopy } from '@/copy/common';
import { getErrorMessage } from '@/copy/errors';
import { labelPreviewCopy as copy } from '@/copy/labels';
import { radii } from '@/theme/layout';

import { labelTextSchema } from './fieldSchemas';
import { LabelPreviewCard } from './LabelPreviewCard';
import { SuggestionsCard, type SuggestionHandler } from './SuggestionsCard';

interface LabelPreviewSectionProps {
  text: string;
  /** The field already holds newer text, to which the suggestions may not apply. */
  isOutdated: boolean;
  onSelectSuggestion: SuggestionHandler;
}

export function LabelPreviewSection({
  text,
  isOutdated,
  onSelectSuggestion,
}: LabelPreviewSectionProps) {
  const { analyzeText } = useStores().labelScans;
  const isValid = labelTextSchema.safeParse(text).success;
  const query = useQuery({
    queryKey: ['labelPreview', text.trim()],
    queryFn: () => analyzeText(text.trim()),
    enabled: isValid,
    placeholderData: keepPreviousData,
    retry: false,
  });
  const preview = query.data;

  if (!isValid) return null;
  if (query.isLoadingError) {
    return <PreviewError error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (!preview) {
    return (
      <SkeletonGroup>
        <Skeleton height={148} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  if (preview.ingredients.length === 0) return <Notice message={copy.noIngredients} />;
  return (
    <>
      <SuggestionsCard
        preview={preview}
        disabled={isOutdated || query.isPlaceholderData}
        onSelect={onSelectSuggestion}
      />
      <LabelPreviewCard preview={preview} />
    </>
  );
}

function PreviewError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  if (error instanceof NetworkError) return <Notice variant="offline" message={copy.offline} />;
  if (!isRetryableError(error)) return <Notice variant="error" message={getErrorMessage(error)} />;
  const action = { label: commonCopy.retry, onPress: onRetry };
  return <Notice variant="warning" message={copy.unavailable} action={action} />;
}
