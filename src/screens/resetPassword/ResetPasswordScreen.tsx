import { useState } from 'react';

import { useAppContext } from '@/AppProvider';
import type { RootScreenProps } from '@/navigation/routes';

import { CodeRequestForm } from './CodeRequestForm';
import { NewPasswordForm } from './NewPasswordForm';

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>) {
  const { publicApi } = useAppContext();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(recipient: string) {
    await publicApi.POST('/auth/password-reset', { body: { email: recipient } });
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <NewPasswordForm
      email={email}
      onResendCode={() => requestCode(email)}
      onChangeEmail={() => setIsCodeSent(false)}
    />
  ) : (
    <CodeRequestForm initialEmail={email} onRequestCode={requestCode} />
  );
}
