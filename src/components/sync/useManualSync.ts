import { useMutation } from '@tanstack/react-query';

import { useAppContext } from '@/AppProvider';

/** `startSync` sends what is queued and refreshes what is shown. */
export function useManualSync() {
  const { mutate, isPending } = useMutation({ mutationFn: useAppContext().synchronizeData });
  return { startSync: () => mutate(), isSyncing: isPending };
}
