import { RefreshControl } from 'react-native';

import { colors } from '@/theme/colors';

import { useManualSync } from './useManualSync';

/** Returns the `refreshControl` of a list or a `Screen`. */
export function useSyncRefreshControl() {
  const { startSync, isSyncing } = useManualSync();
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );
}
