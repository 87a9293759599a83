import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useState } from 'react';

import type { Submission } from '@/api/schema';
import { RequestNotice } from '@/components/account/RequestNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { approvalCopy as copy, editorCopy } from '@/copy/editor';
import { useEditorRequest } from '@/store/editorQueue';
import { usePhotoSource } from '@/store/photos';

interface ApprovalSheetProps {
  submission: Submission;
  onDecided: (message: string) => void;
  onClose: () => void;
}

export function ApprovalSheet(props: ApprovalSheetProps) {
  const { frontPhotoId } = props.submission;
  if (frontPhotoId === null) return <Confirmation {...props} canPublishPhoto={false} />;
  return <ConfirmationWithPhoto {...props} photoId={frontPhotoId} />;
}

/** A photo that has not loaded for the editor is never published. */
function ConfirmationWithPhoto({ photoId, ...props }: ApprovalSheetProps & { photoId: string }) {
  const { source } = usePhotoSource(photoId);
  return <Confirmation {...props} canPublishPhoto={source !== null} />;
}

function Confirmation({
  submission,
  canPublishPhoto,
  onDecided,
  onClose,
}: ApprovalSheetProps & { canPublishPhoto: boolean }) {
  const { id, revisionId, kind, product } = submission;
  const { sendRequest, isPending, errorMessage } = useEditorRequest(id, () =>
    onDecided(copy.describeResult(kind, product.name)),
  );
  const [publishFrontPhoto, setPublishFrontPhoto] = useState(canPublishPhoto);

  return (
    <ConfirmSheet
      {...copy[kind]}
      visible
      icon={SealCheckIcon}
      confirmLabel={copy.confirm}
      loading={isPending}
      onConfirm={() => sendRequest({ action: 'approve', body: { revisionId, publishFrontPhoto } })}
      onClose={onClose}
    >
      {canPublishPhoto && (
        <ListCard>
          <SwitchRow
            title={copy.publishPhoto}
            subtitle={copy.publishPhotoHint}
            value={publishFrontPhoto}
            onChange={setPublishFrontPhoto}
          />
        </ListCard>
      )}
      <RequestNotice errorMessage={errorMessage} offlineMessage={editorCopy.decisionOffline} />
    </ConfirmSheet>
  );
}
