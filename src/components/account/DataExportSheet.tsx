import { useMutation } from '@tanstack/react-query';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useState } from 'react';

import { unwrapData } from '@/api/client';
import { useAppContext } from '@/AppProvider';
import { RequestNotice } from '@/components/account/RequestNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { dataExportCopy as copy } from '@/copy/accountData';
import { getErrorMessage } from '@/copy/errors';
import { useUnsentChanges } from '@/store/syncStatus';

const EXPORT_FILE = { fileName: 'curlprint-data.zip', mimeType: 'application/zip' };

/** Downloads the member's archive and passes it to the share sheet. Closing cancels the download. */
export function DataExportSheet({ onClose }: { onClose: () => void }) {
  const { transferApi, services } = useAppContext();
  const unsentCount = useUnsentChanges().length;
  const [abortController] = useState(() => new AbortController());
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { signal } = abortController;
      const call = transferApi.GET('/me/export', { parseAs: 'arrayBuffer', signal });
      await services.shareFile({ ...EXPORT_FILE, content: await unwrapData(call) });
    },
    onSuccess: onClose,
  });

  function cancelExport() {
    abortController.abort();
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      icon={DownloadSimpleIcon}
      title={copy.title}
      message={copy.message}
      confirmLabel={copy.submit}
      loading={isPending}
      onConfirm={mutate}
      onClose={cancelExport}
    >
      <RequestNotice
        errorMessage={error ? getErrorMessage(error) : undefined}
        offlineMessage={copy.offline}
      />
      {unsentCount > 0 && (
        <Notice variant="warning" message={copy.formatUnsentWarning(unsentCount)} />
      )}
    </ConfirmSheet>
  );
}
