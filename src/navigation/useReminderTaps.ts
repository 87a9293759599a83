import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '@/AppProvider';
import { useAuth } from '@/store/auth';

/** Opens the screen of a tapped reminder. Call it in a screen, where the navigator is mounted. */
export function useReminderTaps() {
  const navigation = useNavigation();
  const { reminders } = useAppContext().services;
  const isMember = useAuth().status === 'member';

  useEffect(() => {
    if (!isMember) return;
    return reminders.subscribeToTaps((target) => {
      // `navigate` would replace the parameters of an entry that is being edited.
      if (target === 'progress') navigation.dispatch(StackActions.push('ProgressEntryForm'));
      // The empty parameters reset the tab's selection to today.
      else navigation.navigate('Tabs', { screen: 'RoutineTab', params: {} }, { pop: true });
    });
  }, [isMember, navigation, reminders]);
}
