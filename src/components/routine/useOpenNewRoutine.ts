import { useNavigation } from '@react-navigation/native';

import { useToast } from '@/components/ui/useToast';
import { getErrorCodeMessage } from '@/copy/errors';
import { MAX_ROUTINE_COUNT } from '@/domain/routines/limits';
import type { RootStackParamList } from '@/navigation/routes';
import { useTimeline } from '@/store/routines';

/** Returns a function that opens the form for a new routine, or says that the limit is reached. */
export function useOpenNewRoutine() {
  const { navigate } = useNavigation();
  const showToast = useToast();
  const routineCount = useTimeline().routines.length;

  return function openNewRoutine(params?: RootStackParamList['NewRoutine']) {
    if (routineCount < MAX_ROUTINE_COUNT) navigate('NewRoutine', params);
    else showToast({ message: getErrorCodeMessage('too-many-routines') });
  };
}
