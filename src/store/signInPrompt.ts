import { createStore } from 'zustand/vanilla';

/** The member feature that a guest tried to use. */
export type SignInReason =
  'scan' | 'score' | 'favorite' | 'routine' | 'progress' | 'review' | 'submit';

interface SignInPrompt {
  reason: SignInReason;
  /** Completes what the guest was doing. */
  resumeAction: () => void;
}

export function createSignInPromptStore() {
  const state = createStore<{ prompt: SignInPrompt | null }>(() => ({ prompt: null }));
  return {
    state,
    showPrompt: (prompt: SignInPrompt) => state.setState({ prompt }),
    hidePrompt: () => state.setState({ prompt: null }),
  };
}
