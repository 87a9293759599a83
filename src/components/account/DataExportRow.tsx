import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useState } from 'react';

import { DataExportSheet } from '@/components/account/DataExportSheet';
import { ListRow } from '@/components/ui/ListRow';
import { dataExportCopy as copy } from '@/copy/accountData';

export function DataExportRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={DownloadSimpleIcon}
        title={copy.title}
        subtitle={copy.subtitle}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DataExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
