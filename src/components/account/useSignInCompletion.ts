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
  const wasOnSignUpRef = useRef(false);
  const deferredActionRef = useRef<(() => void) | null>(null);

  const advanceSignIn = useEffectEvent(() => {
    const routeName = navigation?.getCurrentRoute()?.name;
    if (!isMember) wasOnSignUpRef.current = routeName === 'SignUp';
    // A new account has no profile. Waiting for the fetch to confirm that would show Home first.
    const isProfileMissing = wasOnSignUpRef.current || profileStatus === 'missing';
    if (isMember && !isProfileMissing && profileStatus === 'loading') return;

    const isNewSession = isMember && !wasMemberRef.current;
    wasMemberRef.current = isMember;

    if (isNewSession && isProfileMissing) {
      navigation?.navigate('ProfileSetup');
    } else if (!SIGN_IN_ROUTE_NAMES.has(routeName)) {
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
