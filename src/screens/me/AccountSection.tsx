import { useNavigation } from '@react-navigation/native';
import { AtIcon } from 'phosphor-react-native/src/icons/At';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useState } from 'react';

import type { User } from '@/api/schema';
import { DataExportRow } from '@/components/account/DataExportRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { changePasswordCopy, credentialsCopy } from '@/copy/auth';
import { meCopy } from '@/copy/me';

import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountSection({ user }: { user: User }) {
  const { navigate } = useNavigation();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ListSection title={meCopy.accountTitle}>
        <ListRow title={credentialsCopy.email} subtitle={user.email} icon={AtIcon} />
        <ListRow
          title={credentialsCopy.displayName}
          subtitle={user.displayName}
          icon={UserIcon}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          title={changePasswordCopy.title}
          icon={KeyIcon}
          onPress={() => navigate('ChangePassword')}
        />
        <DataExportRow />
      </ListSection>
      {isEditingName && (
        <DisplayNameSheet displayName={user.displayName} onClose={() => setIsEditingName(false)} />
      )}
    </>
  );
}
