import { StyleSheet } from 'react-native';

import { useStores } from '@/AppProvider';
import { FailedChangeActions } from '@/components/sync/FailedChangeActions';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/copy/errors';
import { syncStatusCopy as copy } from '@/copy/syncStatus';
import type { UnsentChange } from '@/sync/unsentChanges';
import { spacing } from '@/theme/layout';

import { ChangeRow } from './ChangeRow';

export function FailedChangeCard({ change }: { change: UnsentChange }) {
  const { retryChange, discardChange } = useStores().unsentChanges;

  return (
    <Card style={styles.card}>
      <ChangeRow change={change} />
      <Text variant="small" color="red" style={styles.error}>
        {getErrorMessage(change.error)}
      </Text>
      <FailedChangeActions
        description={copy.describeChange(change)}
        onRetry={() => retryChange(change)}
        onDiscard={() => discardChange(change)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  error: { marginBottom: spacing.md },
});
