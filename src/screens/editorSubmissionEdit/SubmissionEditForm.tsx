import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { EditorSubmission } from '@/api/schema';
import { RequestNotice } from '@/components/account/RequestNotice';
import { LabelTextField } from '@/components/labels/LabelTextField';
import { PanelPhoto } from '@/components/submissions/PanelPhoto';
import { SubmissionHeading } from '@/components/submissions/SubmissionHeading';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useToast } from '@/components/ui/useToast';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { editorCopy, submissionEditCopy as copy } from '@/copy/editor';
import { submitProductCopy } from '@/copy/submissions';
import { useEditorRequest } from '@/store/editorQueue';

import { EDIT_FORM_SCHEMAS, getDefaultValues, type EditFormOutput } from './editForm';
import { ProductDetailsFields } from './ProductDetailsFields';

export function SubmissionEditForm({ submission, product }: Omit<EditorSubmission, 'label'>) {
  const { id, revisionId, kind } = submission;
  const navigation = useNavigation();
  const showToast = useToast();
  const [initialRevisionId] = useState(revisionId);
  const form = useForm({
    resolver: zodResolver(EDIT_FORM_SCHEMAS[kind]),
    defaultValues: getDefaultValues(submission, product),
  });
  const { unsavedChangesSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { sendRequest, isPending, isSuccess, errorMessage } = useEditorRequest(id, closeForm);
  const hasConcurrentEdit = revisionId !== initialRevisionId && !isPending && !isSuccess;

  function saveEdit(edit: EditFormOutput) {
    sendRequest({ action: 'edit', body: { ...edit, revisionId } });
  }

  function closeForm() {
    showToast({ variant: 'success', message: copy.saved });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      headerLabel={copy.headerLabel}
      onClose={navigation.goBack}
      footer={
        <>
          {hasConcurrentEdit && <Notice variant="warning" message={copy.overwriteWarning} />}
          <RequestNotice errorMessage={errorMessage} offlineMessage={editorCopy.saveOffline} />
          <Button label={copy.save} loading={isPending} onPress={form.handleSubmit(saveEdit)} />
        </>
      }
    >
      <SubmissionHeading submission={submission} />
      {kind === 'product' && (
        <FormProvider {...form}>
          <ProductDetailsFields productId={product.id} />
          <SectionHeader title={submitProductCopy.ingredientsTitle} />
        </FormProvider>
      )}
      <PanelPhoto photoId={submission.panelPhotoId} />
      <LabelTextField control={form.control} name="labelText" />
      {unsavedChangesSheet}
    </Screen>
  );
}
