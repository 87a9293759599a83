import { useNavigation } from '@react-navigation/native';

import { SIGN_IN_REASON_ICONS } from '@/components/account/signInReasonIcons';
import { EmptyState } from '@/components/ui/EmptyState';
import { guestCopy } from '@/copy/guest';
import type { SignInReason } from '@/store/signInPrompt';

/** Fills the body of a member's `Screen` for a guest. */
export function GuestState({ reason }: { reason: SignInReason }) {
  const navigation = useNavigation();
  const { title, emphasis, message } = guestCopy.reasons[reason];
  return (
    <EmptyState
      icon={SIGN_IN_REASON_ICONS[reason]}
      title={title}
      emphasis={emphasis}
      message={message}
      action={{ label: guestCopy.createAccount, onPress: () => navigation.navigate('SignUp') }}
      secondaryAction={{ label: guestCopy.signIn, onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
