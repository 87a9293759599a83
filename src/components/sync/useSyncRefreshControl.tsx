import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';

import { useAppContext } from '@/AppProvider';
import { colors } from '@/theme/colors';

/** Returns a `refreshControl` that sends what is queued and refreshes what is shown. */
export function useSyncRefreshControl() {
  const { mutate, isPending } = useMutation({ mutationFn: useAppContext().synchronizeData });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={mutate}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );
}
