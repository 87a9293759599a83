import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { syncStatusCopy as copy } from '@/copy/syncStatus';
import type { UnsentChange } from '@/sync/unsentChanges';

const OPERATION_ICONS = { save: PencilSimpleIcon, delete: TrashIcon, upload: ImageIcon };

export function ChangeRow({ change }: { change: UnsentChange }) {
  const { operation, error } = change;
  return (
    <ListRow
      leading={<IconCircle icon={OPERATION_ICONS[operation]} tone={error ? 'red' : 'accent'} />}
      title={copy.describeChange(change)}
      subtitle={copy.operationLabels[operation]}
    />
  );
}
