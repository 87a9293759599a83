import { View } from 'react-native';

import { hasErrorCode, isRetryableError, type ApiError } from '@/api/errors';
import type { Submission } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { commonCopy } from '@/copy/common';
import { getErrorMessage } from '@/copy/errors';
import { mySubmissionsCopy as copy, submissionsCopy } from '@/copy/submissions';

import { useEditSubmission } from './useEditSubmission';

/** Why the server refused a submission, with the member's text and the ways to send it again. */
export function FailureDetails({ submission, error }: { submission: Submission; error: ApiError }) {
  const { retryMutation } = useStores().submissions;
  const openProduct = useOpenProduct();
  const editSubmission = useEditSubmission();
  const showError = useErrorToast();
  const existingId = error.body.productId;
  const canRetry = isRetryableError(error) || hasErrorCode(error, 'too-many-pending-submissions');

  return (
    <>
      <Notice
        variant="error"
        message={getErrorMessage(error)}
        action={
          existingId
            ? { label: submissionsCopy.openExisting, onPress: () => openProduct(existingId) }
            : undefined
        }
      />
      <View>
        <SectionHeader variant="overline" title={copy.sentText} />
        <Text variant="small" numberOfLines={4}>
          {submission.labelText}
        </Text>
      </View>
      <ButtonRow>
        {canRetry && (
          <Button
            compact
            label={commonCopy.retry}
            onPress={() => void retryMutation(submission.id).catch(showError)}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={copy.edit}
          onPress={() => editSubmission(submission)}
        />
      </ButtonRow>
    </>
  );
}
