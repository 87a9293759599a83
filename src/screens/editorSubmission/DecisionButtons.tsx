import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';

import type { Submission } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useToast } from '@/components/ui/useToast';
import { approvalCopy, rejectionCopy } from '@/copy/editor';

import { ApprovalSheet } from './ApprovalSheet';
import { RejectionSheet, useRejectionForm } from './RejectionSheet';

export function DecisionButtons({ submission }: { submission: Submission }) {
  const navigation = useNavigation();
  const showToast = useToast();
  // A sheet keeps the revision that it was opened on, so a live update is never decided unseen.
  const [submissionToApprove, setSubmissionToApprove] = useState<Submission | null>(null);
  const [submissionToReject, setSubmissionToReject] = useState<Submission | null>(null);
  // The form outlives its sheet, so that the editor can close it to look again and keep the text.
  const rejectionForm = useRejectionForm();

  function finishDecision(message: string) {
    showToast({ variant: 'success', message });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={XIcon}
          label={rejectionCopy.open}
          onPress={() => setSubmissionToReject(submission)}
        />
        <Button
          icon={CheckIcon}
          label={approvalCopy.open}
          onPress={() => setSubmissionToApprove(submission)}
        />
      </ButtonRow>
      {submissionToApprove && (
        <ApprovalSheet
          submission={submissionToApprove}
          onDecided={finishDecision}
          onClose={() => setSubmissionToApprove(null)}
        />
      )}
      {submissionToReject && (
        <RejectionSheet
          submission={submissionToReject}
          form={rejectionForm}
          onDecided={finishDecision}
          onClose={() => setSubmissionToReject(null)}
        />
      )}
    </>
  );
}
