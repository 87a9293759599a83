import { useNavigation } from '@react-navigation/native';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';

import type { ProductSummary } from '@/api/schema';
import { Notice } from '@/components/ui/Notice';
import {
  productStatusCopy as copy,
  submissionsCopy,
  submissionStateLabels,
} from '@/copy/submissions';
import { useUnpublishedSubmission } from '@/store/submissions';

/** Explains an unpublished product, which only its submitter and editors can open. */
export function ProductStatusNotice({ product }: { product: ProductSummary }) {
  const { navigate } = useNavigation();
  const submission = useUnpublishedSubmission(product.id)?.record;
  if (product.status === 'published') return null;

  const title = submissionStateLabels[product.status];
  if (product.status === 'pending') {
    const message = submission ? copy.pending : copy.otherMembers.pending;
    return <Notice icon={HourglassMediumIcon} title={title} message={message} />;
  }
  const resubmitAction = submission && {
    label: submissionsCopy.resubmit,
    onPress: () => navigate('SubmitProduct', { submissionId: submission.id }),
  };
  return (
    <Notice
      variant="warning"
      title={title}
      message={submission?.rejectReason ?? copy.otherMembers.rejected}
      action={resubmitAction}
    />
  );
}
