import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppContext } from '@/AppProvider';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { meCopy as copy } from '@/copy/me';
import { syncStatusCopy } from '@/copy/syncStatus';
import { useUnsentChanges } from '@/store/syncStatus';
import { spacing } from '@/theme/layout';

export function SignOutButton() {
  const { navigate } = useNavigation();
  const { auth } = useAppContext();
  const unsentCount = useUnsentChanges().length;
  const hasUnsentChanges = unsentCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: () => auth.signOut() });

  function openSyncStatus() {
    setIsConfirming(false);
    navigate('SyncStatus');
  }

  return (
    <>
      <Button
        label={copy.signOut}
        variant="secondary"
        icon={SignOutIcon}
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...(hasUnsentChanges ? copy.formatUnsentSheet(unsentCount) : copy.signOutSheet)}
        visible={isConfirming}
        icon={SignOutIcon}
        destructive={hasUnsentChanges}
        loading={isPending}
        onConfirm={mutate}
        onClose={() => setIsConfirming(false)}
      >
        {hasUnsentChanges && <Button label={syncStatusCopy.review} onPress={openSyncStatus} />}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
