import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { StyleSheet, View } from 'react-native';

import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { EditorNote } from '@/components/submissions/EditorNote';
import { SubmissionBadge } from '@/components/submissions/SubmissionBadge';
import { SubmittedProductRow } from '@/components/submissions/SubmittedProductRow';
import { PHOTO_BADGES } from '@/components/sync/syncBadges';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { formatTimestamp } from '@/copy/dates';
import {
  mySubmissionsCopy as copy,
  submissionKindLabels,
  submissionsCopy,
  submissionStateLabels,
} from '@/copy/submissions';
import type { CalendarDate } from '@/domain/calendarDate';
import { getSubmissionState } from '@/domain/submissions';
import type { SubmissionEntry } from '@/store/submissions';
import { spacing } from '@/theme/layout';

import { FailureDetails } from './FailureDetails';
import { useEditSubmission } from './useEditSubmission';

interface SubmissionCardProps {
  entry: SubmissionEntry;
  today: CalendarDate;
  onOpenMenu: () => void;
}

export function SubmissionCard({ entry, today, onOpenMenu }: SubmissionCardProps) {
  const openProduct = useOpenProduct();
  const editSubmission = useEditSubmission();
  const { record: submission, status: syncStatus, photoStatus, error } = entry;
  const { product, rejectReason } = submission;
  const state = getSubmissionState(entry);
  const isSynced = syncStatus === 'synced';
  const date = formatTimestamp(submission.submittedAt, today);
  const caption = `${submissionKindLabels[submission.kind]} · ${date}`;
  const photoBadge = isSynced && photoStatus !== 'synced' ? PHOTO_BADGES[photoStatus] : null;

  return (
    <Card>
      <Pressable
        aria-label={joinLabels(
          product.name,
          product.brand,
          submissionStateLabels[state],
          caption,
          photoBadge?.label,
        )}
        onPress={() => (isSynced ? openProduct(product.id) : editSubmission(submission))}
      >
        <SubmittedProductRow
          product={product}
          frontPhotoId={submission.frontPhotoId}
          caption={caption}
          hasTrailingAction={state !== 'published'}
        >
          <SubmissionBadge state={state} />
          {photoBadge && <Badge {...photoBadge} />}
        </SubmittedProductRow>
      </Pressable>
      {rejectReason !== null && (
        <View style={styles.details}>
          <EditorNote reason={rejectReason} />
          <Button
            compact
            label={submissionsCopy.resubmit}
            onPress={() => editSubmission(submission)}
          />
        </View>
      )}
      {error && (
        <View style={styles.details}>
          <FailureDetails submission={submission} error={error} />
        </View>
      )}
      {state !== 'published' && (
        <View style={styles.menuButton}>
          <IconButton
            variant="plain"
            icon={DotsThreeIcon}
            aria-label={copy.describeOptions(product.name)}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, marginTop: 6 },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
