import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';

import type { RootStackParamList } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { useProfile } from '@/store/profile';

const SIGN_IN_ROUTE_NAMES: ReadonlySet<unknown> = new Set<keyof RootStackParamList>([
  'SignIn',
  'SignUp',
  'ResetPassword',
  'ProfileSetup',
]);

/**
 * Opens ProfileSetup after a sign-in without a profile. Returns a function that defers an action
 * until the user leaves SIGN_IN_ROUTE_NAMES: it then runs for a member and is dropped for a guest.
 */
export function useSignInCompletion(): (action: () => void) => void {
  const navigation = use(NavigationContainerRefContext);
  const isMember = useAuth().status === 'member';
  const profileStatus = useProfile().status;
  const wasMemberRef = useRef(isMember);
  const deferredActionRef = useRef<(() => void) | null>(null);

  const advanceSignIn = useEffectEvent(() => {
    if (isMember && profileStatus === 'loading') return;
    const isNewSession = isMember && !wasMemberRef.current;
    wasMemberRef.current = isMember;

    if (isNewSession && profileStatus === 'missing') {
      navigation?.navigate('ProfileSetup');
    } else if (!SIGN_IN_ROUTE_NAMES.has(navigation?.getCurrentRoute()?.name)) {
      const deferredAction = deferredActionRef.current;
      deferredActionRef.current = null;
      if (isMember) deferredAction?.();
    }
  });

  useEffect(() => advanceSignIn(), [isMember, profileStatus]);
  useEffect(() => navigation?.addListener('state', () => advanceSignIn()), [navigation]);

  return (action) => {
    deferredActionRef.current = action;
  };
}
