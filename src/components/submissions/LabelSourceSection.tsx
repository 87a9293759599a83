import { useNavigation } from '@react-navigation/native';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';

import type { Product } from '@/api/schema';
import { useMemberAction } from '@/components/account/useMemberAction';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { formatDate } from '@/copy/dates';
import { labelSourceCopy as copy, submissionStateLabels } from '@/copy/submissions';
import { toCalendarDate } from '@/domain/calendarDate';
import { getSubmissionState } from '@/domain/submissions';
import { useUnpublishedSubmission } from '@/store/submissions';
import { useToday } from '@/store/today';

/** When a published product's label was updated and by whom, with the way to correct it. */
export function LabelSourceSection({ product }: { product: Product }) {
  const { navigate } = useNavigation();
  const today = useToday();
  const correction = useUnpublishedSubmission(product.id);
  const openCorrection = useMemberAction('submit', (productId: string) =>
    navigate('LabelCorrection', { productId }),
  );
  if (product.status !== 'published') return null;

  const updateDate = toCalendarDate(new Date(product.labelUpdatedAt));
  return (
    <ListSection title={copy.title}>
      <ListRow
        icon={ClockCounterClockwiseIcon}
        title={copy.describeUpdate(formatDate(updateDate, today, 'long'))}
        subtitle={copy.describeSource(product.source)}
      />
      <ListRow
        icon={NotePencilIcon}
        title={correction ? copy.ownCorrection : copy.correct}
        subtitle={
          correction ? submissionStateLabels[getSubmissionState(correction)] : copy.correctHint
        }
        onPress={() => openCorrection(product.id)}
      />
    </ListSection>
  );
}
