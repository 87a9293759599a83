import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useAppContext } from '@/AppProvider';
import { SIGN_IN_REASON_ICONS } from '@/components/account/signInReasonIcons';
import { useSignInCompletion } from '@/components/account/useSignInCompletion';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { guestCopy } from '@/copy/guest';

/** Shows the prompt of `useMemberAction` and completes a sign-in. Render it after the navigator. */
export function SignInFlow() {
  const navigation = useNavigation();
  const { state, hidePrompt } = useAppContext().signInPrompt;
  const { prompt } = useStore(state);
  const deferAction = useSignInCompletion();
  if (!prompt) return null;

  const { reason, resumeAction } = prompt;

  function openForm(routeName: 'SignIn' | 'SignUp') {
    hidePrompt();
    deferAction(resumeAction);
    navigation.navigate(routeName);
  }

  return (
    <Sheet
      visible
      icon={SIGN_IN_REASON_ICONS[reason]}
      title={guestCopy.reasons[reason].promptTitle}
      message={guestCopy.reasons[reason].message}
      onClose={hidePrompt}
    >
      <Button label={guestCopy.createAccount} onPress={() => openForm('SignUp')} />
      <Button label={guestCopy.signIn} variant="secondary" onPress={() => openForm('SignIn')} />
      <Button label={guestCopy.notNow} variant="link" onPress={hidePrompt} />
    </Sheet>
  );
}
