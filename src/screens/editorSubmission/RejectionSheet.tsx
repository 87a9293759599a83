import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import type { Submission } from '@/api/schema';
import { RequestNotice } from '@/components/account/RequestNotice';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { editorCopy, rejectionCopy as copy } from '@/copy/editor';
import { useEditorRequest } from '@/store/editorQueue';

const REASON_LIMITS = INPUT_LIMITS.SubmissionRejection.reason;

const formSchema = z.object({
  reason: createTextSchema(REASON_LIMITS).min(1, copy.reasonRequired),
});

export function useRejectionForm() {
  return useForm({ resolver: zodResolver(formSchema), defaultValues: { reason: '' } });
}

interface RejectionSheetProps {
  submission: Submission;
  form: ReturnType<typeof useRejectionForm>;
  onDecided: (message: string) => void;
  onClose: () => void;
}

export function RejectionSheet({ submission, form, onDecided, onClose }: RejectionSheetProps) {
  const { id, revisionId } = submission;
  const { sendRequest, isPending, errorMessage } = useEditorRequest(id, () =>
    onDecided(copy.result),
  );

  function appendReason(reason: string) {
    const currentReason = form.getValues('reason').trim();
    if (currentReason.includes(reason)) return;
    form.setValue('reason', `${currentReason} ${reason}`.trim(), { shouldValidate: true });
  }

  return (
    <Sheet visible title={copy.title} message={copy.message} onClose={onClose}>
      <ChipRow wrap>
        {copy.presets.map(({ label, reason }) => (
          <Chip key={label} label={label} onPress={() => appendReason(reason)} />
        ))}
      </ChipRow>
      <FormTextField
        control={form.control}
        name="reason"
        label={copy.reason}
        characterLimit={REASON_LIMITS.maxLength}
        multiline
      />
      <RequestNotice errorMessage={errorMessage} offlineMessage={editorCopy.decisionOffline} />
      <Button
        variant="destructive"
        label={copy.confirm}
        loading={isPending}
        onPress={form.handleSubmit(({ reason }) =>
          sendRequest({ action: 'reject', body: { revisionId, reason } }),
        )}
      />
    </Sheet>
  );
}
