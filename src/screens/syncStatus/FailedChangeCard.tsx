import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useStores } from '@/AppProvider';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { commonCopy } from '@/copy/common';
import { getErrorMessage } from '@/copy/errors';
import { syncStatusCopy as copy } from '@/copy/syncStatus';
import type { UnsentChange } from '@/sync/unsentChanges';
import { spacing } from '@/theme/layout';

import { ChangeRow } from './ChangeRow';

export function FailedChangeCard({ change }: { change: UnsentChange }) {
  const { retryChange, discardChange } = useStores().unsentChanges;
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const description = copy.describeChange(change);

  function confirmDiscard() {
    setIsConfirming(false);
    discardChange(change).catch(showError);
  }

  return (
    <Card style={styles.card}>
      <ChangeRow change={change} />
      <Text variant="small" color="red" style={styles.error}>
        {getErrorMessage(change.error)}
      </Text>
      <ButtonRow>
        <Button
          compact
          label={commonCopy.retry}
          aria-label={joinLabels(commonCopy.retry, description)}
          onPress={() => retryChange(change).catch(showError)}
        />
        <Button
          compact
          variant="secondary"
          label={copy.discard}
          aria-label={joinLabels(copy.discard, description)}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        {...copy.discardSheet}
        visible={isConfirming}
        destructive
        onConfirm={confirmDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  error: { marginBottom: spacing.md },
});
