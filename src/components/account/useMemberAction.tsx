import { useCallback, useLayoutEffect, useRef } from 'react';

import { useAppContext } from '@/AppProvider';
import type { SignInReason } from '@/store/signInPrompt';

/**
 * Returns a stable function that calls `action` for a member. A guest is asked to sign in first,
 * and then the latest render's `action` is called, because sign-in replaces the stores.
 *
 * Pass the action's subject as an argument: a list row can be recycled during the sign-in.
 */
export function useMemberAction<TArguments extends unknown[]>(
  reason: SignInReason,
  action: (...actionArguments: TArguments) => unknown,
): (...actionArguments: TArguments) => void {
  const { auth, signInPrompt } = useAppContext();
  const actionRef = useRef(action);

  useLayoutEffect(() => {
    actionRef.current = action;
  });

  return useCallback(
    (...actionArguments) => {
      const runAction = () => void actionRef.current(...actionArguments);
      if (auth.state.getState().status === 'member') runAction();
      else signInPrompt.showPrompt({ reason, resumeAction: runAction });
    },
    [auth, signInPrompt, reason],
  );
}
