import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';

import type { EditorQueueItem } from '@/api/schema';
import { SubmittedProductRow } from '@/components/submissions/SubmittedProductRow';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { joinLabels } from '@/components/ui/joinLabels';
import { categoryLabels } from '@/copy/catalog';
import { describeSubmitter, editorQueueCopy as copy } from '@/copy/editor';
import type { CalendarDate } from '@/domain/calendarDate';
import { getPhotoIds } from '@/store/submissions';

export function QueueItemCard({ item, today }: { item: EditorQueueItem; today: CalendarDate }) {
  const { navigate } = useNavigation();
  const { product } = item;
  const caption = describeSubmitter(item, today);
  const photoCount = getPhotoIds(item).length;
  const photoLabel = copy.formatPhotoCount(photoCount);

  return (
    <PressableCard
      aria-label={joinLabels(product.name, product.brand, caption, photoLabel)}
      onPress={() => navigate('EditorSubmission', { submissionId: item.id })}
    >
      <SubmittedProductRow product={product} frontPhotoId={item.frontPhotoId} caption={caption}>
        <Badge tone="grey" label={categoryLabels[product.category]} />
        <Badge tone={photoCount > 0 ? 'accent' : 'amber'} icon={CameraIcon} label={photoLabel} />
      </SubmittedProductRow>
    </PressableCard>
  );
}
